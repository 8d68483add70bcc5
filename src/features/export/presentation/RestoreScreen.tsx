import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useTask } from '@/components/hooks/useTask';
import { Note } from '@/components/Note';
import { Screen } from '@/components/Screen';
import { TaskProgress } from '@/components/TaskProgress';
import { useWorkMarker } from '@/features/interruptions/presentation/useWorkMarker';
import { t } from '@/infrastructure/localization/translate';
import { useServices } from '@/infrastructure/services/useServices';
import { TaskCancelledError } from '@/lib/task';

import { describeRestoreError } from './describeRestoreError';
import { RestorePreview } from './RestorePreview';
import { useTemporaryFiles } from './useTemporaryFiles';
import { type InspectedExport, inspectExport } from '../data/inspectExport';

type RestoreState =
  | { status: 'idle' }
  | { status: 'inspecting' }
  | { status: 'refused'; message: string }
  | { status: 'inspected'; inspected: InspectedExport };

const ZIP_FILES = { mimeTypes: ['application/zip'], allowsMultiple: true };

function createFailureState(error: unknown): RestoreState {
  if (error instanceof TaskCancelledError) return { status: 'idle' };
  return { status: 'refused', message: describeRestoreError(error) };
}

export function RestoreScreen(): ReactElement {
  const services = useServices();
  const deleteOnClose = useTemporaryFiles();
  const [state, setState] = useState<RestoreState>({ status: 'idle' });
  useWorkMarker('restore', state.status === 'inspecting');
  const inspection = useTask(async (task) => {
    const zipFiles = await services.pickers.pickFiles(ZIP_FILES);
    if (zipFiles.length === 0) return;
    deleteOnClose(zipFiles);
    setState({ status: 'inspecting' });
    await inspectExport(services, zipFiles, task).then(
      (inspected) => setState({ status: 'inspected', inspected }),
      (error: unknown) => setState(createFailureState(error)),
    );
  });

  if (state.status === 'inspected') {
    return <RestorePreview inspected={state.inspected} onPickAgain={inspection.run} />;
  }
  if (state.status === 'inspecting') {
    return (
      <Screen>
        <TaskProgress
          title={t('export.restore.inspecting')}
          fraction={inspection.fraction}
          onCancel={inspection.cancel}
        />
        <Note icon="shield-check-outline">{t('export.restore.inspectingNote')}</Note>
      </Screen>
    );
  }
  const footer = (
    <Button icon="folder-open-outline" label={t('export.restore.pick')} onPress={inspection.run} />
  );
  return (
    <Screen footer={footer}>
      {state.status === 'refused' && (
        <Banner tone="error" title={t('export.restore.refused')} message={state.message} />
      )}
      <EmptyState
        icon="backup-restore"
        title={t('export.restore.introTitle')}
        message={t('export.restore.introMessage')}
      />
    </Screen>
  );
}
