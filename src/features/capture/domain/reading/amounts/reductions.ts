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
/** Nearly offsets the sum of the items, which agrees with a discount, so that the VAT decides. */
const DEDUCTION_WEIGHT = 1;
const MENTIONED_GAP_WEIGHT = -1;
/** Just outweighs the payable amount that the gap explains, which offers the gap as a candidate. */
const UNMENTIONED_GAP_WEIGHT = -4.5;
/** A smaller gap is rounding. */
const MIN_GAP = 1_000;
const OTHER_WORK = /stadning|flyttstad|fonsterputs|snoskottning|solcell|laddbox|batterilag/;
const CONDITIONAL = /\b(?:mojlig\w*|kan|om du|eventuell\w*|ev|vid|ej|inte|sjalv)\b/;
const LABOUR = /arbet|mont(?:age|ering|or)|installation/;
const DEDUCTION = /^(?:avdrag|avgar)\b/;
const PER_BUYER = /kopare|sokande|pers|agare/;

/** One way to read the document's reductions. */
export interface Reduction {
  rot: number;
  other: number;
  /** How clearly the reduction is printed. Added to the score of the cross-check. */
  weight: number;
  /** False when no label names the figure as a reduction. */
  isPrinted: boolean;
}

interface Option {
  value: number;
  weight: number;
}

export function sumReductions({ rot, other }: Reduction): number {
  return rot + other;
}

function getWeight({ label, isNegative, isBare }: PrintedAmount): number {
  if (isNegative) return 2.5;
  if (isBare || CONDITIONAL.test(label)) return -2;
  const isPlain = /avdrag|red|avgar|minus|skatteverket|^(?:rot|rut|gron teknik)$/.test(label);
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
  const deductions = listValues(amounts, 'payment', 'discount');
  const reductions = listValues(amounts, 'rot', 'otherReduction', 'reduction');
  const explained = [
    ...deductions,
    ...reductions,
    ...reductions.map((reduction) => reduction + sumAmounts(deductions)),
    ...listValues(amounts, 'vat'),
  ];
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

/** On an invoice for labour, `Avgår 30 %` may be a reduction as well as a discount. */
function listUnnamedDeductions(amounts: readonly PrintedAmount[], foldedText: string): Option[] {
  if (!LABOUR.test(foldedText)) return [];
  const deductions = amounts.filter(({ label }) => DEDUCTION.test(label));
  return listValues(deductions, 'item').map((value) => ({ value, weight: DEDUCTION_WEIGHT }));
}

/** Determines the kind of a plain "Skattereduktion" from the rest of the document. */
function isOtherReductionDocument(foldedText: string): boolean {
  const isRot = ROT_PATTERN.test(foldedText);
  const isOther = /\brut(?:avdrag|arbete|\b)|gron ?teknik|gront avdrag|hushallsarbete/.test(
    foldedText,
  );
  return isRot === isOther ? OTHER_WORK.test(foldedText) : isOther;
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
  const gapWeight = isMentioned ? MENTIONED_GAP_WEIGHT : UNMENTIONED_GAP_WEIGHT;
  const gaps = listUnexplainedGaps(amounts).map((value) => ({ value, weight: gapWeight }));
  const deductions = isMentioned ? [] : listUnnamedDeductions(amounts, foldedText);
  const suspected = [...deductions, ...gaps].map(({ value, weight }) => ({
    rot: isOtherByDefault ? 0 : value,
    other: isOtherByDefault ? value : 0,
    weight,
    isPrinted: false,
  }));
  return [...readings, ...suspected];
}
