import type { Entry, PartKind, RecordData } from '@/ledger/records';
import { getYear } from '@/lib/calendarDate';

/** Averages from Swedish maintenance tables. */
export const DEFAULT_LIFE_YEARS: Record<PartKind, number> = {
  roof: 30,
  facade: 40,
  windows: 40,
  drainage: 25,
  heating: 20,
  electrics: 45,
};

export type LinkedEntry = Pick<Entry, 'amount' | 'date' | 'isMaintenanceOnly'>;

export interface BuildingPart extends RecordData<'buildingPart'> {
  kind: PartKind;
  lastDoneYear: number | null;
  /** Null while `lastDoneYear` is unknown. */
  age: number | null;
  isDueByAverage: boolean;
}

/** The latest of the typed year and the linked entries' years. Maintenance and refunds renew nothing. */
function getLastDoneYear(
  manualDoneYear: number | null,
  entries: readonly LinkedEntry[],
): number | null {
  let lastDoneYear = manualDoneYear;
  for (const { amount, date, isMaintenanceOnly } of entries) {
    if (date === null || isMaintenanceOnly || (amount ?? 0) < 0) continue;
    lastDoneYear = Math.max(lastDoneYear ?? 0, getYear(date));
  }
  return lastDoneYear;
}

export function createBuildingPart(
  kind: PartKind,
  stored: RecordData<'buildingPart'> | undefined,
  linkedEntries: readonly LinkedEntry[],
  currentYear: number,
): BuildingPart {
  const manualDoneYear = stored?.manualDoneYear ?? null;
  const typicalLifeYears = stored?.typicalLifeYears ?? DEFAULT_LIFE_YEARS[kind];
  const lastDoneYear = getLastDoneYear(manualDoneYear, linkedEntries);
  const age = lastDoneYear === null ? null : Math.max(0, currentYear - lastDoneYear);
  const isDueByAverage = age !== null && age >= typicalLifeYears;
  return { kind, manualDoneYear, typicalLifeYears, lastDoneYear, age, isDueByAverage };
}
