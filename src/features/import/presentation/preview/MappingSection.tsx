import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/Banner';
import { Card, RowGroup } from '@/components/Card';
import { SwitchRow } from '@/components/form/SwitchRow';
import { ListRow } from '@/components/ListRow';
import { Note } from '@/components/Note';
import { Section } from '@/components/Section';
import { t } from '@/infrastructure/localization/translate';

import { ColumnRow } from './ColumnRow';
import { DateOrderQuestion } from './DateOrderQuestion';
import { getTableName } from './describeRows';
import { changeSettings, type ImportDraft } from '../../domain/draft';
import type { TableSettings } from '../../domain/rows/readTable';

interface MappingSectionProps {
  draft: ImportDraft;
  /** Tables with the same columns, which are mapped together. */
  tableIndexes: number[];
  isNamed: boolean;
  onChange: (draft: ImportDraft) => void;
}

/** Wider tables show only their mapped columns until the user asks for the rest. */
const MAX_UNFOLDED_COLUMN_COUNT = 6;

export function MappingSection({
  draft,
  tableIndexes,
  isNamed,
  onChange,
}: MappingSectionProps): ReactElement | null {
  const [isUnfolded, setIsUnfolded] = useState(false);
  const tables = tableIndexes.flatMap((index) => draft.tables[index] ?? []);
  const [firstTable] = tables;
  if (!firstTable) return null;

  const { columns, settings } = firstTable;
  const { mapping } = settings;
  const countColumns = (field: string): number => mapping.filter((other) => other === field).length;
  const hasAmount = countColumns('amount') + countColumns('amountAfterRot') > 0;
  const mappedColumns = columns.filter(({ index }) => mapping[index]);
  const isWide = columns.length > Math.max(MAX_UNFOLDED_COLUMN_COUNT, mappedColumns.length + 1);
  const shownColumns = isWide && hasAmount && !isUnfolded ? mappedColumns : columns;
  const hiddenCount = columns.length - shownColumns.length;
  const isSignFlipped = tables.some(({ reading }) => reading.isSignFlipped);
  const hasSignChoice = tables.some(({ reading }) => reading.hasNegativeAmounts);
  const ambiguousDate = tables.find(({ reading }) => reading.ambiguousDate)?.reading.ambiguousDate;
  const names = tableIndexes.map((index) => getTableName(draft, index)).join(', ');

  function applySettings(patch: Partial<TableSettings>): void {
    onChange(changeSettings(draft, tableIndexes, patch));
  }

  return (
    <Section title={isNamed ? t('import.columns.titleFor', { names }) : t('import.columns.title')}>
      {!hasAmount && (
        <Banner
          title={t('import.columns.noAmountTitle')}
          message={t('import.columns.noAmountMessage')}
        />
      )}
      <RowGroup>
        {shownColumns.map((column) => (
          <ColumnRow
            key={column.index}
            column={column}
            field={mapping[column.index] ?? null}
            onSelect={(field) =>
              applySettings({
                mapping: mapping.map((other, index) => (index === column.index ? field : other)),
              })
            }
          />
        ))}
        {hiddenCount > 0 && (
          <ListRow
            title={t('import.columns.showUnused', { count: hiddenCount })}
            titleColor="link"
            trailingIcon="chevron-down"
            onPress={() => setIsUnfolded(true)}
          />
        )}
      </RowGroup>
      {countColumns('amount') > 1 && <Note icon="plus">{t('import.columns.summed')}</Note>}
      {hasSignChoice && (
        <Card>
          <SwitchRow
            label={t('import.signs.label')}
            hint={t(isSignFlipped ? 'import.signs.flipped' : 'import.signs.kept')}
            value={isSignFlipped}
            onChange={(value) => applySettings({ isSignFlipped: value })}
          />
        </Card>
      )}
      {ambiguousDate && (
        <DateOrderQuestion
          example={ambiguousDate}
          order={settings.dateOrder}
          onSelect={(dateOrder) => applySettings({ dateOrder })}
        />
      )}
    </Section>
  );
}
