import { act, screen } from '@testing-library/react-native';

import { t } from '@/infrastructure/localization/translate';
import { updateHomeState } from '@/ledger/homeState';
import { listEntities } from '@/ledger/readRecords';
import type { FileContent } from '@dev/standIns/createMemoryShareInbox';
import { createTestDevice, type TestDevice } from '@test/createTestDevice';
import { addHome } from '@test/factories';
import { createFakePdf, createTextFile } from '@test/fakes/fakeFiles';
import { RECEIPT, RECEIPT_BOTTOM, RECEIPT_TOP } from '@test/receipts/paintReceipt';
import {
  enterText,
  flushUpdates,
  openTab,
  pressButton,
  pressDialogButton,
  renderApp,
  selectOption,
} from '@test/renderApp';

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

async function shareFiles(...contents: FileContent[]) {
  await act(() => device.services.shareInbox.receiveFiles(contents));
}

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

  test('adds a file that is shared again to the open list', async () => {
    await renderApp(device);
    await shareFiles(INVOICE);

    await shareFiles(createFakePdf([RECEIPT_TOP]));

    expect(screen.getByText('2 files received')).toBeVisible();
  });

  test('stays in the list for another try when the disk is full', async () => {
    device.services.files.writeAttachment = () => Promise.reject(new Error('No space left'));
    await renderApp(device);
    await shareFiles(INVOICE);

    await pressButton('Save as a receipt');
    await pressDialogButton('OK');

    expect(screen.getByText('faktura.pdf')).toBeVisible();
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
