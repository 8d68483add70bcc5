import { fireEvent, screen, within } from '@testing-library/react-native';

import { findEntity } from '@/ledger/readRecords';
import { addAttachment, addEntry, addProject, addRoom } from '@test/factories';
import { printPlainPdf } from '@test/fakes/printPlainPdf';
import {
  enterText,
  flushUpdates,
  pressButton,
  pressDialogButton,
  selectOption,
} from '@test/renderApp';
import { createSaleDevice, openSale, type SaleDevice } from '@test/sale/openSale';

const REPAIR = { deductionClass: 'repair' } as const;
const ASSESSED = { ...REPAIR, conditionAtPurchase: 1, conditionAtSale: 4 };

function findEntry({ ledger, homeId }: SaleDevice, id: string) {
  return findEntity(ledger.database, homeId, 'entry', id);
}

function selectCondition(label: string, value: string) {
  fireEvent.press(within(screen.getByLabelText(label)).getByRole('radio', { name: value }));
}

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

  async function createTwoVolumes() {
    const device = await createSaleDevice({ entries: [{ ...ASSESSED, id: 'roof' }] });
    const { ledger, services, homeId } = device;
    for (const byte of [1, 2]) {
      const fields = { entryId: 'roof', byteCount: 10_000_000 };
      await addAttachment(ledger, services, homeId, Uint8Array.of(byte), fields);
    }
    await startPdf(device);
    await screen.findByTestId('pdfViewer', {}, { timeout: 20_000 });
    return services;
  }

  it('shares the volume that is shown', async () => {
    const services = await createTwoVolumes();
    await pressButton('Part 2');

    await pressButton('Share part 2 of 2');

    expect(services.sharedFiles).toMatchObject([{ uri: expect.stringContaining('del 2 av 2') }]);
  });

  it('saves all volumes in one directory', async () => {
    const services = await createTwoVolumes();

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
