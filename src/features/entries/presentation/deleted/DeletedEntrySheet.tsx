import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { useAction } from '@/components/hooks/useAction';
import type { SheetController } from '@/components/hooks/useSheet';
import { Sheet } from '@/components/Sheet';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { useLedger, useLedgerQuery } from '@/ledger/useLedger';

import { DeletedEntryRow } from './DeletedEntryRow';
import { useMoveTargetName } from './useMoveTargetName';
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
  const name = useMoveTargetName(entry);
  const title = t(name === null ? 'entries.deleted.sheetTitle' : 'entries.deleted.movedTitle');
  return (
    <Sheet controller={controller} title={title}>
      <RowGroup>
        <DeletedEntryRow entry={entry} />
      </RowGroup>
      {name === null ? (
        <RestoreButtons controller={controller} entry={entry} />
      ) : (
        <Banner
          tone="info"
          title={t('entries.deleted.countsIn', { name })}
          message={t('entries.deleted.movedMessage')}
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

function RestoreButtons({
  controller,
  entry,
}: Omit<DeletedEntrySheetProps, 'onPurge'>): ReactElement {
  const ledger = useLedger();
  const home = useCurrentHome();
  const deletedTogetherIds = useLedgerQuery(listDeletedEntryIds, home.id, entry.deletedAt);
  const restore = useAction((entryIds: string[]) => restoreEntries(ledger, home.id, entryIds));
  return (
    <>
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
    </>
  );
}
