import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { updateHomeState } from '@/ledger/homeState';
import { findEntity } from '@/ledger/readRecords';
import { NO_TAX_OVERRIDES } from '@/ledger/recordDefaults';
import { addAttachment, addEntry, addProject, addRoom, ANNA, ERIK } from '@test/factories';
import { printPlainPdf } from '@test/fakes/printPlainPdf';
import {
  enterText,
  flushUpdates,
  pressButton,
  pressDialogButton,
  selectOption,
} from '@test/renderApp';
import { createSaleDevice, openSale, type SaleDevice } from '@test/sale/openSale';

import { getSaleScenario, updateSaleScenario } from '../data/saleScenario';

const REPAIR = { deductionClass: 'repair' } as const;
const ASSESSED = { ...REPAIR, conditionAtPurchase: 1, conditionAtSale: 4 };

function findEntry({ ledger, homeId }: SaleDevice, id: string) {
  return findEntity(ledger.database, homeId, 'entry', id);
}

function selectCondition(label: string, value: string) {
  fireEvent.press(within(screen.getByLabelText(label)).getByRole('radio', { name: value }));
}

describe('Sale', () => {
  it('preselects no year', async () => {
    await openSale(await createSaleDevice({ saleScenario: { year: null } }));

    expect(screen.getByText('Choose a year')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^20/, selected: true })).toBeNull();
  });

  it('reads as a bound while a repair is unassessed', async () => {
    await openSale(await createSaleDevice({ entries: [REPAIR] }));

    expect(screen.getByText('Your receipts lower the tax by up to')).toBeVisible();
    expect(screen.getByText('217 800–220 000 kr')).toBeVisible();
  });

  it('stops asking about lagfart once it is answered', async () => {
    await openSale(await createSaleDevice());

    await pressButton('No costs');

    expect(screen.queryByText(/lagfart/)).toBeNull();
  });

  it('lets a read-only home try a year without saving it', async () => {
    const device = await createSaleDevice({ entries: [{ ...ASSESSED, date: '2022-05-01' }] });
    updateHomeState(device.ledger, device.homeId, { isReadOnly: true });
    await openSale(device);

    await pressButton('2028');

    expect(screen.getByLabelText('2022: No deduction')).toBeVisible();
    expect(getSaleScenario(device.ledger.database, device.homeId).year).toBe(2027);
  });

  it("shows each owner's tax, with their own deferral", async () => {
    const owners = [{ ...ANNA, deferredGain: 100_000_00 }, ERIK];
    await openSale(await createSaleDevice({ home: { owners } }));

    await pressButton(/^Gain and tax/);

    expect(screen.getByText('132 000 kr')).toBeVisible();
    expect(screen.getByText('110 000 kr')).toBeVisible();
  });

  it('leads from a later year to the repairs that drop out', async () => {
    const entries = [{ ...ASSESSED, date: '2022-05-01', description: 'Tätskikt' }];
    await openSale(await createSaleDevice({ entries }));
    await pressButton(/^Compare sale years/);
    expect(screen.getByText('Deductions fall by 6 000 kr Tax rises by 1 320 kr')).toBeVisible();

    await pressButton(/1 entry drops out/);

    expect(screen.getByText('Tätskikt')).toBeVisible();
  });
});

describe('the prices and costs', () => {
  it("update the estimate, with a flat's own fields", async () => {
    await openSale(await createSaleDevice({ home: { type: 'flat' } }));
    await pressButton(/^Sale price/);

    await enterText('Sale price', '2 500 000');
    await enterText('Capital contribution', '25000');
    await pressButton('Save');

    expect(screen.getByText('475 000 kr')).toBeVisible();
  });

  it('are not saved while an amount is invalid', async () => {
    await openSale(await createSaleDevice());
    await pressButton(/^Sale price/);

    await enterText('Sale price', '2.500.000');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter an amount/);
  });

  it('keep a value that was synced while the form was open', async () => {
    const device = await createSaleDevice();
    await openSale(device);
    await pressButton(/^Sale price/);
    act(() => updateSaleScenario(device.ledger, device.homeId, { sellingCosts: 90_000_00 }));

    await enterText('Sale price', '2500000');
    await pressButton('Save');

    expect(getSaleScenario(device.ledger.database, device.homeId)).toMatchObject({
      price: 2_500_000_00,
      sellingCosts: 90_000_00,
    });
  });
});

describe('the tax rules', () => {
  it('change the estimate', async () => {
    await openSale(await createSaleDevice());
    await pressButton(/^Tax rules/);

    await enterText('Tax rate', '15');
    await pressButton('Save');

    expect(screen.getByText('110 000 kr')).toBeVisible();
  });

  it('can be reset', async () => {
    const taxOverrides = { ...NO_TAX_OVERRIDES, taxRatePct: 15 };
    const device = await createSaleDevice({ saleScenario: { taxOverrides } });
    await openSale(device);
    await pressButton(/^Tax rules/);

    await pressButton('Reset to the defaults');
    await pressButton('Save');

    expect(getSaleScenario(device.ledger.database, device.homeId).taxOverrides).toEqual(
      NO_TAX_OVERRIDES,
    );
  });
});

describe('the review', () => {
  async function openReview(device: SaleDevice) {
    await openSale(device);
    await pressButton('Create PDF');
  }

  it('applies one pair of conditions to a whole project and to nothing else', async () => {
    const device = await createSaleDevice({ entries: [{ ...REPAIR, id: 'other' }] });
    const projectId = addProject(device.ledger, device.homeId);
    for (const id of ['a', 'b'])
      addEntry(device.ledger, device.homeId, { ...REPAIR, id, projectId });
    await openReview(device);

    await pressButton('Apply to all: Nytt kök');
    selectCondition('Condition when you bought', '1');
    selectCondition('Condition at the sale', '4');
    await pressButton('Save');

    const conditions = ['a', 'b', 'other'].map((id) => findEntry(device, id)?.conditionAtSale);
    expect(conditions).toEqual([4, 4, null]);
  });

  it('asks for the condition after a replacement cost is given', async () => {
    await openReview(await createSaleDevice({ entries: [{ description: 'Parkett' }] }));

    await pressButton(/Parkett/);
    await pressButton(/higher standard/);
    await enterText('A like-for-like replacement would have cost', '4000');
    await pressButton('Save');

    expect(screen.getByText('How did the condition change?')).toBeVisible();
  });

  it('asks before it discards a typed replacement cost', async () => {
    await openReview(await createSaleDevice({ entries: [{ description: 'Parkett' }] }));
    await pressButton(/Parkett/);
    await pressButton(/higher standard/);
    await enterText('A like-for-like replacement would have cost', '4000');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  it('asks before one answer replaces several earlier ones', async () => {
    await openSale(
      await createSaleDevice({ entries: [{ replacementCost: 0 }, { replacementCost: 0 }] }),
    );
    await pressButton(/^Review/);
    await selectOption(/^Answered/);

    await pressButton(/^Apply to all/);
    await pressButton(/same standard/);

    expect(screen.getByText('Replace 2 earlier answers?')).toBeVisible();
  });

  it('links a refund to its purchase', async () => {
    const device = await createSaleDevice({
      entries: [
        { id: 'purchase', description: 'Kakel', replacementCost: 0 },
        { id: 'refund', description: 'Retur', amount: -500_00 },
      ],
    });
    await openReview(device);

    await pressButton(/Retur/);
    await selectOption(/Kakel/);

    expect(findEntry(device, 'refund')?.refundOfEntryId).toBe('purchase');
    expect(screen.getByText('All answered')).toBeVisible();
  });

  it('marks an earlier repair of the same room as redone', async () => {
    const device = await createSaleDevice();
    const repair = { ...ASSESSED, roomId: addRoom(device.ledger, device.homeId, 'Hall') };
    addEntry(device.ledger, device.homeId, { ...repair, id: 'earlier', date: '2023-01-01' });
    addEntry(device.ledger, device.homeId, repair);
    await openReview(device);

    fireEvent.press(screen.getByRole('checkbox', { name: /Repaired again in 2026/ }));
    await flushUpdates();

    expect(findEntry(device, 'earlier')?.isSuperseded).toBe(true);
  });
});

describe('creating the PDF', () => {
  async function startPdf(device: SaleDevice) {
    await openSale(device);
    await pressButton('Create PDF');
    await pressButton('Create PDF');
  }

  it('first leads to the entries without a receipt', async () => {
    await openSale(await createSaleDevice({ entries: [{ ...ASSESSED, description: 'Tak' }] }));

    await pressButton('Create PDF');
    await pressButton(/^Without a receipt/);

    expect(screen.getByText('Tak')).toBeVisible();
  });

  it('saves all volumes in one directory', async () => {
    const device = await createSaleDevice({ entries: [{ ...ASSESSED, id: 'roof' }] });
    const { ledger, services, homeId } = device;
    for (const byte of [1, 2]) {
      const fields = { entryId: 'roof', byteCount: 10_000_000 };
      await addAttachment(ledger, services, homeId, Uint8Array.of(byte), fields);
    }
    await startPdf(device);
    await screen.findByTestId('pdfViewer', {}, { timeout: 20_000 });

    await pressButton('Save all in a folder');

    expect(services.savedDirectories).toMatchObject([{ contents: { length: 2 } }]);
  });

  it('can be cancelled', async () => {
    const device = await createSaleDevice();
    let finishPrinting = () => {};
    const printing = new Promise<void>((resolve) => (finishPrinting = resolve));
    device.services.printPdf = (html) => printing.then(() => printPlainPdf(html));
    await startPdf(device);

    await pressButton('Cancel');
    finishPrinting();

    expect(
      await screen.findByRole('button', { name: 'Create PDF' }, { timeout: 20_000 }),
    ).toBeEnabled();
    expect(screen.queryByTestId('pdfViewer')).toBeNull();
  });

  it('reports a failure and can be tried again', async () => {
    const device = await createSaleDevice();
    device.services.printPdf = () => Promise.reject(new Error('No space left on device'));

    await startPdf(device);

    expect(await screen.findByText(/out of storage/, {}, { timeout: 20_000 })).toBeVisible();
    await pressDialogButton('OK');
    expect(screen.getByRole('button', { name: 'Create PDF' })).toBeEnabled();
  });
});
