import type { PayerChoice } from '@/features/entries/domain/payments';
import type { Owner, Payment } from '@/ledger/records';
import { foldText } from '@/lib/text';

import { parseAmount } from './parseAmount';

/** Who paid. The amounts of a list are proportions, which are scaled to the entry's amount. */
export type Payer = PayerChoice | Payment[];

const SHARED_PATTERN =
  /^(?:bada|alla|vi|gemensam\w*|delat|delad|lika|both|all|we|joint|shared|split|50 ?\/ ?50)\b/;

/** Finds the one owner whose full name, first name or initial is `name`. */
function findOwner(name: string, owners: readonly Owner[]): Owner | null {
  const key = foldText(name);
  const keyFirstName = key.split(' ')[0];
  const matchers = [
    (ownerName: string) => ownerName === key,
    (ownerName: string) => ownerName.split(' ')[0] === key || ownerName === keyFirstName,
    (ownerName: string) => ownerName.charAt(0) === key,
  ];
  for (const isMatch of matchers) {
    const [owner, ...others] = owners.filter((candidate) => isMatch(foldText(candidate.name)));
    if (owner) return others.length === 0 ? owner : null;
  }
  return null;
}

/** Finds the owner in a header such as `Anna` or `Betalt Anna`. */
export function findHeaderOwner(header: string, owners: readonly Owner[]): Owner | null {
  const [, lastWord = ''] = / \(?(\p{L}{2,})\)?$/u.exec(header) ?? [];
  return findOwner(header, owners) ?? (lastWord === '' ? null : findOwner(lastWord, owners));
}

function parsePayment(text: string, owners: readonly Owner[]): Payment | null {
  const [, name = text, amountText = '1'] = /^(.*?):? ([-−]?\d[\d .,]*)(?:%|kr)?$/.exec(text) ?? [];
  const owner = findOwner(name, owners);
  const parsed = parseAmount(amountText.trim());
  return owner && parsed && { ownerId: owner.id, amount: parsed.amount };
}

/** Parses `Anna`, `Båda`, `Anna & Erik` or `Anna 7000,00 + Erik 3000,00`. */
export function parsePayer(text: string, owners: readonly Owner[]): Payer | null {
  const namedOwner = owners.find((owner) => foldText(owner.name) === foldText(text));
  if (namedOwner) return { ownerId: namedOwner.id };
  if (SHARED_PATTERN.test(foldText(text))) return 'equal';
  const parts = text.split(/ ?[+&/;] ?|, | och | and /i);
  const payments = parts.flatMap((part) => parsePayment(part, owners) ?? []);
  const ownerCount = new Set(payments.map((payment) => payment.ownerId)).size;
  return ownerCount === parts.length ? payments : null;
}
