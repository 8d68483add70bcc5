import fc from 'fast-check';

import { MAX_RECOGNIZED_TEXT_LENGTH } from '@/ledger/records';
import { normalizeCompanyName } from '@/lib/text';
import { createTextPage } from '@test/receipts/createTextPage';
import { generateMisreader, rotatePage } from '@test/receipts/damage';
import { generateInvoice } from '@test/receipts/generateInvoice';
import { loadReceiptCases } from '@test/receipts/loadReceiptCases';
import { READING_CONTEXT, readPrintedText } from '@test/receipts/readPrintedText';

import { parseReceipt } from './parseReceipt';

const FIXTURE_FILES = [
  'tills.txt',
  'invoices.txt',
  'invoices-with-reductions.txt',
  'web-and-foreign.txt',
];

describe.each(FIXTURE_FILES)('the documents of %s', (fileName) => {
  it.each(loadReceiptCases(fileName))('reads: $title', ({ text, company, expected }) => {
    const reading = parseReceipt([createTextPage(text)], READING_CONTEXT);

    expect(reading).toMatchObject(expected);
    expect(reading.company && normalizeCompanyName(reading.company)).toBe(
      company && normalizeCompanyName(company),
    );
  });
});

describe('generated invoices', () => {
  it('reads every layout and number format with no field uncertain', () => {
    fc.assert(
      fc.property(generateInvoice(), ({ text, expected }) => {
        const reading = parseReceipt([createTextPage(text)], READING_CONTEXT);

        expect(reading).toMatchObject({ ...expected, uncertainFields: [] });
      }),
    );
  });

  it('reads the same values from a skewed photo', () => {
    fc.assert(
      fc.property(
        generateInvoice(),
        fc.integer({ min: -7, max: 7 }),
        ({ text, expected }, degrees) => {
          const reading = parseReceipt(
            [rotatePage(createTextPage(text), degrees)],
            READING_CONTEXT,
          );

          expect(reading).toMatchObject(expected);
        },
      ),
    );
  });

  it('reads the amounts and the date despite misread characters', () => {
    fc.assert(
      fc.property(generateInvoice(), generateMisreader(), ({ text, expected }, misread) => {
        const reading = parseReceipt([createTextPage(misread(text))], READING_CONTEXT);

        expect(reading).toMatchObject({ ...expected, company: expect.any(String) });
      }),
    );
  });
});

describe('several pages', () => {
  it('keeps one copy of the lines where two photos overlap', () => {
    const pages = ['Provjärn AB\nSpik 10,00\nSkruv 20,00', 'Spik 10,00\nSkruv 20,00\nTotalt 30,00'];

    const reading = parseReceipt(pages.map(createTextPage), READING_CONTEXT);

    expect(reading.text).toBe('Provjärn AB\nSpik 10,00\nSkruv 20,00\nTotalt 30,00');
  });

  it("reads the first invoice, marked, when a supplier's invoice is enclosed", () => {
    const pages = [
      'Provbygg AB\nFakturadatum 2026-03-20\nAtt betala 23 809,00',
      'FAKTURA\nGrossisten AB\nFakturadatum 2026-03-02\nMoms 1 000,00\nAtt betala 5 000,00',
    ];

    const reading = parseReceipt(pages.map(createTextPage), READING_CONTEXT);

    expect(reading).toMatchObject({
      amount: 2_380_900,
      date: '2026-03-20',
      company: 'Provbygg AB',
      uncertainFields: ['amount'],
    });
  });
});

describe('unusable input', () => {
  it('leaves every field empty for a page without text', () => {
    const reading = parseReceipt([{ boxes: [], aspectRatio: 1 }], READING_CONTEXT);

    expect(reading).toMatchObject({
      amount: null,
      date: null,
      company: null,
      rotAmount: 0,
      uncertainFields: [],
    });
  });

  it('returns whole öre or nothing for arbitrary words and numbers', () => {
    const word = fc.oneof(
      fc.constantFrom('Totalt', 'Moms', 'ROT', 'Att betala', 'AB', '\n', '  ', '-', ',', 'kr'),
      fc.nat().map(String),
      fc.string({ unit: 'binary' }),
    );

    fc.assert(
      fc.property(fc.array(word, { size: 'medium' }), (words) => {
        const { amount, rotAmount } = readPrintedText([words.join(' ')]);

        expect([amount ?? 0, rotAmount].every(Number.isSafeInteger)).toBe(true);
      }),
    );
  });

  it('cuts the text to the length that an entry stores', () => {
    const lines = Array.from({ length: 100 }, () => 'villkor '.repeat(30));

    expect(readPrintedText(lines).text).toHaveLength(MAX_RECOGNIZED_TEXT_LENGTH);
  });
});
