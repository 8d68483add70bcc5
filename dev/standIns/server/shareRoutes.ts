import type { IssuedToken, Member } from '@/infrastructure/api/createApiClient';

import {
  authenticate,
  getBearerToken,
  listValidShares,
  RouteError,
  type RouteHandler,
  type ServerHome,
  type ServerShare,
  type ServerState,
} from './serverState';

const INVITATION_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

function requireInviter(caller: ServerShare): void {
  if (caller.role !== 'inviter') throw new RouteError(409, 'inviter_required');
}

/** Has the length and alphabet of the real server's tokens. */
function createToken(state: ServerState): string {
  return `${state.createId()}-${state.createId()}`.slice(0, 43);
}

function addShare(
  state: ServerState,
  home: ServerHome,
  role: Member['role'],
  label: string,
): IssuedToken {
  const token = createToken(state);
  const createdAt = state.getTime();
  const expiresAt = role === 'inviter' ? null : createdAt + INVITATION_LIFETIME_MS;
  const access =
    role === 'inviter'
      ? { token, invitationToken: null, joinedAt: createdAt }
      : { token: null, invitationToken: token, joinedAt: null };
  const id = state.createId();
  state.shares.push({ id, home, role, label, createdAt, expiresAt, ...access });
  return { homeId: home.id, shareId: id, token, expiresAt };
}

export const createShare: RouteHandler = async (state, request): Promise<IssuedToken> => {
  const { label }: { label: string } = await request.json();
  const token = getBearerToken(request);
  if (token === undefined) {
    const ids = { id: state.createId(), epoch: state.createId() };
    const home = { ...ids, revision: 0, records: new Map(), files: new Map() };
    return addShare(state, home, 'inviter', label);
  }
  const invited = listValidShares(state).find((share) => share.invitationToken === token);
  if (invited) {
    invited.token = createToken(state);
    return { homeId: invited.home.id, shareId: invited.id, token: invited.token, expiresAt: null };
  }
  const caller = authenticate(state, request);
  requireInviter(caller);
  return addShare(state, caller.home, 'member', label);
};

export const listMembers: RouteHandler = async (state, request) => {
  const caller = authenticate(state, request);
  const members = listValidShares(state)
    .filter((share) => share.home === caller.home)
    .map(({ id, label, role, createdAt, joinedAt, expiresAt }): Member => {
      const state = joinedAt === null ? 'invited' : 'active';
      return { id, label, role, state, createdAt, joinedAt, expiresAt, isCaller: id === caller.id };
    });
  return { members };
};

export const revokeShare: RouteHandler = async (state, request, shareId) => {
  const caller = authenticate(state, request);
  if (shareId !== caller.id) requireInviter(caller);
  else if (caller.role === 'inviter') throw new RouteError(409, 'inviter_cannot_leave');
  const revoked = listValidShares(state).find(
    (share) => share.id === shareId && share.home === caller.home,
  );
  if (!revoked) throw new RouteError(404, 'not_found');
  state.shares = state.shares.filter((share) => share !== revoked);
};

export const deleteHome: RouteHandler = async (state, request, homeId) => {
  const caller = authenticate(state, request, homeId);
  requireInviter(caller);
  state.shares = state.shares.filter((share) => share.home !== caller.home);
};
