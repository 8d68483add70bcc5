import { act, screen, waitFor } from '@testing-library/react-native';

import * as TextModule from '@/components/Text';
import { listDuplicateIds } from '@/features/duplicates/data/listDuplicateIds';
import { listEntities } from '@/ledger/readRecords';
import { ENTRY_DEFAULTS } from '@/ledger/recordDefaults';
import type { RecordType } from '@/ledger/records';
import { createTestDevice, type TestDevice } from '@test/createTestDevice';
import { addAttachment, addEntry, addHome } from '@test/factories';
import { createFakePhoto } from '@test/fakes/fakeFiles';
import { ROOF_INVOICE } from '@test/receipts/roofInvoice';
import { enterText, pressButton, pressDialogButton } from '@test/renderApp';
import { renderEntryForm } from '@test/renderEntryForm';

const AMOUNT = 'Amount incl. VAT, before ROT';
const INVOICE_VALUES = { amount: 1_250_000, rotAmount: 300_000, date: '2026-11-18' };
const AMBIGUOUS_DATE_RECEIPT = 'BAUHAUS\nTotalt 438,00\nKort 438,00\n24 05 26 12:10';

let device: TestDevice;
let homeId: string;

const listSaved = <Type extends RecordType>(type: Type) =>
  listEntities(device.ledger.database, homeId, type);
const waitForReading = () => screen.findByText('Read from the receipt');

async function addCapturedEntry(text = ROOF_INVOICE) {
  const entryId = addEntry(device.ledger, homeId, ENTRY_DEFAULTS);
  const { bytes } = createFakePhoto(text);
  await addAttachment(device.ledger, device.services, homeId, bytes, { entryId });
  return entryId;
}

async function openCapturedEntry(text?: string, nextEntryIds?: string[]) {
  const entryId = await addCapturedEntry(text);
  await renderEntryForm(device, { entryId, isCaptured: true, nextEntryIds });
  await waitForReading();
}

async function addInvoiceToForm() {
  device.services.queuePickedFiles(createFakePhoto(ROOF_INVOICE));
  await pressButton('Add a receipt');
  await pressButton(/Choose from Photos/);
  await waitForReading();
}

beforeEach(async () => {
  device = await createTestDevice();
  homeId = addHome(device.ledger);
});

describe('prefill', () => {
  test('saves the values, the text and the seller’s details', async () => {
    await openCapturedEntry();

    await pressButton('Save');

    expect(listSaved('entry')).toMatchObject([
      { ...INVOICE_VALUES, recognizedText: expect.stringContaining('Takomläggning garage') },
    ]);
    expect(listSaved('company')).toMatchObject([
      { name: 'Söders Tak AB', orgNumber: '556677-8899', phone: expect.stringMatching(/^08/) },
    ]);
  });

  test('stores only the text of a reading that ends after Save', async () => {
    const entryId = await addCapturedEntry();
    const { textRecognizer } = device.services;
    const { recognizeImage } = textRecognizer;
    let finishRecognition = () => {};
    const recognitionDelay = new Promise<void>((resolve) => (finishRecognition = resolve));
    textRecognizer.recognizeImage = (...args) =>
      recognitionDelay.then(() => recognizeImage(...args));
    await renderEntryForm(device, { entryId, isCaptured: true });
    await enterText(AMOUNT, '900');
    await pressButton('Save');

    await act(async () => finishRecognition());

    await waitFor(() =>
      expect(listSaved('entry')).toMatchObject([
        { amount: 90_000, date: null, recognizedText: expect.stringContaining('Takomläggning') },
      ]),
    );
  });

  test('reads a receipt that was kept for later', async () => {
    await renderEntryForm(device, { entryId: await addCapturedEntry() });

    await waitForReading();

    expect(screen.getByLabelText(AMOUNT)).toHaveDisplayValue(/12\s500/);
  });

  test('leaves what the user typed', async () => {
    await renderEntryForm(device);
    await enterText('Company', 'Takfirman');

    await addInvoiceToForm();

    expect(screen.getByLabelText('Company')).toHaveDisplayValue('Takfirman');
    expect(screen.getByLabelText(AMOUNT)).toHaveDisplayValue(/12\s500/);
  });

  test('replaces saved values only on request', async () => {
    await renderEntryForm(device, {
      entryId: addEntry(device.ledger, homeId, { amount: 950_000 }),
    });
    await addInvoiceToForm();
    expect(screen.getByLabelText(AMOUNT)).toHaveDisplayValue(/9\s500/);

    await pressButton('Use the receipt’s values');
    await pressButton('Save');

    expect(listSaved('entry')).toMatchObject([INVOICE_VALUES]);
  });

  test('names an uncertain value above Save', async () => {
    await openCapturedEntry(AMBIGUOUS_DATE_RECEIPT);

    expect(screen.getByText(/^Check: date/)).toBeVisible();
  });

  test('marks an uncertain value and offers the other candidate', async () => {
    await openCapturedEntry(AMBIGUOUS_DATE_RECEIPT);
    expect(screen.getByText('Check against the receipt')).toBeVisible();

    await pressButton(/^Change to/);

    expect(screen.queryByText('Check against the receipt')).toBeNull();
    expect(screen.getByRole('button', { name: 'Receipt date: 26 May 2024' })).toBeVisible();
  });
});

test('a keystroke beside a receipt that was read re-renders only its field', async () => {
  await openCapturedEntry();
  await enterText('Description', 'G');
  const renderText = jest.spyOn(TextModule, 'Text');

  await enterText('Description', 'Ga');

  const renderedTexts = renderText.mock.calls.map(([props]) => props.children);
  renderText.mockRestore();
  expect(renderedTexts).toEqual(['Description']);
});

describe('a receipt that matches a saved entry', () => {
  let savedId: string;

  beforeEach(async () => {
    savedId = addEntry(device.ledger, homeId, { amount: 950_000, date: '2026-12-15' });
    await openCapturedEntry();
  });

  test('can be attached there, and the entry takes over its values', async () => {
    await pressButton('Attach the receipt there');

    expect(listSaved('entry')).toMatchObject([
      { id: savedId, ...INVOICE_VALUES, payments: [{ amount: 1_250_000 }] },
    ]);
    expect(listSaved('attachment')).toMatchObject([{ entryId: savedId }]);
  });

  test('can be saved as another cost, which is then not flagged', async () => {
    await pressButton('No, it is another cost');
    await pressButton('Save');

    expect(listSaved('entry')).toHaveLength(2);
    expect(listDuplicateIds(device.ledger.database, homeId)).toEqual([]);
  });
});

describe('closing', () => {
  test.each([
    ['Keep for later', [{ amount: null }]],
    ['Discard the receipt', []],
  ])('with "%s" leaves the entries %j', async (answer, expectedEntries) => {
    await openCapturedEntry();

    await pressButton('Close');
    await pressDialogButton(answer);

    expect(screen.queryByLabelText(AMOUNT)).toBeNull();
    expect(listSaved('entry')).toMatchObject(expectedEntries);
  });

  test('a new entry asks about the receipt that was added to it', async () => {
    await renderEntryForm(device);
    await addInvoiceToForm();

    await pressButton('Close');

    expect(screen.getByText('Keep the receipt for later?')).toBeVisible();
  });
});

describe('several captured receipts', () => {
  beforeEach(async () => {
    const nextId = await addCapturedEntry('BAUHAUS\n2026-05-23\nTotalt 438,00\nKort 438,00');
    await openCapturedEntry(ROOF_INVOICE, [nextId]);
  });

  test('open one after the other', async () => {
    await pressButton('Save and go to next');
    await waitForReading();
    await pressButton('Save');

    expect(
      listSaved('entry')
        .map(({ amount }) => amount)
        .sort(),
    ).toEqual([1_250_000, 43_800]);
  });

  test('are numbered in the title', async () => {
    await pressButton('Save and go to next');
    await waitForReading();

    // The native header draws the title, so it is a prop and not a text element.
    expect(screen.UNSAFE_queryAllByProps({ title: 'Receipt 2 of 2' })).not.toEqual([]);
  });

  test('can all be kept for later at once', async () => {
    await pressButton('Close');
    await pressDialogButton('Keep all 2 for later');

    expect(screen.queryByLabelText(AMOUNT)).toBeNull();
    expect(listSaved('entry')).toHaveLength(2);
  });
});
