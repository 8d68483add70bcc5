import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useTask } from '@/components/hooks/useTask';
import type { AttachmentDestination } from '@/features/attachments/data/addAttachments';
import { deleteAttachment } from '@/features/attachments/data/deleteAttachment';
import type { AttachmentTarget } from '@/features/attachments/domain/attachmentTarget';
import {
  pickAttachmentFiles,
  type PickerSource,
} from '@/features/attachments/presentation/pickAttachmentFiles';
import { useFileSaver } from '@/features/attachments/presentation/useFileSaver';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import type { CameraHandle, IncomingFile } from '@/infrastructure/services/captureServices';
import { useServices } from '@/infrastructure/services/useServices';
import type { Attachment } from '@/ledger/records';
import { useLedger } from '@/ledger/useLedger';
import type { TaskControl } from '@/lib/task';

import { discardCapturedAttachment } from '../../data/discardCapturedAttachment';
import type { CaptureMode } from '../../domain/captureMode';
import { useCapturedEntryOpener } from '../useCapturedEntryOpener';

export interface CaptureSession {
  modes: CaptureMode[];
  mode: CaptureMode;
  setMode: (mode: CaptureMode) => void;
  /** What this visit to the camera has saved, oldest first. */
  attachments: Attachment[];
  isBusy: boolean;
  /** Null unless files are being saved. Several files have a fraction and can be cancelled. */
  saving: { fraction?: number; onCancel?: () => void } | null;
  takePhoto: (camera: CameraHandle) => void;
  pickFiles: (source: PickerSource) => void;
  undoLast: () => void;
  finish: () => void;
  /** Null when the photos go to an existing target. */
  enterManually: (() => void) | null;
}

/** Saves each photo as it is taken, so leaving the camera at any point loses nothing. */
export function useCaptureSession(target: AttachmentTarget | undefined): CaptureSession {
  const navigation = useNavigation();
  const services = useServices();
  const ledger = useLedger();
  const homeId = useCurrentHome().id;
  const { saveFiles, savingCount } = useFileSaver(homeId);
  const openCapturedEntries = useCapturedEntryOpener();
  const [mode, setMode] = useState<CaptureMode>('single');
  const [attachments, setAttachments] = useState<Attachment[]>([]);
  // One action for all controls, so that none runs while a photo is being saved.
  const action = useTask(async (task, perform: (task: TaskControl) => unknown) => perform(task));
  const progress = savingCount > 1 ? { fraction: action.fraction, onCancel: action.cancel } : {};

  function getDestination(): AttachmentDestination {
    if (target) return target;
    if (mode !== 'long') return 'newEntries';
    return { purpose: 'entry', entryId: attachments[0]?.entryId ?? ledger.createId() };
  }

  function leaveCamera(savedAttachments: readonly Attachment[]): void {
    if (!target) openCapturedEntries(savedAttachments);
    else if (navigation.isFocused()) navigation.goBack();
  }

  async function addFiles(files: readonly IncomingFile[], task: TaskControl): Promise<void> {
    const added = await saveFiles(getDestination(), files, task);
    if (mode !== 'single') setAttachments([...attachments, ...added]);
    else if (added.length > 0) leaveCamera(added);
  }

  function undoLast(): void {
    const last = attachments.at(-1);
    if (!last) return;
    if (target) deleteAttachment(ledger, services, homeId, last);
    else discardCapturedAttachment(ledger, services, homeId, last);
    setAttachments(attachments.slice(0, -1));
  }

  function openBlankForm(): void {
    navigation.dispatch(StackActions.replace('EntryForm'));
  }

  return {
    modes: target ? ['single', 'long'] : ['single', 'long', 'batch'],
    mode,
    setMode: (nextMode) => {
      if (!action.isBusy) setMode(nextMode);
    },
    attachments,
    isBusy: action.isBusy,
    saving: savingCount > 0 ? progress : null,
    takePhoto: (camera) =>
      action.run(async (task) => addFiles([{ uri: await camera.takePhoto(), name: '' }], task)),
    pickFiles: (source) =>
      action.run(async (task) =>
        addFiles(await pickAttachmentFiles(services.pickers, source), task),
      ),
    undoLast: () => action.run(undoLast),
    finish: () => action.run(() => leaveCamera(attachments)),
    enterManually: target ? null : () => action.run(openBlankForm),
  };
}
