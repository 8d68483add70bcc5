import { ANNA, ERIK } from '@test/factories';

import { parsePayer } from './parsePayer';

const OWNERS = [{ ...ANNA, name: 'Anna Berg' }, ERIK];

test.each(['Anna Berg', 'ANNA', 'a'])('%s names one owner', (text) => {
  expect([parsePayer(text, OWNERS)].flat()).toMatchObject([{ ownerId: 'anna' }]);
});

test.each(['Båda', 'gemensamt', '50/50'])('%s is an equal split', (text) => {
  expect(parsePayer(text, OWNERS)).toBe('equal');
});

test('the export’s split gives each owner’s amount', () => {
  expect(parsePayer('Anna Berg 7000,00 + Erik 3000,00', OWNERS)).toEqual([
    { ownerId: 'anna', amount: 700_000 },
    { ownerId: 'erik', amount: 300_000 },
  ]);
});

test.each(['Farmor', 'Anna + Farmor', 'Anna + Anna'])('%s is not a list of owners', (text) => {
  expect(parsePayer(text, OWNERS)).toBeNull();
});
