import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useDialogs } from '@/components/hooks/useDialogs';
import { useTask } from '@/components/hooks/useTask';
import type { AttachmentDestination } from '@/features/attachments/data/addAttachments';
import { getFileType } from '@/features/attachments/domain/fileTypes';
import { describeFileError } from '@/features/attachments/presentation/describeFileError';
import { useFileSaver } from '@/features/attachments/presentation/useFileSaver';
import { useHomeSelection } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import type { IncomingFile } from '@/infrastructure/services/captureServices';
import { useServices } from '@/infrastructure/services/useServices';
import type { TaskControl } from '@/lib/task';

import { takeSharedFile } from '../../data/takeSharedFile';
import { useCapturedEntryOpener } from '../useCapturedEntryOpener';

export interface SharedFiles {
  files: IncomingFile[];
  /** The files that are not spreadsheets. */
  documents: IncomingFile[];
  isSaving: boolean;
  /** Null unless several files are being saved. */
  saving: { fraction: number; onCancel: () => void } | null;
  saveSeparately: () => void;
  saveAsOne: () => void;
  importFile: (file: IncomingFile) => void;
  discard: () => void;
}

/** The files in the share inbox, and the ways to put them in the home `homeId`. */
export function useSharedFiles(homeId: string): SharedFiles {
  const navigation = useNavigation();
  const services = useServices();
  const { shareInbox } = services;
  const { selectHome } = useHomeSelection();
  const { askConfirmation } = useDialogs();
  const { saveFiles, savingCount } = useFileSaver(homeId);
  const openCapturedEntries = useCapturedEntryOpener();
  const action = useTask(
    (task, perform: (task: TaskControl) => Promise<void>) => perform(task),
    describeFileError,
  );
  const [files, setFiles] = useState(shareInbox.listFiles);
  const documents = files.filter((file) => getFileType(file.name) !== 'spreadsheet');

  useEffect(() => shareInbox.subscribe(() => setFiles(shareInbox.listFiles())), [shareInbox]);

  function showRemainingFiles(): void {
    const remainingFiles = shareInbox.listFiles();
    if (remainingFiles.length === 0) navigation.goBack();
    else setFiles(remainingFiles);
  }

  async function saveDocuments(
    destination: AttachmentDestination,
    task: TaskControl,
  ): Promise<void> {
    const attachments = await saveFiles(destination, documents, task);
    if (attachments.length === 0) return showRemainingFiles();
    selectHome(homeId);
    openCapturedEntries(attachments);
  }

  async function importFile(sharedFile: IncomingFile): Promise<void> {
    const file = await takeSharedFile(services, sharedFile);
    selectHome(homeId);
    navigation.dispatch(StackActions.replace('Import', { file }));
  }

  async function discard(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('capture.shared.discardTitle'),
      message: t('capture.shared.discardMessage'),
      confirmLabel: t('capture.shared.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    for (const file of files) services.files.deleteTemporaryFile(file.uri);
    showRemainingFiles();
  }

  return {
    files,
    documents,
    isSaving: savingCount > 0,
    saving: savingCount > 1 ? { fraction: action.fraction, onCancel: action.cancel } : null,
    saveSeparately: () => action.run((task) => saveDocuments('newEntries', task)),
    saveAsOne: () =>
      action.run((task) => saveDocuments({ purpose: 'entry', entryId: services.createId() }, task)),
    importFile: (file) => action.run(() => importFile(file)),
    discard: () => action.run(discard),
  };
}
