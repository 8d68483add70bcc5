import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { t } from '@/infrastructure/localization/translate';
import { getLocalPath } from '@/ledger/attachmentFiles';
import { updateHomeState } from '@/ledger/homeState';
import { listEntities } from '@/ledger/readRecords';
import type { FileContent } from '@dev/standIns/createMemoryShareInbox';
import { createTestDevice, type TestDevice } from '@test/createTestDevice';
import { addHome } from '@test/factories';
import { createFakePdf, createFakePhoto, createTextFile } from '@test/fakes/fakeFiles';
import {
  enterText,
  flushUpdates,
  openTab,
  pressButton,
  pressDialogButton,
  renderApp,
  selectOption,
} from '@test/renderApp';

const RECEIPT_TOP = 'Ekens Färghandel AB\nKvitto 2026-12-18 14:32\nVäggfärg 10 l    1 495,00';
const RECEIPT_BOTTOM = 'Snickerifärg 3 l    689,00\nTOTALT    2 184,00\nKort    2 184,00';
const RECEIPT = `${RECEIPT_TOP}\n${RECEIPT_BOTTOM}`;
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

async function shareFiles(...contents: FileContent[]) {
  await act(() => device.services.shareInbox.receiveFiles(contents));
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

describe('a share from another app', () => {
  test('reaches the prefilled form after a cold start with the extension’s link', async () => {
    const link = 'stomme://dataUrl=stommeShareKey?nonce=1#file';
    device.services.openLink(link);
    await device.services.shareInbox.receiveFiles([INVOICE]);
    await renderApp(device);

    await pressButton('Save as a receipt');

    expect(await screen.findByDisplayValue('2 184')).toBeVisible();
  });

  test('does not change the screen through its link', async () => {
    await renderApp(device);
    await openTab('Plans');

    act(() => device.services.openLink('stomme://dataUrl=stommeShareKey?nonce=1#file'));
    await flushUpdates();

    expect(screen.getByRole('tab', { name: 'Plans' })).toBeSelected();
  });

  test.each([
    ['Save as 2 receipts', 2],
    [/Save as one receipt/, 1],
  ])('keeps both files of one name with "%s"', async (buttonName, entryCount) => {
    await renderApp(device);
    await shareFiles(createFakePdf([RECEIPT_TOP]), createFakePdf([RECEIPT_BOTTOM]));

    await pressButton(buttonName);

    expect([listEntries().length, listAttachments().length]).toEqual([entryCount, 2]);
  });

  test('goes to the home that the user chooses', async () => {
    const cottageId = addHome(device.ledger, { name: 'Torpet', createdAt: Date.UTC(2028, 0) });
    await renderApp(device);
    await shareFiles(INVOICE);

    await pressButton('Change');
    await selectOption('Torpet');
    await pressButton('Save as a receipt');

    expect(await screen.findByDisplayValue('2 184')).toBeVisible();
    expect(listEntries(cottageId)).toHaveLength(1);
  });

  test('never goes to a read-only home', async () => {
    const cottageId = addHome(device.ledger, { name: 'Torpet', createdAt: Date.UTC(2028, 0) });
    updateHomeState(device.ledger, homeId, { isReadOnly: true });
    await renderApp(device);
    await shareFiles(INVOICE);

    await pressButton('Save as a receipt');

    expect(listEntries(cottageId)).toHaveLength(1);
  });

  test('waits while the user keeps an unsaved form open', async () => {
    await openCamera();
    await pressButton('Enter manually');
    await enterText('Description', 'Nytt tak');
    await shareFiles(INVOICE);

    await pressDialogButton('Keep editing');
    await pressButton('Save');

    expect(await screen.findByText('faktura.pdf')).toBeVisible();
    expect(listEntries()).toMatchObject([{ description: 'Nytt tak' }]);
  });

  test('hands a spreadsheet to Import', async () => {
    await renderApp(device);
    await shareFiles(createTextFile('kvitton.csv', 'Datum;Belopp;Företag\n2024-03-05;1250;Jula'));

    await pressButton('Import the spreadsheet');

    expect(await screen.findAllByText(/Jula/)).not.toHaveLength(0);
  });

  test('is discarded when the user closes it and confirms', async () => {
    await renderApp(device);
    await shareFiles(INVOICE);

    await pressButton('Close');
    await pressDialogButton('Do not save');

    expect(device.services.shareInbox.listFiles()).toEqual([]);
    expect(screen.getByRole('tab', { name: 'Overview' })).toBeVisible();
  });
});
