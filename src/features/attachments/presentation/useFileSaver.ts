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

type SaveFiles = (
  destination: AttachmentDestination,
  files: readonly IncomingFile[],
  task: TaskControl,
) => Promise<Attachment[]>;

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

/** Returns a function that saves files as attachments and tells the user about refused ones. */
export function useFileSaver(homeId: string): SaveFiles {
  const ledger = useLedger();
  const services = useServices();
  const { showMessage } = useDialogs();
  return async (destination, files, task) => {
    const result = await addAttachments(ledger, services, homeId, destination, files, task);
    if (result.failures.length > 0) {
      const title = t('attachments.failure.title', { count: result.failures.length });
      await showMessage(title, describeFailures(result));
    }
    return result.attachments;
  };
}
