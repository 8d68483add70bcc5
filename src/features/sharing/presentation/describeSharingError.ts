import { describeError } from '@/components/describeError';
import { SyncError } from '@/features/sync/domain/syncJob';
import { hasErrorCode, isAccessDenied, isServerUnavailable } from '@/infrastructure/api/apiErrors';
import { t } from '@/infrastructure/localization/translate';

export function describeSharingError(error: unknown): string {
  if (error instanceof SyncError) return t(`sync.problem.${error.problem}`);
  if (isAccessDenied(error)) return t('sync.problem.accessDenied');
  if (hasErrorCode(error, 'record_quota_exceeded')) return t('sync.problem.serverFull');
  if (hasErrorCode(error, 'member_limit_reached')) return t('sharing.error.memberLimit');
  if (hasErrorCode(error, 'too_many_homes')) return t('sharing.error.tooManyHomes');
  return isServerUnavailable(error) ? t('sharing.error.unreachable') : describeError(error);
}
