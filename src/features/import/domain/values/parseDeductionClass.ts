import type { DeductionClass } from '@/ledger/records';
import { foldText } from '@/lib/text';

/** In order: `förbättrande reparation` is a repair, and `ej avdragsgill reparation` is neither. */
const CLASS_PATTERNS: [DeductionClass, RegExp][] = [
  // A yes under "Deductible?" does not say which of the two deductible classes applies.
  ['unset', /^(?:inte vald|not chosen|ja|yes)?$/],
  ['none', /^(?:ej|inte|icke|inget|no[tn]?)[ -](?:avdr|deduct)|^(?:nej|no|none|ingen)$/],
  ['repair', /^(?:forbattrande |improving )?(?:reparation|underhall|repair|maintenance|rep\b)/],
  [
    'improvement',
    /^(?:grundf|forbattring|standardhojning|(?:basic |capital )?improvement|(?:ny|till|om)byggnad|ny-)/,
  ],
];

/** Returns the class of a header such as `Reparationer`, as on the tax agency's own form. */
export function parseClassHeader(header: string): DeductionClass | null {
  const deductionClass = parseDeductionClass(header);
  return deductionClass === 'improvement' || deductionClass === 'repair' ? deductionClass : null;
}

/** Returns null for text that names no class. */
export function parseDeductionClass(text: string): DeductionClass | null {
  const foldedText = foldText(text);
  return CLASS_PATTERNS.find(([, pattern]) => pattern.test(foldedText))?.[0] ?? null;
}
