import type { Project } from '@/ledger/records';
import { groupBy } from '@/lib/groupBy';
import { sumAmounts } from '@/lib/money';

const FORECAST_YEAR_COUNT = 10;

export interface PlanGroup {
  /** A year that has passed is `overdue`. */
  period: number | 'overdue' | 'undated';
  budget: number;
  projects: Project[];
}

export interface Plans {
  /** Overdue first, then by year, then undated. */
  groups: PlanGroup[];
  /** The budget of each of the next ten years, from the current one. */
  forecast: { year: number; budget: number }[];
  forecastBudget: number;
}

function getPeriod({ year }: Project, currentYear: number): PlanGroup['period'] {
  if (year === null) return 'undated';
  return year < currentYear ? 'overdue' : year;
}

/** Only what the user planned appears: nothing is derived from the age of building parts. */
export function summarizePlans(projects: readonly Project[], currentYear: number): Plans {
  const planned = projects
    .filter((project) => project.state === 'planned')
    .sort((a, b) => (a.year ?? Number.MAX_VALUE) - (b.year ?? Number.MAX_VALUE));
  const groups = [...groupBy(planned, (project) => getPeriod(project, currentYear))].map(
    ([period, members]) => ({
      period,
      budget: sumAmounts(members.map((project) => project.budget ?? 0)),
      projects: members,
    }),
  );
  const forecast = Array.from({ length: FORECAST_YEAR_COUNT }, (_, offset) => {
    const year = currentYear + offset;
    return { year, budget: groups.find((group) => group.period === year)?.budget ?? 0 };
  });
  return { groups, forecast, forecastBudget: sumAmounts(forecast.map(({ budget }) => budget)) };
}
