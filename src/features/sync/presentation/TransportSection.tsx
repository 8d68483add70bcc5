import type { ReactElement } from 'react';

import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Note } from '@/components/Note';
import { Section } from '@/components/Section';
import { formatTimestamp } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';

import { STATE_ICONS, STATE_TONES } from './stateAppearance';
import type { TransportBacklog, TransportStatus } from '../domain/syncStatus';

interface TransportSectionProps {
  status: TransportStatus;
  backlog: TransportBacklog;
}

const COUNT_FIELDS = ['unsentCount', 'pendingFileCount', 'rejectedCount', 'skippedCount'] as const;

function describeStatus(status: TransportStatus): string {
  if (status.problem) return t(`sync.problem.${status.problem}`);
  if (status.rejectedCount > 0) return t('sync.details.rejected');
  if (status.isOffline) return t('sync.details.offline');
  if (status.isReceiving) return t('sync.details.receiving');
  if (status.state === 'waiting') return t('sync.details.sending');
  return t(`sync.transport.${status.transport}.synced`);
}

export function TransportSection({ status, backlog }: TransportSectionProps): ReactElement {
  const { state, transport, lastSuccessAt } = status;
  return (
    <Section title={t(`sync.transport.${transport}.title`)}>
      <RowGroup>
        <ListRow
          icon={STATE_ICONS[state]}
          iconTone={STATE_TONES[state]}
          title={t(`sync.state.${state}`)}
          subtitle={describeStatus(status)}
        />
        {COUNT_FIELDS.filter((field) => backlog[field] > 0).map((field) => (
          <ListRow
            key={field}
            title={t(`sync.details.${field}`)}
            titleVariant="body"
            value={String(backlog[field])}
          />
        ))}
        {lastSuccessAt !== null && (
          <ListRow
            title={t('sync.details.lastSync')}
            titleVariant="body"
            detail={formatTimestamp(lastSuccessAt)}
          />
        )}
      </RowGroup>
      {backlog.skippedCount > 0 && <Note>{t('sync.details.skipped')}</Note>}
    </Section>
  );
}
