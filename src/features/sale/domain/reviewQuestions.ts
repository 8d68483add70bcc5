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
  rows: readonly CostDeduction<Source>[],
): ReviewQuestion<Source>[] {
  const questions: ReviewQuestion<Source>[] = [];
  for (const { cost, exclusion, repairExclusion, repairDeduction } of rows) {
    const { entry, refunds } = cost;
    const isLargeImprovement =
      entry.deductionClass === 'improvement' && (entry.amount ?? 0) >= MIN_REPLACEMENT_AMOUNT;
    if (isLargeImprovement && (exclusion === null || entry.replacementCost !== null)) {
      questions.push({ kind: 'replacement', entry, isAnswered: entry.replacementCost !== null });
    }
    if (repairDeduction > 0 || (exclusion ?? repairExclusion) === 'notImproved') {
      questions.push({ kind: 'condition', entry, isAnswered: getConditionChange(entry) !== null });
    }
    if (isRefund(entry)) questions.push({ kind: 'refund', entry, isAnswered: false });
    for (const refund of refunds) {
      questions.push({ kind: 'refund', entry: refund, isAnswered: true });
    }
  }
  return questions;
}

function hasRepairPart({ cost: { entry, netAmount } }: CostDeduction): boolean {
  const isPartRepair = entry.deductionClass === 'improvement' && (entry.replacementCost ?? 0) > 0;
  return netAmount > 0 && (entry.deductionClass === 'repair' || isPartRepair);
}

/** Lists the deductible repairs whose room or building part was repaired again in a later year. */
function listRedoneQuestions({ years, rules }: SaleEstimate<LabelledEntry>): ReviewQuestion[] {
  const questions: ReviewQuestion[] = [];
  const latestYearByRoom = new Map<string | null, number>();
  const latestYearByPart = new Map<string | null, number>();
  // `years` are newest first, so the first year of a room or part is its latest.
  for (const { year, rows } of years) {
    if (year === null || year > rules.saleYear || year < getFirstRepairYear(rules)) continue;
    for (const row of rows.filter(hasRepairPart)) {
      const { entry } = row.cost;
      const roomYear = latestYearByRoom.get(entry.roomName) ?? year;
      const partYear = latestYearByPart.get(entry.partId) ?? year;
      if (entry.roomName !== null) latestYearByRoom.set(entry.roomName, roomYear);
      if (entry.partId !== null) latestYearByPart.set(entry.partId, partYear);
      const laterYear = Math.max(roomYear, partYear);
      const isAnswered = row.exclusion === 'superseded';
      if (laterYear > year && (row.repairDeduction > 0 || isAnswered)) {
        questions.push({ kind: 'redone', entry, isAnswered, laterYear });
      }
    }
  }
  return questions;
}

/** Lists the review's questions, with those already answered so that an answer can be changed. */
export function listReviewQuestions(estimate: SaleEstimate<LabelledEntry>): ReviewQuestion[] {
  return [...listRowQuestions(estimate.rows), ...listRedoneQuestions(estimate)];
}

/** Counts the questions that await an answer. "Redone" is optional, since "no" is not stored. */
export function countOpenQuestions(estimate: SaleEstimate): number {
  return listRowQuestions(estimate.rows).filter(({ isAnswered }) => !isAnswered).length;
}
