import { fireEvent, screen, within } from '@testing-library/react-native';

import { findEntity, listEntities } from '@/ledger/readRecords';
import { createTestDevice, type TestDevice } from '@test/createTestDevice';
import { addCompany, addEntry, addHome, addRoom, ANNA, ERIK } from '@test/factories';
import { enterText, flushUpdates, pickDate, pressButton, selectOption } from '@test/renderApp';
import { renderEntryForm } from '@test/renderEntryForm';

const AMOUNT = 'Amount incl. VAT, before ROT';

let device: TestDevice;
let homeId: string;

const listEntries = () => listEntities(device.ledger.database, homeId, 'entry');
const findEntry = (id: string) => findEntity(device.ledger.database, homeId, 'entry', id);

async function toggleSwitch(label: string) {
  fireEvent(screen.getByLabelText(label), 'valueChange', true);
  await flushUpdates();
}

beforeEach(async () => {
  device = await createTestDevice();
  homeId = addHome(device.ledger, { owners: [ANNA, ERIK] });
});

describe('an imported entry', () => {
  const YEAR_ONLY = { date: '2014-01-01', datePrecision: 'year' } as const;

  test('keeps its year-only date and its missing payer through other edits', async () => {
    const entryId = addEntry(device.ledger, homeId, { ...YEAR_ONLY, payments: [] });
    await renderEntryForm(device, { entryId });
    await enterText('Description', 'Altan');

    await pressButton('Save');

    expect(findEntry(entryId)).toMatchObject({ ...YEAR_ONLY, payments: [], description: 'Altan' });
  });

  test('gets day precision when a date is picked', async () => {
    const entryId = addEntry(device.ledger, homeId, YEAR_ONLY);
    await renderEntryForm(device, { entryId });
    await pickDate(/^Receipt date: 2014$/, '2014-06-02');

    await pressButton('Save');

    expect(findEntry(entryId)).toMatchObject({ date: '2014-06-02', datePrecision: 'day' });
  });

  test('shows the cells that could not be parsed', async () => {
    const entryId = addEntry(device.ledger, homeId, { importedText: 'Datum: i våras' });

    await renderEntryForm(device, { entryId });

    expect(screen.getByText('Datum: i våras')).toBeVisible();
  });
});

describe('amounts', () => {
  test.each([
    ['3000', /You paid 9\s500\skr/],
    ['13000', /The parts exceed the amount/],
  ])('ROT of %s on 12 500 kr shows %s', async (rotText, expectedText) => {
    await renderEntryForm(device);
    await enterText(AMOUNT, '12500');

    await enterText('ROT', rotText);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('an amount is grouped in thousands when the user leaves it', async () => {
    await renderEntryForm(device);
    await enterText(AMOUNT, '125000.5');

    fireEvent(screen.getByLabelText(AMOUNT), 'blur');
    await flushUpdates();

    expect(screen.getByLabelText(AMOUNT)).toHaveDisplayValue('125 000,50');
  });

  test('a refund asks for its purchase, is negative and joins the purchase’s room', async () => {
    const roomId = addRoom(device.ledger, homeId, 'Kök');
    const purchaseId = addEntry(device.ledger, homeId, { description: 'Lister', roomId });
    await renderEntryForm(device);
    await enterText(AMOUNT, '438');
    await toggleSwitch('This is a refund');
    await selectOption(/Lister/);

    await pressButton('Save');

    expect(listEntries()).toContainEqual(
      expect.objectContaining({ amount: -43_800, refundOfEntryId: purchaseId, roomId }),
    );
  });
});

test('the tax fields under More details are saved', async () => {
  const entryId = addEntry(device.ledger, homeId, { deductionClass: 'repair' });
  await renderEntryForm(device, { entryId });
  await pressButton(/More details/);
  await enterText('Other reductions and grants', '500');
  await enterText('Not for the home', '200');
  fireEvent.press(within(screen.getByLabelText(/^Condition when you bought/)).getByText('1'));
  fireEvent.press(within(screen.getByLabelText(/^Condition when you sell/)).getByText('4'));
  await toggleSwitch('Since redone or removed');

  await pressButton('Save');

  expect(findEntry(entryId)).toMatchObject({
    otherReductionAmount: 50_000,
    excludedAmount: 20_000,
    conditionAtPurchase: 1,
    conditionAtSale: 4,
    isSuperseded: true,
  });
});

describe('the classification helper', () => {
  test.each([
    [['Yes', 'No'], { deductionClass: 'improvement', replacementCost: 0 }],
    [['Yes', 'Yes', 'Done'], { deductionClass: 'improvement', replacementCost: null }],
    [['Yes', 'Yes', 'It is the same kind, only newer'], { deductionClass: 'repair' }],
    [['No', 'Yes'], { deductionClass: 'repair' }],
    [['No', 'No'], { deductionClass: 'none' }],
  ])('answers %j give %j', async (answers, expectedFields) => {
    await renderEntryForm(device);
    await pressButton('Deduction: Help me choose');
    for (const answer of answers) await pressButton(answer);

    await pressButton('Save');

    expect(listEntries()).toMatchObject([expectedFields]);
  });

  test('saves the cost of a like-for-like replacement', async () => {
    await renderEntryForm(device);
    for (const name of [/^Deduction/, 'Yes', 'Yes']) await pressButton(name);
    await enterText('Cost of a like-for-like replacement', '4 000');
    await pressButton('Done');

    await pressButton('Save');

    expect(listEntries()).toMatchObject([{ replacementCost: 400_000 }]);
  });
});

describe('payers', () => {
  const listPaidAmounts = () =>
    listEntries()[0]!.payments.map(({ ownerId, amount }) => [ownerId, amount]);

  beforeEach(async () => {
    await renderEntryForm(device);
    await enterText(AMOUNT, '10000');
  });

  test('this phone’s owner pays by default', async () => {
    await pressButton('Save');

    expect(listPaidAmounts()).toEqual([['anna', 1_000_000]]);
  });

  test('one tap splits equally', async () => {
    await pressButton('Equally');

    await pressButton('Save');

    expect(listPaidAmounts()).toEqual([
      ['anna', 500_000],
      ['erik', 500_000],
    ]);
  });

  test('the remainder is shown and can be put on the other owner', async () => {
    await pressButton('Type amounts');
    await enterText('Paid by Anna', '7000');
    expect(screen.getByText(/3\s000\skr left to assign/)).toBeVisible();

    await pressButton('Put the rest on Erik');

    expect(screen.getByLabelText('Paid by Erik')).toHaveDisplayValue(/3\s000/);
  });

  test('payments that add up to the amount after ROT get the ROT in proportion', async () => {
    await enterText('ROT', '2000');
    await pressButton('Type amounts');
    await enterText('Paid by Anna', '6000');
    await enterText('Paid by Erik', '2000');
    await pressButton('Add the ROT in the same proportion');

    await pressButton('Save');

    expect(listPaidAmounts()).toEqual([
      ['anna', 750_000],
      ['erik', 250_000],
    ]);
  });

  test('an unparseable payment stops the save', async () => {
    await pressButton('Type amounts');
    await enterText('Paid by Anna', '7.000');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter an amount/);
    expect(listEntries()).toEqual([]);
  });
});

describe('suggestions', () => {
  test('a building part is not linked without a tap', async () => {
    await renderEntryForm(device);
    await enterText('Description', 'Takomläggning');
    expect(screen.getByRole('button', { name: 'Link to Roof?' })).toBeVisible();

    await pressButton('Save');

    expect(listEntries()).toMatchObject([{ partId: null }]);
  });

  test('a service visit is linked as maintenance only', async () => {
    await renderEntryForm(device);
    await enterText('Description', 'Service av värmepump');
    await pressButton('Link to Heating as maintenance?');

    await pressButton('Save');

    expect(listEntries()).toMatchObject([{ partId: 'heating', isMaintenanceOnly: true }]);
  });

  test('a completed company name offers the room and class last used with it', async () => {
    const companyId = addCompany(device.ledger, homeId, 'Flügger');
    const roomId = addRoom(device.ledger, homeId, 'Hall');
    addEntry(device.ledger, homeId, { companyId, roomId, deductionClass: 'repair' });
    await renderEntryForm(device);
    await enterText('Company', 'flu');
    await pressButton('Flügger');
    await pressButton('As last time: Hall · Repair');

    await pressButton('Save');

    const expectedFields = { companyId, roomId, deductionClass: 'repair' };
    expect(listEntries()).toMatchObject([expectedFields, expectedFields]);
  });
});
