import type { ApiErrorCode } from '@/infrastructure/api/apiErrors';
import type { Member } from '@/infrastructure/api/createApiClient';
import type { CoreServices } from '@/infrastructure/services/coreServices';
import type { LedgerRecord } from '@/ledger/records';

export interface ServerHome {
  id: string;
  epoch: string;
  revision: number;
  /** Keyed by type and id, in the order of their revisions. */
  records: Map<string, { revision: number; record: LedgerRecord }>;
  files: Map<string, Uint8Array>;
}

export interface ServerShare extends Omit<Member, 'state' | 'isCaller'> {
  home: ServerHome;
  token: string | null;
  invitationToken: string | null;
}

export type ServerDependencies = Pick<CoreServices, 'getTime' | 'createId' | 'computeSha256'>;

export interface ServerState extends ServerDependencies {
  /** A home exists as long as a share refers to it. */
  shares: ServerShare[];
}

/** Returns the response's JSON value or bytes, or nothing for a 204. */
export type RouteHandler = (state: ServerState, request: Request, id: string) => Promise<unknown>;

export class RouteError extends Error {
  constructor(
    readonly status: number,
    readonly code: ApiErrorCode,
  ) {
    super(code);
  }
}

export function getBearerToken(request: Request): string | undefined {
  return request.headers.get('Authorization')?.replace('Bearer ', '');
}

/** Leaves out expired invitations. */
export function listValidShares(state: ServerState): ServerShare[] {
  return state.shares.filter(({ expiresAt }) => expiresAt === null || expiresAt > state.getTime());
}

/** Returns the caller's share. The first use of a member's token ends its invitation. */
export function authenticate(state: ServerState, request: Request, homeId?: string): ServerShare {
  const share = listValidShares(state).find(({ token }) => token === getBearerToken(request));
  if (!share) throw new RouteError(401, 'invalid_token');
  share.joinedAt ??= state.getTime();
  share.invitationToken = null;
  share.expiresAt = null;
  if (homeId !== undefined && share.home.id !== homeId) throw new RouteError(403, 'wrong_home');
  return share;
}
