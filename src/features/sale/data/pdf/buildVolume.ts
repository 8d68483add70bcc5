import { PDFDocument, type PDFPage, StandardFonts } from '@cantoo/pdf-lib';

import type { Services } from '@/infrastructure/services/services';
import { advanceTask, type TaskControl } from '@/lib/task';

import { drawFooter, drawPhoto } from './drawOnPage';
import { copyPdfPages, embedAttachment, type EmbeddedAttachment } from './embedAttachment';
import type { AppendixFile, FileProblem } from '../../domain/pdf/appendices';
import {
  renderPhotoCaptions,
  renderReport,
  renderVolumeCover,
} from '../../domain/pdf/renderReport';
import { getVolumeName, getVolumeTitle, type SaleReport } from '../../domain/pdf/saleReport';
import { DOCUMENT_TITLE, joinParts } from '../../domain/pdf/wording';

type EmbeddedFile = AppendixFile & EmbeddedAttachment;

interface LabelledPage {
  page: PDFPage;
  /** Fixed Latin-1 text for the footer. */
  label: string;
}

const PROGRESS = { embedded: 0.6, captioned: 0.75, printed: 0.9 };

function layOutAppendices(files: readonly EmbeddedFile[], captionPages: PDFPage[]): LabelledPage[] {
  return files.flatMap((file) => {
    const label = `Bilaga ${file.appendix.number}`;
    if ('pages' in file) return file.pages.map((page) => ({ page, label }));
    const page = captionPages.shift();
    if (page === undefined) throw new Error('printPdf returned fewer pages than there are photos');
    drawPhoto(page, file.photo);
    return { page, label };
  });
}

/** Builds one volume, and adds the attachments that it cannot include to `problems`. */
export async function buildVolume(
  { files, printPdf }: Pick<Services, 'files' | 'printPdf'>,
  report: SaleReport,
  volumeIndex: number,
  problems: Map<string, FileProblem>,
  task: TaskControl,
): Promise<Uint8Array> {
  const volume = await PDFDocument.create({ updateMetadata: false });
  volume.setTitle(getVolumeTitle(report, volumeIndex));
  volume.setCreator('Stomme');
  volume.setLanguage('sv-SE');
  const printPages = async (html: string): Promise<PDFPage[]> =>
    copyPdfPages(volume, await printPdf(html));

  const plannedFiles = report.volumes[volumeIndex] ?? [];
  const embeddedFiles: EmbeddedFile[] = [];
  for (const [index, file] of plannedFiles.entries()) {
    await advanceTask(task, (PROGRESS.embedded * index) / plannedFiles.length);
    const result = await embedAttachment(volume, files, file.attachment);
    if ('problem' in result) problems.set(file.attachment.id, result.problem);
    else embeddedFiles.push({ ...file, ...result });
  }

  await advanceTask(task, PROGRESS.embedded);
  const photos = embeddedFiles.filter((file) => 'photo' in file);
  const captionPages = photos.length === 0 ? [] : await printPages(renderPhotoCaptions(photos));
  await advanceTask(task, PROGRESS.captioned);
  const frontPages = await printPages(
    volumeIndex === 0 ? renderReport(report, problems) : renderVolumeCover(report, volumeIndex),
  );
  await advanceTask(task, PROGRESS.printed);

  const pages = [
    ...frontPages.map((page) => ({ page, label: DOCUMENT_TITLE })),
    ...layOutAppendices(embeddedFiles, captionPages),
  ];
  const font = await volume.embedFont(StandardFonts.Helvetica);
  const volumeName = getVolumeName(report, volumeIndex);
  for (const [index, { page, label }] of pages.entries()) {
    const footer = joinParts([label, volumeName, `Sida ${index + 1} av ${pages.length}`]);
    drawFooter(volume.addPage(page), font, footer);
  }
  return volume.save();
}
