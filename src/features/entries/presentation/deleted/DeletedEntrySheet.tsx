import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { useAction } from '@/components/hooks/useAction';
import type { SheetController } from '@/components/hooks/useSheet';
import { Sheet } from '@/components/Sheet';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { useLedger, useLedgerQuery } from '@/ledger/useLedger';

import { DeletedEntryRow } from './DeletedEntryRow';
import { restoreEntries } from '../../data/deleteEntries';
import { type DeletedEntry, listDeletedEntryIds } from '../../data/listDeletedEntries';

interface DeletedEntrySheetProps {
  controller: SheetController;
  entry: DeletedEntry;
  onPurge: (entryIds: string[]) => void;
}

export function DeletedEntrySheet({
  controller,
  entry,
  onPurge,
}: DeletedEntrySheetProps): ReactElement {
  const ledger = useLedger();
  const home = useCurrentHome();
  const deletedTogetherIds = useLedgerQuery(listDeletedEntryIds, home.id, entry.deletedAt);
  const restore = useAction((entryIds: string[]) => restoreEntries(ledger, home.id, entryIds));
  return (
    <Sheet controller={controller} title={t('entries.deleted.sheetTitle')}>
      <RowGroup>
        <DeletedEntryRow entry={entry} />
      </RowGroup>
      <Button
        icon="restore"
        label={t('entries.deleted.restore')}
        onPress={() => controller.closeAndRun(() => restore.run([entry.id]))}
      />
      {deletedTogetherIds.length > 1 && (
        <Button
          variant="secondary"
          label={t('entries.deleted.restoreTogether', { count: deletedTogetherIds.length })}
          onPress={() => controller.closeAndRun(() => restore.run(deletedTogetherIds))}
        />
      )}
      <Button
        variant="destructive"
        label={t('entries.deleted.purge')}
        onPress={() => controller.closeAndRun(() => onPurge([entry.id]))}
      />
    </Sheet>
  );
}
