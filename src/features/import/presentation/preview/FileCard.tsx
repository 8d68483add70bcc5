import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { useSheet } from '@/components/hooks/useSheet';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { joinDetails } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';

import { type DraftTable, type ImportDraft, listEntryRows, toggleTable } from '../../domain/draft';
import { SOURCE_ICONS } from '../sourceIcons';
import { getTableName } from './describeRows';

interface FileCardProps {
  draft: ImportDraft;
  onChange: (draft: ImportDraft) => void;
}

function formatRowCount(tables: readonly DraftTable[]): string {
  const count = tables.reduce((sum, table) => sum + listEntryRows(table).length, 0);
  return t('import.rowCount', { count });
}

/** Names the file, and opens the choice of sheets and tables where it has several. */
export function FileCard({ draft, onChange }: FileCardProps): ReactElement {
  const sheet = useSheet();
  const { tables } = draft;
  const selectedTables = tables.filter((table) => table.isSelected);
  const hasChoice = tables.length > 1;
  const selection = { selected: selectedTables.length, count: tables.length };
  return (
    <>
      <RowGroup>
        <ListRow
          icon={SOURCE_ICONS[draft.source]}
          title={draft.fileName}
          subtitle={joinDetails([
            hasChoice && t('import.tables.selected', selection),
            formatRowCount(selectedTables),
          ])}
          onPress={hasChoice ? sheet.open : undefined}
        />
      </RowGroup>
      {selectedTables.length === 0 && (
        <Banner title={t('import.tables.noneSelected')} onPress={sheet.open} />
      )}
      <Sheet
        controller={sheet}
        title={t('import.tables.title')}
        footer={<Button label={t('common.done')} onPress={sheet.close} />}
      >
        <RowGroup>
          {tables.map((table, index) => (
            <ListRow
              key={index}
              role="checkbox"
              aria-checked={table.isSelected}
              leading={
                <Icon
                  name={table.isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
                  size={24}
                />
              }
              title={getTableName(draft, index)}
              subtitle={joinDetails([
                formatRowCount([table]),
                table.table.headers?.filter(Boolean).slice(0, 4).join(', '),
              ])}
              trailingIcon={null}
              onPress={() => onChange(toggleTable(draft, index))}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
