import { readdirSync, readFileSync } from 'node:fs';

import fc from 'fast-check';

import { MAX_FILE_BYTES } from '@/ledger/records';
import { addDays } from '@/lib/calendarDate';
import { listRows, readDraft, readRows } from '@test/import/readDraft';

const FIXTURE_DIRECTORY = 'test/fixtures/imports';
const fixtureNames = readdirSync(FIXTURE_DIRECTORY).filter((name) => !name.endsWith('.json'));

test.each(fixtureNames)('%s gives its expected rows', async (name) => {
  const expectedPath = `${FIXTURE_DIRECTORY}/${name.replace(/\.\w+$/, '.expected.json')}`;

  const draft = await readDraft(new Uint8Array(readFileSync(`${FIXTURE_DIRECTORY}/${name}`)));

  expect(listRows(draft)).toMatchObject(JSON.parse(readFileSync(expectedPath, 'utf8')).rows);
});

describe('the same table in every spelling', () => {
  const MONTHS =
    'januari februari mars april maj juni juli augusti september oktober november december'.split(
      ' ',
    );
  const groupDigits = (digits: string, separator: string) =>
    digits.replace(/\B(?=(\d{3})+$)/g, separator);
  const dateSpellings: ((year: string, month: string, day: string) => string)[] = [
    (year, month, day) => `${year}-${month}-${day}`,
    (year, month, day) => `${year.slice(2)}${month}${day}`,
    (year, month, day) => `${day}/${month}/${year}`,
    (year, month, day) => `${Number(month)}/${Number(day)}/${year}`,
    (year, month, day) => `${day}.${month}.${year}`,
    (year, month, day) => `${Number(day)} ${MONTHS[Number(month) - 1]} ${year}`,
  ];
  const amountSpellings: ((kronor: string, ore: string) => string)[] = [
    (kronor, ore) => `${kronor}.${ore}`,
    (kronor, ore) => `${groupDigits(kronor, ',')}.${ore}`,
    (kronor, ore) => `${groupDigits(kronor, '.')},${ore}`,
    (kronor, ore) => `${groupDigits(kronor, '\u00a0')},${ore} kr`,
  ];
  const encoders: ((text: string) => Buffer)[] = [
    (text) => Buffer.from(text),
    (text) => Buffer.from(`\ufeff${text.normalize('NFD')}`),
    (text) => Buffer.from(`\ufeff${text}`, 'utf16le'),
    (text) => Buffer.from(text, 'latin1'),
  ];
  const rowArbitrary = fc.record({
    date: fc.integer({ min: 0, max: 4_000 }).map((days) => addDays('2015-01-01', days)),
    company: fc.constantFrom('Åkes Rör', 'Bauhaus', 'Berg, Ek & Söner'),
    amount: fc.integer({ min: 100, max: 50_000_000 }),
  });
  const styleArbitrary = fc.record({
    delimiter: fc.constantFrom(';', ',', '\t'),
    lineEnd: fc.constantFrom('\n', '\r\n', '\r'),
    titleLines: fc.constantFrom([], ['Renovering, Björkvägen', '']),
    spellDate: fc.constantFrom(...dateSpellings),
    spellAmount: fc.constantFrom(...amountSpellings),
    encode: fc.constantFrom(...encoders),
  });

  test('gives the same rows', async () => {
    const rowsArbitrary = fc.array(rowArbitrary, { maxLength: 5 });
    await fc.assert(
      fc.asyncProperty(rowsArbitrary, styleArbitrary, async (otherRows, style) => {
        // A day above 12 settles the order of day and month.
        const rows = [{ date: '2024-03-25', company: 'Söders Tak', amount: 129_950 }, ...otherRows];
        const cellRows = rows.map(({ date, company, amount }) => [
          style.spellDate(date.slice(0, 4), date.slice(5, 7), date.slice(8)),
          company,
          style.spellAmount(String(amount).slice(0, -2), String(amount).slice(-2)),
        ]);
        const lines = [['Datum', 'Företag', 'Belopp'], ...cellRows].map((cells) =>
          cells
            .map((cell) => (cell.includes(style.delimiter) ? `"${cell}"` : cell))
            .join(style.delimiter),
        );

        const draft = await readDraft(
          style.encode([...style.titleLines, ...lines].join(style.lineEnd)),
        );

        expect(listRows(draft)).toMatchObject(rows.map((row) => ({ ...row, uncertainFields: [] })));
      }),
    );
  });
});

test.each(['=1+1', '0502-Y'])('the apostrophe that guards the text %s is removed', async (text) => {
  expect(await readRows('Vad;Pris', `'${text};100`)).toMatchObject([{ description: text }]);
});

test('an HTML table saved as .xls keeps its decimal commas', async () => {
  const html =
    '<table><tr><td>Datum</td><td>Belopp</td></tr><tr><td>2024-03-05</td><td>99,90</td></tr></table>';

  expect(await readRows(html)).toMatchObject([{ date: '2024-03-05', amount: 9_990 }]);
});

test.each([
  ['empty', ''],
  ['empty', 'Datum;Belopp\n'],
  ['link', '{"doc_id": "1a2b", "email": ""}'],
  ['unbalancedQuote', 'Vad;Pris\n"Gips;100\nSkruv;200'],
  ['tooManyColumns', `${'x;'.repeat(200)}x\n1`],
  ['tooManyRows', `Vad;Pris\n${'Gips;1\n'.repeat(50_101)}`],
  ['tooLarge', new Uint8Array(MAX_FILE_BYTES + 1)],
  ['unsupported', Uint8Array.from({ length: 256 }, (_, index) => index % 32)],
])('refuses a file that is %s', async (reason, content) => {
  await expect(readDraft(content)).rejects.toMatchObject({ reason });
});
