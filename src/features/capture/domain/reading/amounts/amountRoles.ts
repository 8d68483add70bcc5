export type AmountRole =
  /** A total that is stated to include VAT, or to be before the reduction. */
  | 'gross'
  /** A total that does not say what it includes. */
  | 'total'
  | 'subtotal'
  /** What is left to pay after reductions and earlier payments. */
  | 'payable'
  | 'net'
  | 'vat'
  /** The gross amount of one VAT rate. */
  | 'rateGross'
  | 'payment'
  | 'cash'
  | 'change'
  | 'rounding'
  /** Lowers this document's total: a discount, or what an earlier invoice covered. */
  | 'discount'
  | 'lateFee'
  | 'rot'
  | 'otherReduction'
  /** A tax reduction whose label does not tell its kind. */
  | 'reduction'
  /** A labelled figure that is no part of the total. */
  | 'information'
  | 'item';

export function isReductionRole(role: AmountRole): boolean {
  return role === 'rot' || role === 'otherReduction' || role === 'reduction';
}

export function isTotalRole(role: AmountRole): boolean {
  return role === 'gross' || role === 'total' || role === 'payable';
}
