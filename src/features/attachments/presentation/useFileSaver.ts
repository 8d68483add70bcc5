import { useState } from 'react';

import { useDialogs } from '@/components/hooks/useDialogs';
import { t } from '@/infrastructure/localization/translate';
import type { IncomingFile } from '@/infrastructure/services/captureServices';
import { useServices } from '@/infrastructure/services/useServices';
import type { Attachment } from '@/ledger/records';
import { useLedger } from '@/ledger/useLedger';
import { groupBy } from '@/lib/groupBy';
import type { TaskControl } from '@/lib/task';

import { describeFileError } from './describeFileError';
import {
  addAttachments,
  type AddedAttachments,
  type AttachmentDestination,
} from '../data/addAttachments';

interface FileSaver {
  saveFiles: (
    destination: AttachmentDestination,
    files: readonly IncomingFile[],
    task: TaskControl,
  ) => Promise<Attachment[]>;
  /** The number of files that are being saved. It is 0 again while a failure is shown. */
  savingCount: number;
}

/** One paragraph for each cause, below the names of the files that it concerns. */
function describeFailures({ attachments, failures }: AddedAttachments): string {
  const failuresByCause = groupBy(failures, ({ error }) => describeFileError(error));
  const paragraphs = [...failuresByCause].map(([cause, group]) => {
    const names = group.map(({ file }) => file.name).filter((name) => name !== '');
    return [...names, cause].join('\n');
  });
  if (attachments.length > 0) {
    paragraphs.push(t('attachments.failure.othersSaved', { count: attachments.length }));
  }
  return paragraphs.join('\n\n');
}

/** Saves files as attachments and tells the user about refused ones. */
export function useFileSaver(homeId: string): FileSaver {
  const ledger = useLedger();
  const services = useServices();
  const { showMessage } = useDialogs();
  const [savingCount, setSavingCount] = useState(0);

  const saveFiles: FileSaver['saveFiles'] = async (destination, files, task) => {
    setSavingCount(files.length);
    const result = await addAttachments(ledger, services, homeId, destination, files, task).finally(
      () => setSavingCount(0),
    );
    if (result.failures.length > 0) {
      const title = t('attachments.failure.title', { count: result.failures.length });
      await showMessage(title, describeFailures(result));
    }
    return result.attachments;
  };

  return { saveFiles, savingCount };
}
