import type { Services } from '@/infrastructure/services/services';
import { getLocalPath } from '@/ledger/attachmentFiles';
import type { Ledger } from '@/ledger/ledger';
import { listEntities } from '@/ledger/readRecords';
import type { Attachment, Home } from '@/ledger/records';
import { getLocalDate } from '@/lib/calendarDate';
import { createSubtask } from '@/lib/createSubtask';
import { advanceTask, type TaskControl } from '@/lib/task';

import { type FileProblem, listAppendices, planVolumes } from '../../domain/pdf/appendices';
import { getVolumeTitle, type SaleReport } from '../../domain/pdf/saleReport';
import { loadLabelledEstimate } from '../loadSaleEstimate';

export interface SalePdfServices extends Pick<Services, 'files' | 'printPdf'> {
  /** Fetches the files that are not on this device. Resolves also when some cannot be had. */
  downloadAttachments: (attachments: Attachment[], task: TaskControl) => Promise<void>;
}

export interface SalePdf {
  /** The temporary file of each volume. The caller deletes them. */
  volumeUris: string[];
  /** The number of attachments that are missing, locked or damaged. */
  problemCount: number;
}

const DOWNLOAD_FRACTION = 0.2;

/** Creates the sale basis in one or more volumes. A failed or cancelled run leaves no file. */
export async function createSalePdf(
  ledger: Ledger,
  services: SalePdfServices,
  home: Home,
  saleYear: number,
  task: TaskControl,
): Promise<SalePdf> {
  const { files } = services;
  const estimate = loadLabelledEstimate(ledger.database, home, saleYear);
  const appendices = listAppendices(estimate, listEntities(ledger.database, home.id, 'attachment'));
  await services.downloadAttachments(
    appendices.flatMap((appendix) => appendix.attachments),
    createSubtask(task, 0, DOWNLOAD_FRACTION),
  );
  const volumes = planVolumes(
    appendices,
    (attachment) => files.findAttachmentUri(getLocalPath(attachment)) !== null,
  );
  const createdOn = getLocalDate(ledger.getTime());
  const report: SaleReport = { home, estimate, appendices, volumes, createdOn };

  const { buildVolume } = await import('./buildVolume');
  const problems = new Map<string, FileProblem>();
  const volumeUris: string[] = [];
  const volumeFraction = (1 - DOWNLOAD_FRACTION) / volumes.length;
  try {
    // The first volume is built last, because it names the unreadable files of all of them.
    for (let index = volumes.length - 1; index >= 0; index -= 1) {
      const start = DOWNLOAD_FRACTION + volumeUris.length * volumeFraction;
      const subtask = createSubtask(task, start, start + volumeFraction);
      const bytes = await buildVolume(services, report, index, problems, subtask);
      const fileName = `${getVolumeTitle(report, index)}.pdf`;
      volumeUris.unshift(await files.writeTemporaryFile(fileName, bytes));
    }
    await advanceTask(task, 1);
  } catch (error) {
    for (const uri of volumeUris) files.deleteTemporaryFile(uri);
    throw error;
  }
  return { volumeUris, problemCount: problems.size };
}
