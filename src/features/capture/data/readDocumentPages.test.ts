import { getFileType } from '@/features/attachments/domain/fileTypes';
import { UnreadableFileError } from '@/features/attachments/domain/unreadableFile';
import { BACKGROUND_TASK, TaskCancelledError } from '@/lib/task';
import type { FileContent } from '@dev/standIns/createMemoryShareInbox';
import { createStorageServices } from '@test/createTestLedger';
import { createCaptureFakes } from '@test/fakes/createCaptureFakes';
import { createFakePdf, createTextFile } from '@test/fakes/fakeFiles';
import { createTextPage } from '@test/receipts/createTextPage';

import { readDocumentPages } from './readDocumentPages';

const TEXT_LAYER = createTextPage('Faktura från Söders Tak AB, att betala 9 500,00 kronor');
const OCR_PAGE = createTextPage('Text som bara finns som bild');

async function readFile({ name, bytes }: FileContent, task = BACKGROUND_TASK) {
  const storage = createStorageServices();
  const services = { ...storage, ...createCaptureFakes(storage) };
  const uri = await services.files.writeTemporaryFile(name, bytes);
  const kind = getFileType(name) === 'pdf' ? 'pdf' : 'photo';
  return readDocumentPages(services, { uri, kind }, task);
}

test('uses OCR only on the pages whose text layer is missing or garbled', async () => {
  const garbledLayer = createTextPage(')DNWXUD 6|GHUV 7DN $% $WW EHWDOD NURQRU )|UIDOORGDWXP');
  const textLayers = [TEXT_LAYER, createTextPage(''), garbledLayer];

  const pages = await readFile(createFakePdf([OCR_PAGE, OCR_PAGE, OCR_PAGE], { textLayers }));

  expect(pages).toEqual([TEXT_LAYER, OCR_PAGE, OCR_PAGE]);
});

test('stops after the current page when it is cancelled', async () => {
  const controller = new AbortController();
  const reportProgress = jest.fn(() => controller.abort());

  const reading = readFile(createFakePdf(['A', 'B']), {
    signal: controller.signal,
    reportProgress,
  });

  await expect(reading).rejects.toThrow(TaskCancelledError);
  expect(reportProgress.mock.calls).toEqual([[0.5]]);
});

test.each([
  ['locked', createFakePdf([], { isLocked: true })],
  ['damaged', createTextFile('kvitto.jpg', '')],
] as const)('names a %s file as such', async (reason, content) => {
  await expect(readFile(content)).rejects.toEqual(new UnreadableFileError(reason));
});
