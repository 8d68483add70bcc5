import { formatDecimal } from '@/infrastructure/localization/format';

import { BYTES_PER_MEGABYTE } from '../domain/restoreError';

/** Returns `0.1 MB` or `38 MB`. Only zero bytes show as `0 MB`. */
export function formatByteCount(byteCount: number): string {
  const megabytes = Math.ceil((10 * byteCount) / BYTES_PER_MEGABYTE) / 10;
  return `${formatDecimal(megabytes, megabytes < 10 ? 1 : 0)}\u00a0MB`;
}
