import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { SummaryCard } from '@/components/SummaryCard';
import { Text } from '@/components/Text';
import { AttachmentStrip } from '@/features/attachments/presentation/AttachmentStrip';
import { t } from '@/infrastructure/localization/translate';
import type { Home } from '@/ledger/records';
import { useLedgerQuery } from '@/ledger/useLedger';

import { describeGroup } from './describeEntry';
import { HistoryButton } from './EntryActions';
import { ImportedTextBanner } from './ImportedTextBanner';
import { findStoredEntry } from '../../data/findStoredEntry';
import { BLANK_DRAFT, DRAFT_GROUP_NAMES } from '../../domain/entryDraft';

export function ReadOnlyEntry({ home, entryId }: { home: Home; entryId: string }): ReactElement {
  const stored = useLedgerQuery(findStoredEntry, home.id, entryId);
  const draft = stored?.draft ?? BLANK_DRAFT;
  const purchase = useLedgerQuery(findStoredEntry, home.id, draft.refundOfEntryId);
  const references = { owners: home.owners, purchase: purchase?.draft };
  const [amountText = '–', ...paymentLines] = describeGroup(draft, 'amount', references);
  const rows = [
    ...DRAFT_GROUP_NAMES.filter((group) => group !== 'amount').map((group) => ({
      label: t(`entryForm.label.${group}`),
      lines: describeGroup(draft, group, references),
    })),
    { label: t('entryForm.payers.title'), lines: paymentLines },
  ].filter(({ lines }) => lines.length > 0);
  return (
    <Screen>
      <Banner tone="info" icon="lock-outline" title={t('common.readOnly')} />
      <AttachmentStrip target={{ purpose: 'entry', entryId }} />
      <SummaryCard label={t('entryForm.label.amount')} figure={amountText} />
      <ImportedTextBanner text={stored?.data.importedText} />
      <RowGroup>
        {rows.map(({ label, lines }) => (
          <ListRow
            key={label}
            accessible
            title={label}
            titleVariant="body"
            titleColor="secondaryText"
          >
            <Text variant="strong">{lines.join('\n')}</Text>
          </ListRow>
        ))}
      </RowGroup>
      <HistoryButton entryId={entryId} />
    </Screen>
  );
}
