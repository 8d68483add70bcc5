import { MAX_AMOUNT } from '@/lib/money';

import type { FieldReading } from '../fieldReading';
import type { ReceiptDocument } from '../firstDocument';
import { rankTotals, type TotalCandidate } from './crossCheck';
import { selectAmountsInKronor } from './currency';
import { REDUCTION_PATTERN } from './labelRules';
import { readReduction } from './readReduction';
import { readTotal } from './readTotal';
import { listReductions } from './reductions';
import { readRefund } from './refund';

export interface AmountReadings {
  amount: FieldReading<number>;
  rotAmount: FieldReading<number>;
  otherReductionAmount: FieldReading<number>;
}

/** A subtotal or a sum of the items is not a total: the rest of the document may be cropped. */
function isStated({ sources, matchesVat }: TotalCandidate): boolean {
  return matchesVat || sources.some(({ role }) => role !== 'subtotal');
}

/** Reads the total and the tax reductions together, since each is the check of the other. */
export function readAmounts(receipt: ReceiptDocument): AmountReadings {
  const { lines, hasEnclosure } = receipt;
  const foldedText = lines.map(({ folded }) => folded).join('\n');
  const { amounts, isForeign } = selectAmountsInKronor(receipt.amounts, lines);
  const reductions = listReductions(amounts, foldedText);
  const ranking = rankTotals(amounts, reductions).filter(
    (candidate) => isStated(candidate) && candidate.total <= MAX_AMOUNT,
  );
  const refund = readRefund(lines, amounts, ranking[0]?.sources ?? []);
  const mentionsReduction = REDUCTION_PATTERN.test(foldedText);
  return {
    amount: readTotal(ranking, amounts, refund, isForeign || hasEnclosure),
    rotAmount: readReduction('rot', ranking, reductions, mentionsReduction),
    otherReductionAmount: readReduction('other', ranking, reductions, false),
  };
}
