import { getBudgetUse } from './getBudgetUse';

test.each([
  ['within its budget', 40_000_00, { remaining: 60_000_00, fraction: 0.4 }],
  ['over its budget', 125_000_00, { remaining: -25_000_00, fraction: 1.25 }],
])('a project %s', (_title, amountAfterRot, expected) => {
  expect(getBudgetUse({ budget: 100_000_00, amountAfterRot })).toEqual(expected);
});

test('a project without a budget has no budget use', () => {
  expect(getBudgetUse({ budget: null, amountAfterRot: 100 })).toBeNull();
});
