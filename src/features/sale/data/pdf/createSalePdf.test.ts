import type { Attachment, Entry, Home } from '@/ledger/records';
import { BACKGROUND_TASK, TaskCancelledError } from '@/lib/task';
import { createStorageServices, createTestLedger } from '@test/createTestLedger';
import { addAttachment, addEntry, addHome, ANNA, buildHome, ERIK } from '@test/factories';
import { printPlainPdf } from '@test/fakes/printPlainPdf';
import { extractPageTexts, printWithChromium } from '@test/sale/pdfTools';
import { SALE_SCENARIO } from '@test/sale/saleFactories';
import { createInvoicePdf, createJpegBytes } from '@test/sale/sampleFiles';

import { MAX_VOLUME_BYTES } from '../../domain/pdf/appendices';
import { updateSaleScenario } from '../saleScenario';
import { createSalePdf, type SalePdfServices } from './createSalePdf';

async function createFixture(homeOverrides: Partial<Home> = {}) {
  const ledger = await createTestLedger();
  const storage = createStorageServices();
  const { files } = storage;
  const home = buildHome(homeOverrides);
  addHome(ledger, home);
  updateSaleScenario(ledger, home.id, SALE_SCENARIO);
  return {
    files,
    addEntry: (entry: Partial<Entry>) => addEntry(ledger, home.id, entry),
    addReceipt(bytes: Uint8Array, attachment: Partial<Attachment> = {}, entry?: Partial<Entry>) {
      const entryId = addEntry(ledger, home.id, entry);
      return addAttachment(ledger, storage, home.id, bytes, { entryId, ...attachment });
    },
    async createPdf(overrides: Partial<SalePdfServices> = {}, task = BACKGROUND_TASK) {
      const defaults = { files, printPdf: printPlainPdf, downloadAttachments: async () => {} };
      const pdf = await createSalePdf(ledger, { ...defaults, ...overrides }, home, 2027, task);
      const volumes = (await Promise.all(pdf.volumeUris.map(files.readBytes))).map(
        extractPageTexts,
      );
      return { ...pdf, volumes, pages: volumes.flat(), text: volumes.flat().join(' ') };
    },
  };
}

describe('the text', () => {
  it("shows how a row's amount follows from its receipt", async () => {
    const { addEntry, createPdf } = await createFixture();
    const refundOfEntryId = addEntry({ amount: 20_000_00, rotAmount: 3_000_00 });
    addEntry({ amount: -1_000_00, refundOfEntryId });

    const { text } = await createPdf();

    expect(text).toContain('20 000 kr minus återbetalning 1 000 kr, ROT-avdrag 3 000 kr');
  });

  it('sums the deductions per year, and names a year under the threshold', async () => {
    const { addEntry, createPdf } = await createFixture();
    addEntry({ date: '2024-05-01', amount: 4_000_00 });
    addEntry({ amount: 20_000_00 });
    addEntry({ deductionClass: 'repair' });

    const { text } = await createPdf();

    expect(text).toContain(
      '2024, under 5 000 kr 0 0 0 2026 20 000 10 000 30 000 Totalt 20 000 10 000 30 000',
    );
  });

  it('says that point 5 is a bound while a repair is unassessed', async () => {
    const { addEntry, createPdf } = await createFixture();
    addEntry({ deductionClass: 'repair' });

    expect((await createPdf()).pages[0]).toContain('Högsta möjliga belopp');
  });

  it('has an adjustment row when refunds exceed the costs of their kind', async () => {
    const { addEntry, createPdf } = await createFixture();
    addEntry({ deductionClass: 'repair' });
    addEntry({ amount: -3_000_00 });

    expect((await createPdf()).text).toMatch(/Justering [^\d]+ 2026 3 000 Summa till punkt 4 0/);
  });

  it("has a rounding row when an owner's points do not add up to their gain", async () => {
    const { addEntry, createPdf } = await createFixture({ owners: [ANNA, ERIK] });
    addEntry({ amount: 10_001_00 });

    expect((await createPdf()).text).toContain('Avrundning 1 Vinst 989 999 495 000');
  });

  it('uses form K6 and its points 6 to 8 for a flat', async () => {
    const { createPdf } = await createFixture({ type: 'flat' });

    expect((await createPdf()).pages[0]).toMatch(/blankett K6.*6 Kapitaltillskott.*8 Inre/);
  });
});

describe('an attachment', () => {
  it.each([
    ['a locked PDF', 'pdf', 'är låst', () => createInvoicePdf(['x'], { userPassword: 'secret' })],
    ['a damaged PDF', 'pdf', 'är skadad', async () => new TextEncoder().encode('%PDF-1.7 x')],
    ['a damaged photo', 'photo', 'är skadad', async () => new Uint8Array(50)],
  ] as const)('that is %s is named and left out', async (_, kind, expectedReason, createBytes) => {
    const { addReceipt, createPdf } = await createFixture();
    await addReceipt(await createBytes(), { kind, originalName: 'faktura-17' });

    const { pages, problemCount } = await createPdf();

    expect(problemCount).toBe(1);
    expect(pages.at(-1)).toContain(`faktura-17 ${expectedReason}`);
  });

  it('that is missing is named and left out', async () => {
    const { addReceipt, createPdf, files } = await createFixture();
    files.deleteAttachment((await addReceipt(createJpegBytes())).localPath);

    expect((await createPdf()).pages.at(-1)).toContain('Fil 1 saknas på telefonen');
  });

  it('that is on another device is downloaded first', async () => {
    const { addReceipt, createPdf, files } = await createFixture();
    const bytes = createJpegBytes();
    const { localPath } = await addReceipt(bytes);
    files.deleteAttachment(localPath);

    const pdf = await createPdf({
      downloadAttachments: () => files.writeAttachment(localPath, bytes),
    });

    expect(pdf.problemCount).toBe(0);
  });

  it('that is encrypted only against editing is appended', async () => {
    const { addReceipt, createPdf } = await createFixture();
    await addReceipt(await createInvoicePdf(['Faktura 17'], { userPassword: '' }), { kind: 'pdf' });

    expect((await createPdf()).pages.at(-1)).toContain('Faktura 17');
  });

  it.each([90, 180, 270])('that is rotated %d degrees gets a page number', async (rotation) => {
    const { addReceipt, createPdf } = await createFixture();
    await addReceipt(await createInvoicePdf([''], { rotation }), { kind: 'pdf' });

    expect((await createPdf()).pages.at(-1)).toBe('Bilaga 1 · Sida 5 av 5');
  });
});

describe('a large result', () => {
  async function createLargeFixture() {
    const fixture = await createFixture({ name: 'Björkvägen 12/B' });
    await fixture.addReceipt(createJpegBytes(), { byteCount: 100 }, { date: '2020-01-01' });
    // Its file is shorter than its record says, so it is damaged.
    await fixture.addReceipt(createJpegBytes(), { byteCount: MAX_VOLUME_BYTES });
    return fixture;
  }

  it('is split into numbered volumes', async () => {
    const { volumeUris, volumes } = await (await createLargeFixture()).createPdf();

    expect(volumeUris[1]).toMatch(/\/Försäljningsunderlag Björkvägen 12 B 2027 del 2 av 2\.pdf$/);
    expect(volumes[1]?.[0]).toContain('Bilaga 2. Förteckningen finns i del 1');
  });

  it('names the problems of later volumes in the first', async () => {
    const { volumes } = await (await createLargeFixture()).createPdf();

    expect(volumes[0]?.join(' ')).toMatch(
      /Filer som inte kunde bifogas Bilaga Kvitto eller faktura 2 .*Fil 1 är skadad/,
    );
  });

  it('leaves no file when it is cancelled after a volume', async () => {
    const { createPdf, files } = await createLargeFixture();
    const controller = new AbortController();
    const uris: string[] = [];
    const writeTemporaryFile = async (fileName: string, bytes: Uint8Array) => {
      uris.push(await files.writeTemporaryFile(fileName, bytes));
      controller.abort();
      return uris.at(-1)!;
    };

    const creation = createPdf(
      { files: { ...files, writeTemporaryFile } },
      { ...BACKGROUND_TASK, signal: controller.signal },
    );

    await expect(creation).rejects.toThrow(TaskCancelledError);
    await expect(files.readBytes(uris[0]!)).rejects.toThrow('No file');
  });
});

describe('with a real layout engine', () => {
  it('repeats the header on every page of a table, whatever the length of its rows', async () => {
    const { addEntry, createPdf } = await createFixture();
    const phrases = ['Måla tak. ', 'WWW MMM ÖVERVÅNING ', 'W', 'kommunmommon ', '0000 ', '屋根 '];
    for (let index = 0; index < 90; index += 1) {
      const text = phrases[index % phrases.length]!.repeat(index === 8 ? 2000 : 1 + (index % 23));
      addEntry({ description: `${text.slice(0, 1990)} §` });
    }

    const { pages } = await createPdf({ printPdf: printWithChromium });

    const tablePages = pages.slice(1, -1);
    expect(tablePages.length).toBeGreaterThan(3);
    expect(tablePages.filter((page) => !page.includes('Åtgärd År Bilaga'))).toEqual([]);
    expect(tablePages.join('').match(/§/g)).toHaveLength(90);
  });

  it("prints users' text as it is, in the table and in a photo's caption", async () => {
    const { addReceipt, createPdf } = await createFixture();
    const description = '<b>Łukasz</b> & "Ωμέγα" Кухня';
    await addReceipt(createJpegBytes(), {}, { description: `${description} 🔨` });

    const { pages } = await createPdf({ printPdf: printWithChromium });

    expect(pages[1]).toContain(description);
    expect(pages.at(-1)).toContain(`Bilaga 1 · ${description}`);
  });
});
