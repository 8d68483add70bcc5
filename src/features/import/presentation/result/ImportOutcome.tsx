import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import type { EntryFilter } from '@/features/entries/domain/entryFilter';
import { t } from '@/infrastructure/localization/translate';

import type { ImportSummary } from '../../data/listImports';

interface ImportOutcomeProps {
  summary: ImportSummary;
  /** A row above the others. */
  header?: ReactNode;
}

/** Leads from an import to its entries: all, the flagged, the incomplete, or those an undo kept. */
export function ImportOutcome({ summary, header }: ImportOutcomeProps): ReactElement {
  const navigation = useNavigation();
  const { entryCount, incompleteCount, duplicateCount } = summary;
  const isUndone = summary.undoneAt !== null;

  function openEntries(title: string, filter: EntryFilter = {}): void {
    navigation.navigate('FilteredEntries', {
      title,
      filter: { ...filter, importBatchId: summary.id },
    });
  }

  return (
    <RowGroup>
      {header}
      {entryCount > 0 && (
        <ListRow
          icon={isUndone ? 'pencil-outline' : 'format-list-bulleted'}
          title={t(isUndone ? 'import.undo.kept' : 'import.result.showEntries', {
            count: entryCount,
          })}
          titleVariant="body"
          onPress={() => openEntries(summary.fileName)}
        />
      )}
      {!isUndone && duplicateCount > 0 && (
        <ListRow
          icon="content-copy"
          iconTone="warning"
          title={t('import.section.duplicates', { count: duplicateCount })}
          titleVariant="body"
          subtitle={t('import.result.flaggedHint')}
          onPress={() => openEntries(t('duplicates.listTitle'), { isPossibleDuplicate: true })}
        />
      )}
      {!isUndone && incompleteCount > 0 && (
        <ListRow
          icon="alert-circle-outline"
          iconTone="warning"
          title={t('import.result.incomplete', { count: incompleteCount })}
          titleVariant="body"
          subtitle={t('import.result.incompleteHint')}
          onPress={() => openEntries(summary.fileName, { isIncomplete: true })}
        />
      )}
    </RowGroup>
  );
}
