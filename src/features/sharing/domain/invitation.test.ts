import fc from 'fast-check';

import { formatInvitationLink, parseInvitation } from './invitation';

const INVITATION = {
  serverHomeId: '3f0c1c9e-7b1a-4c55-9d20-5a6e8b7c4d00',
  token: 'Zk3-w_Qx8LmN0pRs7TuVwXyZaBcDeFgHiJkLmNoPqRs',
};
const LINK = formatInvitationLink(INVITATION);

test('finds the link whatever text surrounds it', () => {
  fc.assert(
    fc.property(fc.string(), fc.string(), (prefix, suffix) => {
      expect(parseInvitation(prefix + LINK + suffix)).toEqual(INVITATION);
    }),
  );
});

test.each([
  ['is wrapped by mail', `${LINK.slice(0, 76)}\r\n${LINK.slice(76)}`],
  ['is wrapped in a quoted reply', `> ${LINK.slice(0, 70)}\n> ${LINK.slice(70)}\n\nHej!`],
  ['has a capitalized scheme', `S${LINK.slice(1)}`],
])('reads a link that %s', (_description, text) => {
  expect(parseInvitation(text)).toEqual(INVITATION);
});

test.each([
  ['no link', 'Join me in Stomme'],
  ['a truncated token', LINK.slice(0, -1)],
  ['no home id', `stomme://join/${INVITATION.token}`],
  ['another scheme', LINK.replace('stomme', 'https')],
])('returns null for a text with %s', (_description, text) => {
  expect(parseInvitation(text)).toBeNull();
});
