import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { Banner } from '@/components/Banner';
import { RowGroup } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { useAction } from '@/components/hooks/useAction';
import { useDialogs } from '@/components/hooks/useDialogs';
import { ListRow } from '@/components/ListRow';
import { Note } from '@/components/Note';
import { Screen } from '@/components/Screen';
import { TaskProgress } from '@/components/TaskProgress';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import type { IncomingFile } from '@/infrastructure/services/captureServices';
import { useServices } from '@/infrastructure/services/useServices';

import { ScreenCamera } from './ScreenCamera';
import { useFileReading } from './useFileReading';
import type { ImportDraft } from '../../domain/draft';

interface PickStepProps {
  sharedFile: IncomingFile | undefined;
  onRead: (draft: ImportDraft) => void;
}

/** Apps give spreadsheets many types, so every file can be picked and its content decides. */
const ANY_FILE = { mimeTypes: ['*/*'], allowsMultiple: false };

export function PickStep({ sharedFile, onRead }: PickStepProps): ReactElement {
  const { pickers, camera } = useServices();
  const { isReadOnly } = useCurrentHome();
  const { showMessage } = useDialogs();
  const { state, task } = useFileReading(onRead);
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  const readSharedFile = useEffectEvent((file: IncomingFile) => task.run(async () => [file]));
  useEffect(() => {
    if (sharedFile && !isReadOnly) readSharedFile(sharedFile);
  }, [sharedFile, isReadOnly]);

  function reportCameraFailure(): void {
    setIsCameraOpen(false);
    void showMessage(t('common.error.title'), t('import.camera.unavailable'));
  }

  const openCamera = useAction(async () => {
    if (await camera.requestPermission()) setIsCameraOpen(true);
    else reportCameraFailure();
  });

  if (isCameraOpen) {
    return (
      <ScreenCamera
        onTakePhoto={(takePhoto) =>
          task.run(() => takePhoto().finally(() => setIsCameraOpen(false)))
        }
        onCancel={() => setIsCameraOpen(false)}
        onFailure={reportCameraFailure}
      />
    );
  }
  const introduction = (
    <EmptyState icon="table" title={t('import.pick.title')} message={t('import.pick.message')} />
  );
  if (state.status === 'reading') {
    const title = t('import.pick.reading', { name: state.fileName });
    const progress = <TaskProgress title={title} fraction={task.fraction} onCancel={task.cancel} />;
    return <Screen footer={progress}>{introduction}</Screen>;
  }
  if (isReadOnly) {
    return (
      <Screen>
        <Banner tone="info" icon="lock-outline" title={t('common.readOnly')} />
        {introduction}
      </Screen>
    );
  }
  return (
    <Screen>
      {state.status === 'failed' ? (
        <Banner
          tone="error"
          title={t('import.failure.title', { name: state.fileName })}
          message={state.message}
        />
      ) : (
        introduction
      )}
      <RowGroup>
        <ListRow
          icon="file-table-outline"
          title={t('import.pick.file')}
          subtitle={t('import.pick.fileHint')}
          onPress={() => task.run(() => pickers.pickFiles(ANY_FILE))}
        />
        <ListRow
          icon="image-outline"
          title={t('import.pick.image')}
          subtitle={t('import.pick.imageHint')}
          onPress={() => task.run(() => pickers.pickImages({ allowsMultiple: false }))}
        />
        <ListRow
          icon="camera-outline"
          title={t('import.pick.camera')}
          subtitle={t('import.pick.cameraHint')}
          onPress={openCamera.run}
        />
      </RowGroup>
      <Note icon="google-spreadsheet">{t('import.pick.googleSheets')}</Note>
    </Screen>
  );
}
