import { screen } from '@testing-library/react-native';

import { addAttachment, addCompany, addEntry, ANNA, ERIK } from '@test/factories';
import { pressButton } from '@test/renderApp';
import { createSaleDevice, openSale } from '@test/sale/openSale';
import {
  extractPageTexts,
  listImagePageNumbers,
  printWithChromium,
  rasterizePdf,
} from '@test/sale/pdfTools';
import { createInvoicePdf } from '@test/sale/sampleFiles';

const PRINT_TIMEOUT_MS = 45_000;

async function createDeviceWithReceipts() {
  const owners = [
    { ...ANNA, sharePct: 60 },
    { ...ERIK, sharePct: 40 },
  ];
  const device = await createSaleDevice({
    home: { owners, propertyDesignation: 'Nacka Björken 12' },
    saleScenario: { sellingCosts: 50_000_00 },
    entries: [{ description: 'Gräsklippare', amount: 3_000_00, deductionClass: 'none' }],
  });
  const { ledger, services, homeId } = device;
  const companyId = addCompany(ledger, homeId, 'Ekdala Bygg AB');
  const deckId = addEntry(ledger, homeId, {
    companyId,
    description: 'Altan',
    date: '2020-06-01',
    amount: 50_000_00,
    rotAmount: 10_000_00,
    replacementCost: 0,
  });
  const roofId = addEntry(ledger, homeId, {
    companyId,
    description: 'Takomläggning',
    amount: 100_000_00,
    deductionClass: 'repair',
    conditionAtPurchase: 1,
    conditionAtSale: 4,
  });
  const photo = rasterizePdf(await createInvoicePdf(['Kvitto']));
  const invoice = await createInvoicePdf(['Faktura 17', 'Specifikation']);
  await addAttachment(ledger, services, homeId, photo, { entryId: deckId });
  await addAttachment(ledger, services, homeId, invoice, { entryId: roofId, kind: 'pdf' });
  services.printPdf = printWithChromium;
  return device;
}

describe('the sale PDF', () => {
  let pdf: Uint8Array;
  let pages: string[];

  beforeAll(async () => {
    const device = await createDeviceWithReceipts();
    await openSale(device);
    await pressButton('Create PDF');
    await pressButton('Create PDF');
    await screen.findByTestId('pdfViewer', {}, { timeout: PRINT_TIMEOUT_MS });
    await pressButton('Share or save');
    pdf = device.services.sharedFiles[0]!.bytes;
    pages = extractPageTexts(pdf);
  });

  it('opens with the property and the points of K5', () => {
    expect(pages[0]).toContain('Fastighetsbeteckning Nacka Björken 12');
    expect(pages[0]).toContain(
      '1 Försäljningspris 3 000 000 2 Försäljningsutgifter −50 000 ' +
        '3 Inköpspris med utgifter vid köpet −2 000 000 4 Grundförbättringar −40 000 ' +
        '5 Förbättrande reparationer och underhåll −60 000 Vinst 850 000',
    );
  });

  it("has the form's two tables, whose rows refer to the appendices", () => {
    expect(pages[1]).toMatch(
      /Altan 2020 1 40 000 2020-06-01 · Ekdala Bygg AB.*Summa till punkt 4 40 000/,
    );
    expect(pages[1]).toMatch(/Takomläggning 2026 2 100 000 60 000.*Summa till punkt 5 60 000/);
  });

  it('has a section for each owner', () => {
    expect(pages[2]).toMatch(/^Anna.*60 % Personnummer.*−24 000.*−36 000.*510 000.*112 200/);
    expect(pages[3]).toMatch(/^Erik.*40 % Personnummer.*−16 000.*−24 000.*340 000.*74 800/);
  });

  it('lists the entry that is left out, with the reason', () => {
    expect(pages[4]).toContain('Gräsklippare 2026-05-04 Inte avdragsgill 3 000');
  });

  it('ends with the receipts as numbered pages', () => {
    expect(listImagePageNumbers(pdf)).toEqual([6]);
    expect(pages.slice(5)).toEqual([
      'Bilaga 1 · Altan 2020-06-01 · 50 000 kr · Ekdala Bygg AB Bilaga 1 · Sida 6 av 8',
      'Faktura 17 Bilaga 2 · Sida 7 av 8',
      'Specifikation Bilaga 2 · Sida 8 av 8',
    ]);
  });
});
