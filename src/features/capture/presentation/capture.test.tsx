import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { t } from '@/infrastructure/localization/translate';
import { getLocalPath } from '@/ledger/attachmentFiles';
import { listEntities } from '@/ledger/readRecords';
import { createTestDevice, type TestDevice } from '@test/createTestDevice';
import { addHome } from '@test/factories';
import { createFakePdf, createFakePhoto } from '@test/fakes/fakeFiles';
import { RECEIPT, RECEIPT_BOTTOM, RECEIPT_TOP } from '@test/receipts/paintReceipt';
import { pressButton, pressDialogButton, renderApp, selectOption } from '@test/renderApp';

const INVOICE = createFakePdf([RECEIPT]);

let device: TestDevice;
let homeId: string;

beforeEach(async () => {
  device = await createTestDevice();
  homeId = addHome(device.ledger);
});

const listEntries = (id = homeId) => listEntities(device.ledger.database, id, 'entry');

const listAttachments = () => listEntities(device.ledger.database, homeId, 'attachment');

async function openCamera() {
  await renderApp(device);
  await pressButton(t('navigation.capture'));
}

async function takePhoto(printedText: string) {
  device.services.queuePhoto(printedText);
  await pressButton('Take photo');
}

describe('the camera', () => {
  test('goes from one photo straight to the prefilled form', async () => {
    await openCamera();

    await takePhoto(RECEIPT);

    expect(await screen.findByDisplayValue('2 184')).toBeVisible();
  });

  test('keeps the photo when the app is killed during recognition', async () => {
    device.services.textRecognizer.recognizeImage = () => new Promise(() => undefined);
    await openCamera();
    await takePhoto(RECEIPT);
    await screen.findByText('Reading the receipt');

    screen.unmount();
    await renderApp(device);

    const uri = device.services.files.findAttachmentUri(getLocalPath(listAttachments()[0]!));
    expect(await device.services.files.readBytes(uri!)).toEqual(createFakePhoto(RECEIPT).bytes);
    expect(screen.getByText(/1 entry to complete/)).toBeVisible();
  });

  test('opens an empty form with the photo when recognition fails', async () => {
    device.services.textRecognizer.recognizeImage = () => Promise.reject(new Error('Vision'));
    await openCamera();

    await takePhoto(RECEIPT);

    expect(await screen.findByText('Could not be read')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Attachment 1 of 1' })).toBeVisible();
  });

  test('lets the user stop a slow reading', async () => {
    device.services.textRecognizer.recognizeImage = () => new Promise(() => undefined);
    await openCamera();
    await takePhoto(RECEIPT);

    await pressButton('Stop reading');

    expect(screen.queryByText('Reading the receipt')).toBeNull();
  });

  test('reads the photos of a long receipt as one entry', async () => {
    await openCamera();
    await selectOption('Long receipt');

    await takePhoto(RECEIPT_TOP);
    await takePhoto(RECEIPT_BOTTOM);
    await pressButton('Done');

    expect(await screen.findByDisplayValue('2 184')).toBeVisible();
    expect(listEntries()).toHaveLength(1);
  });

  test('saves several receipts in a row without leaving the camera', async () => {
    await openCamera();
    await selectOption('Several receipts');

    await takePhoto(RECEIPT_TOP);
    await takePhoto(RECEIPT_BOTTOM);

    expect(screen.getByText('2 receipts saved')).toBeVisible();
    expect(listEntries()).toHaveLength(2);
  });

  test.each([
    ['Several receipts', 2, 1],
    ['Long receipt', 2, 1],
    ['Long receipt', 1, 0],
  ])('in mode %s, undoing the last of %i photos leaves %i', async (mode, count, expected) => {
    await openCamera();
    await selectOption(mode);
    for (let index = 0; index < count; index += 1) await takePhoto(`Kvitto ${index}`);

    await pressButton('Undo the last photo');

    expect([listEntries().length, listAttachments().length]).toEqual([expected, expected]);
  });

  test('says that storage is full and stays open for another try', async () => {
    device.services.files.writeAttachment = () => Promise.reject(new Error('No space left'));
    await openCamera();

    await takePhoto(RECEIPT);

    expect(screen.getByText(/out of storage/)).toBeVisible();
    await pressDialogButton('OK');
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  test('shows no progress behind the message about a failed save', async () => {
    device.services.files.writeAttachment = () => Promise.reject(new Error('No space left'));
    await openCamera();

    await takePhoto(RECEIPT);

    expect(screen.queryByText('Saving', { includeHiddenElements: true })).toBeNull();
  });

  test('takes a picture from the library when it is denied', async () => {
    device.services.camera.requestPermission = async () => false;
    device.services.queuePickedFiles(createFakePhoto(RECEIPT));
    await openCamera();

    await pressButton(/Choose from Photos/);

    expect(await screen.findByDisplayValue('2 184')).toBeVisible();
  });

  test('starts when the user returns from allowing it in Settings', async () => {
    const { camera } = device.services;
    camera.requestPermission = async () => false;
    camera.openSettings = async () => void (camera.requestPermission = async () => true);
    await openCamera();
    await pressButton('Open Settings');

    await act(async () => jest.mocked(AppState.addEventListener).mock.lastCall![1]('active'));

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  test('names a locked file and saves the other one', async () => {
    const lockedPdf = createFakePdf([], { name: 'bank.pdf', isLocked: true });
    device.services.queuePickedFiles(lockedPdf, INVOICE);
    await openCamera();

    await pressButton('Choose a file');

    expect(screen.getByText(/^bank\.pdf The PDF is locked.* other file was saved/)).toBeVisible();
    expect(listEntries()).toHaveLength(1);
  });
});

describe('attachments', () => {
  test('are read again when a photo is added from the form', async () => {
    await openCamera();
    await takePhoto(RECEIPT_TOP);

    await pressButton('Add attachment');
    await pressButton(/Take a photo/);
    await takePhoto(RECEIPT_BOTTOM);

    expect(await screen.findByDisplayValue('2 184')).toBeVisible();
  });

  test('are shared from the viewer with their content', async () => {
    await openCamera();
    await takePhoto(RECEIPT);
    await pressButton('Attachment 1 of 1');

    await pressButton('Share attachment');

    expect(device.services.sharedFiles).toEqual([
      { uri: expect.stringMatching(/Receipt\.jpg$/), bytes: createFakePhoto(RECEIPT).bytes },
    ]);
  });

  test('close the viewer when the last one is deleted', async () => {
    await openCamera();
    await takePhoto(RECEIPT);
    await pressButton('Attachment 1 of 1');

    await pressButton('Delete attachment');
    await pressDialogButton('Delete');

    expect(screen.getByRole('button', { name: 'Add a receipt' })).toBeVisible();
  });

  test('say so when the file is not on this phone', async () => {
    await openCamera();
    await takePhoto(RECEIPT);
    await screen.findByText('Read from the receipt');
    device.services.files.deleteAttachment(getLocalPath(listAttachments()[0]!));

    await pressButton('Attachment 1 of 1');

    expect(screen.getByText('Not on this phone yet')).toBeVisible();
  });
});
