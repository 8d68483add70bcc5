/** Returns a `tel:` URL for a number as people write it, or null when it has no digits. */
export function createPhoneUrl(phone: string | null): string | null {
  // "+46 (0)8" is dialed without the zero.
  const number = (phone ?? '').replace(/(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '');
  return /\d/.test(number) ? `tel:${number}` : null;
}
