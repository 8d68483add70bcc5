import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useDialogs } from '@/components/hooks/useDialogs';
import { useTask } from '@/components/hooks/useTask';
import { TaskProgress } from '@/components/TaskProgress';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { useServices, useToday } from '@/infrastructure/services/useServices';

import { createExportStem } from '../domain/fileNames';

interface SaveAllButtonProps {
  uris: readonly string[];
  onSaved?: () => void;
}

/** Saves the volumes of an export or a sale PDF in one new directory, named after the home. */
export function SaveAllButton({ uris, onSaved }: SaveAllButtonProps): ReactElement {
  const { saveInDirectory } = useServices();
  const { showMessage } = useDialogs();
  const directoryName = createExportStem(useCurrentHome().name, useToday());
  const saving = useTask(async (task) => {
    const name = await saveInDirectory(directoryName, uris, task);
    const message = t('export.saveAll.savedMessage', { total: uris.length, name });
    void showMessage(t('export.saveAll.saved'), message);
    onSaved?.();
  });

  if (saving.isBusy) {
    return (
      <TaskProgress
        title={t('export.saveAll.saving')}
        fraction={saving.fraction}
        onCancel={saving.cancel}
      />
    );
  }
  return (
    <Button icon="folder-download-outline" label={t('export.saveAll.label')} onPress={saving.run} />
  );
}
