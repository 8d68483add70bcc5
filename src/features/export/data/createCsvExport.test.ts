import { commitImport } from '@/features/import/data/commitImport';
import type { Entry } from '@/ledger/records';
import { BACKGROUND_TASK } from '@/lib/task';
import { addAttachment, addCompany, addEntry, addHome, ANNA, ERIK } from '@test/factories';
import { listRows, readDraft } from '@test/import/readDraft';
import { addFullHome } from '@test/restore/addFullHome';
import { createExportDevice, type ExportDevice } from '@test/restore/roundTrip';

import { createCsvExport } from './createCsvExport';

let device: ExportDevice;

beforeEach(async () => {
  device = await createExportDevice();
});

async function exportCsv(homeId: string) {
  const { files } = device.services;
  return files.readBytes(await createCsvExport(device.ledger, files, homeId));
}

async function exportAndRead(homeId: string) {
  return readDraft(await exportCsv(homeId), [ANNA, ERIK]);
}

test('lists the live entries by date, with the undated ones last', async () => {
  const bytes = await exportCsv(await addFullHome(device));

  expect(new TextDecoder().decode(bytes).split('\r\n')).toEqual([
    'Datum;Belopp inkl. moms;ROT-avdrag;Belopp efter ROT;Företag;Beskrivning;Rum;Projekt;Avdragstyp;Betalare;Byggdel;Andra avdrag och bidrag;Hör inte till bostaden;Utgift nr;Återbetalning av nr;Kvitto',
    '2024-03-05;10000,00;3000,00;7000,00;Söders Tak AB;Takomläggning;Vind;Nytt tak;Grundförbättring;"Anna 7000,00 + Erik 3000,00";Tak;500,00;100,00;1;;Bilagor/2024-03-05 Söders Tak AB 10000 kr.jpg | Bilagor/2024-03-05 Söders Tak AB 10000 kr (2).jpg',
    '2024-04;-249,50;;-249,50;Söders Tak AB;Retur;;;;Anna;;;;2;1;',
    ';;;;;Spik;;;Inte avdragsgill;;;;;3;;',
    '',
  ]);
});

test("leaves out another home's entries", async () => {
  await addFullHome(device);

  const bytes = await exportCsv(addHome(device.ledger));

  expect(new TextDecoder().decode(bytes).trim().split('\r\n')).toHaveLength(1);
});

describe('importing the file', () => {
  test('maps every field by itself, payers and classes included', async () => {
    const rows = listRows(await exportAndRead(await addFullHome(device)));

    expect(rows).toMatchObject([
      {
        date: '2024-03-05',
        amount: 1_000_000,
        rotAmount: 300_000,
        company: 'Söders Tak AB',
        description: 'Takomläggning',
        room: 'Vind',
        project: 'Nytt tak',
        deductionClass: 'improvement',
        payer: [
          { ownerId: ANNA.id, amount: 700_000 },
          { ownerId: ERIK.id, amount: 300_000 },
        ],
        uncertainFields: [],
      },
      {
        datePrecision: 'month',
        amount: -24_950,
        deductionClass: 'unset',
        payer: { ownerId: ANNA.id },
      },
      { date: null, amount: null, description: 'Spik', deductionClass: 'none', payer: null },
    ]);
  });

  test('takes nothing from the further columns when the usual ones are empty', async () => {
    const { ledger, services } = device;
    const homeId = addHome(ledger);
    for (const [index, partId] of (['roof', 'facade', 'heating'] as const).entries()) {
      const entry = { partId, amount: 1_000_000 + index, otherReductionAmount: 300_000 };
      const entryId = addEntry(ledger, homeId, { ...entry, deductionClass: 'unset', payments: [] });
      await addAttachment(ledger, services, homeId, Uint8Array.of(index), { entryId });
    }

    const [row] = listRows(await exportAndRead(homeId));

    expect(row).toMatchObject({
      amount: 1_000_000,
      rotAmount: 0,
      company: '',
      description: '',
      room: '',
    });
  });

  test.each<[string, Partial<Entry>[]]>([
    ['equal entries', [{}, {}]],
    ['only refunds', [{ amount: -10_000 }, { amount: -20_000, rotAmount: 6_000 }]],
    [
      'dates of every precision',
      [
        {},
        { date: '2014-01-01', datePrecision: 'year' },
        { date: '2015-02-01', datePrecision: 'month' },
        { date: null },
      ],
    ],
    [
      'only years',
      [
        { date: '2014-01-01', datePrecision: 'year' },
        { date: '2015-01-01', datePrecision: 'year' },
      ],
    ],
    [
      'formulas',
      [
        { description: '=1+1', companyId: null },
        { description: '- list', companyId: null },
      ],
    ],
    ['line breaks and quotes', [{ description: 'Rör 1/2";\n"vinkel"', companyId: null }]],
    ['ROT on every row', [{ rotAmount: 300_000 }, { amount: 50_000, rotAmount: 15_000 }]],
    ['no amounts', [{ amount: null }, { amount: null, description: 'Spik' }]],
  ])('skips every row, with %s', async (_, entries) => {
    const homeId = addHome(device.ledger, { owners: [ANNA, ERIK] });
    const companyId = addCompany(device.ledger, homeId, 'Bauhaus');
    for (const entry of entries) addEntry(device.ledger, homeId, { companyId, ...entry });

    const draft = await exportAndRead(homeId);
    const result = await commitImport(device.ledger, homeId, draft, BACKGROUND_TASK);

    expect(result).toMatchObject({ addedCount: 0, skippedCount: entries.length });
  });
});
