import { roundToKronor, sumAmounts } from '@/lib/money';

import { isReductionRole } from './amountRoles';
import { REDUCTION_PATTERN, ROT_PATTERN } from './labelRules';
import {
  isEqualWhenRounded,
  listValues,
  STANDARD_GROSS_PER_VAT,
  sumParts,
  type PrintedAmount,
} from './printedAmount';

const MAX_PRINTED_COUNT = 6;
const MAX_PLAIN_LABEL_WORD_COUNT = 7;
/** RUT and grön teknik are at most half of the cost, and so was ROT at its highest. */
const MAX_REDUCTION_SHARE = 0.5;
/** Just outweighs the payable amount that the gap explains, which offers the gap as a candidate. */
const UNMENTIONED_GAP_WEIGHT = -4.5;
/** A smaller gap is rounding. */
const MIN_GAP = 1_000;
const OTHER_WORK = /stadning|flyttstad|fonsterputs|snoskottning|solcell|laddbox|batterilag/;
const CONDITIONAL = /\b(?:mojlig\w*|kan|om du|eventuell\w*|ev|vid|ej|inte|sjalv)\b/;
const PER_BUYER = /kopare|sokande|pers|agare/;

/** One way to read the document's reductions. */
export interface Reduction {
  rot: number;
  other: number;
  /** How clearly the reduction is printed. Added to the score of the cross-check. */
  weight: number;
  /** False for a difference between two totals that no label explains. */
  isPrinted: boolean;
}

interface Option {
  value: number;
  weight: number;
}

function getWeight({ label, isNegative, isBare }: PrintedAmount): number {
  if (isNegative) return 2.5;
  if (isBare || CONDITIONAL.test(label)) return -2;
  const isPlain = /avdrag|red|avgar|^(?:rot|rut|gron teknik)$/.test(label);
  if (!isPlain) return -1;
  return label.split(' ').length <= MAX_PLAIN_LABEL_WORD_COUNT ? 1.5 : 0.5;
}

/** A reduction may be printed once, repeated, per buyer, or per buyer and as a sum. */
function listOptions(printedAmounts: PrintedAmount[]): Option[] {
  const amounts = printedAmounts.slice(-MAX_PRINTED_COUNT);
  const singles = amounts.map((amount) => ({ value: amount.value, weight: getWeight(amount) }));
  const parts = amounts.filter((amount) => getWeight(amount) > -2);
  const values = parts.map(({ value }) => value);
  const weight = Math.max(...singles.map((option) => option.weight));
  const isPerBuyer = parts.every(({ label }) => PER_BUYER.test(label));
  const isRepeated = new Set(values).size === 1 && !isPerBuyer;
  const sums = [
    { value: sumParts(values), weight: weight + (isRepeated ? -0.25 : 0.25) },
    { value: sumAmounts([...new Set(values)]), weight: weight - 0.5 },
  ];
  return [...(parts.length > 1 ? sums : []), ...singles, { value: 0, weight: 0 }];
}

/** Differences between a total and a smaller payable amount, for when the label was not read. */
function listUnexplainedGaps(amounts: readonly PrintedAmount[]): number[] {
  const explained = listValues(
    amounts,
    'payment',
    'discount',
    'vat',
    'rot',
    'otherReduction',
    'reduction',
  );
  const printedTotals = listValues(amounts, 'gross', 'total');
  const totalsFromVat = listValues(amounts, 'vat').map((vat) => vat * STANDARD_GROSS_PER_VAT);
  return (printedTotals.length > 0 ? printedTotals : totalsFromVat)
    .flatMap((total) =>
      listValues(amounts, 'payable')
        .map((payable) => roundToKronor(total - payable))
        .filter((gap) => gap >= MIN_GAP && gap <= total * MAX_REDUCTION_SHARE),
    )
    .filter((gap) => !explained.some((value) => isEqualWhenRounded(value, gap)))
    .slice(0, MAX_PRINTED_COUNT);
}

/** Tells the kind of a plain "Skattereduktion" from the rest of the document. */
function isOtherReductionDocument(words: string): boolean {
  const isRot = ROT_PATTERN.test(words);
  const isOther = /\brut(?:avdrag|arbete|\b)|gron ?teknik|gront avdrag|hushallsarbete/.test(words);
  return isRot === isOther ? OTHER_WORK.test(words) : isOther;
}

/** Lists every reading of the reductions, including that there is none. */
export function listReductions(amounts: readonly PrintedAmount[], foldedText: string): Reduction[] {
  const printed = amounts.filter(({ role, value }) => isReductionRole(role) && value > 0);
  const isOtherByDefault = isOtherReductionDocument(foldedText);
  const isOther = ({ role }: PrintedAmount): boolean =>
    role === 'otherReduction' || (role === 'reduction' && isOtherByDefault);
  const otherOptions = listOptions(printed.filter(isOther));
  const readings = listOptions(printed.filter((amount) => !isOther(amount))).flatMap((rot) =>
    otherOptions.map((other) => ({
      rot: rot.value,
      other: other.value,
      weight: rot.weight + other.weight,
      isPrinted: true,
    })),
  );
  const isMentioned = printed.length > 0 || REDUCTION_PATTERN.test(foldedText);
  const gaps = listUnexplainedGaps(amounts).map((gap) => ({
    rot: isOtherByDefault ? 0 : gap,
    other: isOtherByDefault ? gap : 0,
    weight: isMentioned ? -1 : UNMENTIONED_GAP_WEIGHT,
    isPrinted: false,
  }));
  return [...readings, ...gaps];
}
