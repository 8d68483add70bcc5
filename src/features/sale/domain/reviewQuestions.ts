import { getYear } from '@/lib/calendarDate';

import type { SaleEstimate } from './calculateSaleEstimate';
import type { CostDeduction } from './costDeduction';
import { isRefund, type TaxEntry } from './costs';
import { getConditionChange, getFirstRepairYear } from './exclusions';
import type { LabelledEntry } from './labelledEntry';

export type QuestionKind = 'replacement' | 'condition' | 'refund' | 'redone';

export interface ReviewQuestion<Source extends TaxEntry = LabelledEntry> {
  kind: QuestionKind;
  entry: Source;
  isAnswered: boolean;
  /** For `redone`: the latest year in which the same room or building part was repaired. */
  laterYear?: number;
}

/** Smaller improvements are not asked whether they replaced something. */
const MIN_REPLACEMENT_AMOUNT = 1_000_000;

function listRowQuestions<Source extends TaxEntry>(
  row: CostDeduction<Source>,
): ReviewQuestion<Source>[] {
  const { entry, refunds } = row.cost;
  const questions: ReviewQuestion<Source>[] = [];
  const isLargeImprovement =
    entry.deductionClass === 'improvement' && (entry.amount ?? 0) >= MIN_REPLACEMENT_AMOUNT;
  if (isLargeImprovement && (row.exclusion === null || entry.replacementCost !== null)) {
    questions.push({ kind: 'replacement', entry, isAnswered: entry.replacementCost !== null });
  }
  if (row.repairDeduction !== 0 || (row.exclusion ?? row.repairExclusion) === 'notImproved') {
    questions.push({ kind: 'condition', entry, isAnswered: getConditionChange(entry) !== null });
  }
  if (isRefund(entry)) questions.push({ kind: 'refund', entry, isAnswered: false });
  for (const refund of refunds) questions.push({ kind: 'refund', entry: refund, isAnswered: true });
  return questions;
}

function listLocationKeys(entry: LabelledEntry): string[] {
  const keys = entry.partId === null ? [] : [`part:${entry.partId}`];
  return entry.roomName === null ? keys : [...keys, `room:${entry.roomName}`];
}

/** Lists the deductible repairs whose room or building part was repaired again in a later year. */
function listRedoneQuestions({ rows, rules }: SaleEstimate<LabelledEntry>): ReviewQuestion[] {
  const repairs = rows.flatMap((row) => {
    const { entry, netAmount } = row.cost;
    const isRepair = entry.deductionClass === 'repair' || (entry.replacementCost ?? 0) > 0;
    if (!isRepair || netAmount <= 0 || entry.date === null) return [];
    const year = getYear(entry.date);
    const isInWindow = year >= getFirstRepairYear(rules) && year <= rules.saleYear;
    return isInWindow ? [{ row, entry, year }] : [];
  });
  const latestYears = new Map<string, number>();
  for (const { entry, year } of repairs) {
    for (const key of listLocationKeys(entry)) {
      latestYears.set(key, Math.max(year, latestYears.get(key) ?? year));
    }
  }
  return repairs.flatMap(({ row, entry, year }) => {
    const laterYear = Math.max(...listLocationKeys(entry).map((key) => latestYears.get(key) ?? 0));
    const isAnswered = row.exclusion === 'superseded';
    const isRelevant = laterYear > year && (row.repairDeduction > 0 || isAnswered);
    return isRelevant ? [{ kind: 'redone' as const, entry, isAnswered, laterYear }] : [];
  });
}

/** Lists the review's questions, with those already answered so that an answer can be changed. */
export function listReviewQuestions(estimate: SaleEstimate<LabelledEntry>): ReviewQuestion[] {
  return [...estimate.rows.flatMap(listRowQuestions), ...listRedoneQuestions(estimate)];
}

/** Counts the questions that await an answer. "Redone" is optional, since "no" is not stored. */
export function countOpenQuestions(estimate: SaleEstimate): number {
  return estimate.rows.flatMap(listRowQuestions).filter(({ isAnswered }) => !isAnswered).length;
}
