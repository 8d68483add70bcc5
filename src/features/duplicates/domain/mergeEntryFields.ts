import { scalePayments } from '@/features/entries/domain/payments';
import {
  type Entry,
  MAX_DISTINCT_ENTRY_COUNT,
  MAX_RECOGNIZED_TEXT_LENGTH,
  type Payment,
} from '@/ledger/records';
import { DATE_PRECISIONS } from '@/lib/calendarDate';
import { roundToKronor } from '@/lib/money';
import { truncateText } from '@/lib/text';

import { isAmountOf, listReducedAmounts } from './costFields';

/**
 * The amount and its reductions come from one entry together. Adding ROT to an amount that is
 * already after ROT would subtract it twice.
 */
function selectAmountSource(kept: Entry, merged: Entry): Entry {
  if (kept.amount === null) return merged;
  const reducedAmounts = listReducedAmounts(merged);
  if (reducedAmounts.includes(roundToKronor(kept.amount))) return merged;
  const lacksReduction = reducedAmounts.length > 0 && listReducedAmounts(kept).length === 0;
  return lacksReduction && isAmountOf(kept, merged) ? merged : kept;
}

function selectDateSource(kept: Entry, merged: Entry): Entry {
  if (kept.date === null) return merged;
  const isMorePrecise =
    DATE_PRECISIONS.indexOf(merged.datePrecision) < DATE_PRECISIONS.indexOf(kept.datePrecision);
  return merged.date !== null && isMorePrecise ? merged : kept;
}

function mergePayments(kept: Entry, merged: Entry, amount: number | null): Payment[] {
  const source = kept.payments.length > 0 ? kept : merged;
  if (amount === null || amount === source.amount) return source.payments;
  return scalePayments(source.payments, amount);
}

function mergeRecognizedTexts(keptText: string, mergedText: string): string {
  if (keptText.includes(mergedText)) return keptText;
  return truncateText(`${keptText}\n${mergedText}`.trim(), MAX_RECOGNIZED_TEXT_LENGTH);
}

/** Returns `kept` with its empty fields filled from `merged`, and then `patch` applied. */
export function mergeEntryFields(kept: Entry, merged: Entry, patch: Partial<Entry> = {}): Entry {
  const { amount, rotAmount, otherReductionAmount } = selectAmountSource(kept, merged);
  const { date, datePrecision } = selectDateSource(kept, merged);
  const { partId, isMaintenanceOnly } = kept.partId === null ? merged : kept;
  const { conditionAtPurchase, conditionAtSale } = kept.conditionAtSale === null ? merged : kept;
  const refundOfEntryId = kept.refundOfEntryId ?? merged.refundOfEntryId;
  const distinctEntryIds = new Set([...merged.distinctEntryIds, ...kept.distinctEntryIds]);
  return {
    ...kept,
    amount,
    rotAmount,
    otherReductionAmount,
    excludedAmount: kept.excludedAmount || merged.excludedAmount,
    date,
    datePrecision,
    companyId: kept.companyId ?? merged.companyId,
    description: kept.description || merged.description,
    roomId: kept.roomId ?? merged.roomId,
    projectId: kept.projectId ?? merged.projectId,
    partId,
    isMaintenanceOnly,
    deductionClass: kept.deductionClass === 'unset' ? merged.deductionClass : kept.deductionClass,
    replacementCost: kept.replacementCost ?? merged.replacementCost,
    conditionAtPurchase,
    conditionAtSale,
    isSuperseded: kept.isSuperseded || merged.isSuperseded,
    refundOfEntryId: [kept.id, merged.id].includes(refundOfEntryId ?? '') ? null : refundOfEntryId,
    payments: mergePayments(kept, merged, patch.amount ?? amount),
    distinctEntryIds: [...distinctEntryIds].slice(-MAX_DISTINCT_ENTRY_COUNT),
    importKey: kept.importKey ?? merged.importKey,
    importedText: kept.importedText || merged.importedText,
    recognizedText: mergeRecognizedTexts(kept.recognizedText, merged.recognizedText),
    ...patch,
  };
}
