import type { ReactElement } from 'react';

import { SummaryCard } from '@/components/SummaryCard';
import { t } from '@/infrastructure/localization/translate';

import { formatByteCount } from './formatByteCount';
import type { ExportSummary } from '../data/loadExportSummary';

interface ContentCardProps {
  homeName: string;
  summary: ExportSummary;
}

export function ContentCard({ homeName, summary }: ContentCardProps): ReactElement {
  return (
    <SummaryCard
      label={homeName}
      figure={t('common.entryCount', { count: summary.entryCount })}
      statistics={[
        { label: t('export.attachments'), value: String(summary.attachmentCount) },
        { label: t('export.size'), value: formatByteCount(summary.byteCount) },
      ]}
    />
  );
}
