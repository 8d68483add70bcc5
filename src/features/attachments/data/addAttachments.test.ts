import { getLocalPath } from '@/ledger/attachmentFiles';
import { deleteRecords } from '@/ledger/editRecords';
import { updateHomeState } from '@/ledger/homeState';
import { findEntity, listEntities, listRecordsByIds } from '@/ledger/readRecords';
import { MAX_FILE_BYTES } from '@/ledger/records';
import { BACKGROUND_TASK } from '@/lib/task';
import { type FileContent, writeIncomingFiles } from '@dev/standIns/createMemoryShareInbox';
import { createStorageServices, createTestLedger } from '@test/createTestLedger';
import { addEntry, addHome } from '@test/factories';
import { createCaptureFakes } from '@test/fakes/createCaptureFakes';
import { createFakePdf, createFakePhoto, createTextFile } from '@test/fakes/fakeFiles';

import { addAttachments, type AttachmentDestination } from './addAttachments';
import { deleteAttachment } from './deleteAttachment';
import { listAttachments } from './listAttachments';
import { UnreadableFileError } from '../domain/unreadableFile';

const PHOTO = createFakePhoto('Kvitto');

async function setUp() {
  const ledger = await createTestLedger();
  const storage = createStorageServices();
  const services = { ...storage, ...createCaptureFakes(storage) };
  const homeId = addHome(ledger);
  const controller = new AbortController();
  const task = { ...BACKGROUND_TASK, signal: controller.signal };
  async function addFiles(destination: AttachmentDestination, ...contents: FileContent[]) {
    const files = await writeIncomingFiles(services.files, contents);
    return { files, ...(await addAttachments(ledger, services, homeId, destination, files, task)) };
  }
  return { ledger, database: ledger.database, services, homeId, controller, addFiles };
}

test('gives two files of one name an entry and a stored file each', async () => {
  const { database, homeId, addFiles } = await setUp();

  const { attachments } = await addFiles('newEntries', createFakePdf(['A']), createFakePdf(['B']));

  expect(listEntities(database, homeId, 'entry')).toHaveLength(2);
  expect(new Set(attachments.map(getLocalPath)).size).toBe(2);
});

test('keeps attachments in the order in which they were added', async () => {
  const { database, homeId, addFiles } = await setUp();
  const target = { purpose: 'entry', entryId: 'unsaved' } as const;
  const names = ['c.jpg', 'a.jpg', 'b.jpg'];

  await addFiles(target, ...names.map((name) => createFakePhoto(name, name)));

  expect(listAttachments(database, homeId, target).map((a) => a.originalName)).toEqual(names);
});

test('leaves the fields of a saved entry as they are', async () => {
  const { ledger, database, homeId, addFiles } = await setUp();
  const entryId = addEntry(ledger, homeId, { amount: 125_000 });

  await addFiles({ purpose: 'entry', entryId }, PHOTO);

  expect(findEntity(database, homeId, 'entry', entryId)?.amount).toBe(125_000);
});

test('does not blank an entry that was deleted meanwhile', async () => {
  const { ledger, database, homeId, addFiles } = await setUp();
  const entryId = addEntry(ledger, homeId, { amount: 125_000 });
  deleteRecords(ledger, homeId, 'entry', [entryId]);

  await addFiles({ purpose: 'entry', entryId }, PHOTO);

  expect(listRecordsByIds(database, homeId, 'entry', [entryId])[0]?.data.amount).toBe(125_000);
});

test('keeps purchase costs apart from selling costs', async () => {
  const { database, homeId, addFiles } = await setUp();

  await addFiles({ purpose: 'sellingCosts' }, PHOTO);

  expect(listAttachments(database, homeId, { purpose: 'sellingCosts' })).toHaveLength(1);
  expect(listAttachments(database, homeId, { purpose: 'purchaseCosts' })).toEqual([]);
});

test('stores a PDF without an extension as a PDF', async () => {
  const { addFiles } = await setUp();

  const { attachments } = await addFiles('newEntries', createFakePdf(['A'], { name: 'download' }));

  expect(attachments[0]?.kind).toBe('pdf');
});

test('accepts a PDF of exactly 100 pages', async () => {
  const { addFiles } = await setUp();

  const { attachments } = await addFiles('newEntries', createFakePdf(Array(100).fill('A')));

  expect(attachments).toHaveLength(1);
});

test.each([
  ['a PDF with a password', 'locked', createFakePdf([], { isLocked: true })],
  ['a PDF of 101 pages', 'tooManyPages', createFakePdf(Array(101).fill('A'))],
  ['a truncated PDF', 'damaged', createTextFile('faktura.pdf', '%PDF-1.4 1 0 obj')],
  ['a web page saved as a PDF', 'damaged', createTextFile('faktura.pdf', '<html>Logga in')],
  ['an empty image', 'damaged', createTextFile('kvitto.JPG', '')],
  ['a Word document', 'unsupported', createTextFile('offert.docx', 'PK')],
  ['a file over 25 MB', 'tooLarge', { name: 'a.pdf', bytes: new Uint8Array(MAX_FILE_BYTES + 1) }],
] as const)('refuses %s as %s and saves the next file', async (_, reason, content) => {
  const { database, homeId, addFiles } = await setUp();

  const { failures } = await addFiles('newEntries', content, PHOTO);

  expect(failures.map(({ error }) => error)).toEqual([new UnreadableFileError(reason)]);
  expect(listEntities(database, homeId, 'entry')).toHaveLength(1);
});

test('saves the first file and no more when it is cancelled', async () => {
  const { controller, addFiles } = await setUp();
  controller.abort();

  const { attachments } = await addFiles('newEntries', PHOTO, PHOTO);

  expect(attachments).toHaveLength(1);
});

test('deletes the temporary copy of a saved file', async () => {
  const { services, addFiles } = await setUp();

  const { files } = await addFiles('newEntries', PHOTO);

  await expect(services.files.readBytes(files[0]!.uri)).rejects.toThrow('No file');
});

test('keeps the temporary copy for a retry when the disk is full', async () => {
  const { services, addFiles } = await setUp();
  services.files.writeAttachment = () => Promise.reject(new Error('No space left on device'));

  const { files } = await addFiles('newEntries', PHOTO);

  await expect(services.files.readBytes(files[0]!.uri)).resolves.toEqual(PHOTO.bytes);
});

test('leaves no stored file behind when the record cannot be written', async () => {
  const { ledger, services, homeId, addFiles } = await setUp();
  updateHomeState(ledger, homeId, { isReadOnly: true });
  const localPath = getLocalPath({
    kind: 'photo',
    sha256: await services.computeSha256(PHOTO.bytes),
  });

  await addFiles('newEntries', PHOTO);

  expect(services.files.findAttachmentUri(localPath)).toBeNull();
});

test('keeps a deleted attachment’s file while another entry has the same content', async () => {
  const { ledger, services, homeId, addFiles } = await setUp();
  const { attachments } = await addFiles('newEntries', PHOTO, PHOTO);

  deleteAttachment(ledger, services, homeId, attachments[0]!);

  expect(services.files.findAttachmentUri(getLocalPath(attachments[1]!))).not.toBeNull();
});
