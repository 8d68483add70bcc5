import { describeError } from '@/components/describeError';
import { t } from '@/infrastructure/localization/translate';

import { UnreadableFileError } from '../domain/unreadableFile';

/** Names why a file was refused, and says what to do instead. */
export function describeFileError(error: unknown): string {
  if (error instanceof UnreadableFileError) return t(`attachments.failure.${error.reason}`);
  return describeError(error);
}
