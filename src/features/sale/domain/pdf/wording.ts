import type { HomeType } from '@/ledger/records';
import { truncateDate } from '@/lib/calendarDate';
import { formatMoney } from '@/lib/money';

import { type DeductionRules, type Exclusion, getFirstRepairYear } from '../exclusions';
import type { GainLineKind } from '../gainLines';
import { getWorkName, type LabelledEntry } from '../labelledEntry';
import { getFirstDeductibleYear } from '../taxConstants';

// The PDF is for Skatteverket, so it is in Swedish whatever the app's language.

export const DOCUMENT_TITLE = 'Underlag för vinstberäkning';
export const PROBLEM_TABLE_TITLE = 'Filer som inte kunde bifogas';
export const NOT_GIVEN = 'Ej angivet';

export const HOME_TYPE_NAMES: Record<HomeType, string> = {
  house: 'Småhus',
  cottage: 'Småhus (fritidshus)',
  flat: 'Bostadsrätt',
};

export const GAIN_LINE_NAMES: Record<GainLineKind, string> = {
  price: 'Försäljningspris',
  sellingCosts: 'Försäljningsutgifter',
  purchasePrice: 'Inköpspris med utgifter vid köpet',
  improvements: 'Grundförbättringar',
  repairs: 'Förbättrande reparationer och underhåll',
  capitalContribution: 'Kapitaltillskott',
  repairFundAtSale: 'Inre reparationsfond vid försäljningen',
  repairFundAtPurchase: 'Inre reparationsfond vid köpet',
};

export function listExclusionTexts(rules: DeductionRules): Record<Exclusion, string> {
  return {
    noAmount: 'Belopp saknas',
    noDate: 'Datum saknas',
    noClass: 'Avdragstyp saknas',
    notDeductible: 'Inte avdragsgill',
    beforePurchase: 'Före köpet av bostaden',
    afterSale: 'Efter försäljningsåret',
    beforeFirstYear: `Före ${getFirstDeductibleYear(rules.home)}`,
    superseded: 'Har gjorts om eller tagits bort',
    noNetCost: 'Ingen egen utgift återstår',
    belowThreshold: `Årets utgifter är under ${formatMoney(rules.constants.yearThreshold)}`,
    newAtPurchase: 'Bostaden var ny vid köpet',
    tooOld: `Reparation före ${getFirstRepairYear(rules)}`,
    notImproved: 'Inte bättre skick än vid köpet',
    notAssessed: 'Skicket är inte bedömt',
  };
}

export function formatSwedishPercentage(percentage: number): string {
  return `${String(percentage).replace('.', ',')}\u00a0%`;
}

export function describeWork(entry: LabelledEntry): string {
  return getWorkName(entry) ?? 'Åtgärd ej angiven';
}

export function formatEntryDate({ date, datePrecision }: LabelledEntry): string | null {
  return date === null ? null : truncateDate(date, datePrecision);
}

export function joinParts(parts: readonly (string | null | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns `3` or `3–7` for ascending `numbers`. */
export function formatNumberRange(numbers: readonly number[]): string {
  return [...new Set([numbers[0], numbers.at(-1)])].join('–');
}
