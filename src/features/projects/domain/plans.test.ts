import type { Project } from '@/ledger/records';

import { summarizePlans } from './plans';

function buildPlan(year: number | null, overrides: Partial<Project> = {}): Project {
  return {
    id: String(year),
    name: 'Plan',
    state: 'planned',
    year,
    budget: 100,
    importBatchId: null,
    ...overrides,
  };
}

test('keeps overdue, distant and undated plans visible, in that order', () => {
  const { groups } = summarizePlans(
    [null, 2050, 2027, 2024].map((year) => buildPlan(year)),
    2027,
  );

  expect(groups.map((group) => group.period)).toEqual(['overdue', 2027, 2050, 'undated']);
});

test('the forecast covers ten years from the current one', () => {
  const plans = [2026, 2027, 2036, 2037].map((year) => buildPlan(year));

  const { forecast } = summarizePlans(plans, 2027);

  expect(forecast.map(({ budget }) => budget)).toEqual([100, 0, 0, 0, 0, 0, 0, 0, 0, 100]);
});

test('leaves out ongoing and done projects', () => {
  const projects = [buildPlan(2028, { state: 'ongoing' }), buildPlan(2028, { state: 'done' })];

  expect(summarizePlans(projects, 2027).groups).toEqual([]);
});
