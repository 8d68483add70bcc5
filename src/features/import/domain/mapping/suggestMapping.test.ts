import { ANNA, ERIK } from '@test/factories';
import { readDraft } from '@test/import/readDraft';

async function suggestFields(...lines: string[]) {
  const draft = await readDraft(lines.join('\n'), [ANNA, ERIK]);
  return draft.tables[0]!.settings.mapping.map((field) => field ?? '-').join(' ');
}

test.each([
  [
    'Stomme’s own export',
    'Datum;Belopp inkl. moms;ROT-avdrag;Belopp efter ROT;Företag;Beskrivning;Rum;Projekt;Avdragstyp;Betalare;Byggdel',
    '2014;12500,00;3000,00;9500,00;Tak AB;Tak;Kök;Nytt kök;Grundförbättring;Anna;Tak',
    'date amount rotAmount amountAfterRot company description room project deductionClass payer -',
  ],
  [
    'an invoice list with VAT and a due date',
    'Förfallodatum;Fakturadatum;Fakturanr;Leverantör;Exkl. moms;Moms;Inkl. moms;ROT;Att betala',
    '2022-02-05;2022-01-05;10023;Elfirman AB;8000;2000;10000;1800;8200',
    '- date - company - - amount rotAmount -',
  ],
  [
    'English headers with a quantity',
    'Date;Item;Store;Qty;Unit price;Total;Paid by',
    '5 Mar 2024;Tiles;Bauhaus;12;249;2988;Erik',
    'date description company - - amount payer',
  ],
  [
    'a total from which ROT has been taken off',
    'År;Åtgärd;Material;Arbete;ROT;Totalt',
    '2015;Dränering;40000;60000;18000;82000',
    'date description - - rotAmount amountAfterRot',
  ],
  [
    'material and labour without a total',
    'Datum;Materialkostnad;Arbetskostnad',
    '2021-01-05;4000;6000',
    'date amount amount',
  ],
  [
    'a budget beside the outcome',
    'Post;Budget;Faktisk kostnad;Betald;Kategori',
    'Kök;100000;112000;ja;Förbättring',
    'description - amount - deductionClass',
  ],
  [
    'one amount column per owner',
    'Datum;Vad;Anna;Erik',
    '2024-01-09;Golv;5000;4000',
    'date description amount amount',
  ],
  [
    'a bank statement with two amount columns',
    'Date;Description;Paid in;Withdrawn;Balance',
    '2024-03-13;B&Q;20;120;880',
    'date company refund amount -',
  ],
  [
    'one amount column per class',
    'År;Åtgärd;Grundförbättring;Reparation och underhåll',
    '2021;Kök;30000;80000',
    'date description amount amount',
  ],
  [
    'a ROT header that states the rate',
    'Datum;ROT 30%;Att betala',
    '2024-01-02;3000;12000',
    'date rotAmount amountAfterRot',
  ],
  [
    'ROT as a part of the amount',
    'Datum;Belopp inkl. ROT;Varav ROT',
    '2024-01-02;15000;3000',
    'date amount rotAmount',
  ],
  [
    'no header, with order numbers',
    '2024-03-05;100234;Bauhaus;1299',
    '2024-03-09;558812;Jula;100',
    'date - company amount',
  ],
  [
    'headers in another language',
    'Päivä;Kauppa;Hinta',
    '5.3.2024;K-Rauta;120,50',
    'date company amount',
  ],
  [
    'no header, with a row number and a room',
    '1;Kakel;Bauhaus;Badrum;1 299,00;25/03/2024',
    '2;Golv;Hornbach;Kök;12 299,00;26/03/2024',
    '- description company room amount date',
  ],
  [
    'no header, with compact dates',
    '1299;240305;Bauhaus',
    '45000;240412;Norr VVS AB',
    'amount date company',
  ],
  [
    'no header, with a balance',
    '2024-03-05;BAUHAUS;-499,00;10501,00',
    '2024-03-06;JULA;-501,00;10000,00',
    'date company amount -',
  ],
])('maps %s', async (_, firstLine, secondLine, fields) => {
  expect(await suggestFields(firstLine, secondLine)).toBe(fields);
});

test('a running total is not taken for the amount', async () => {
  const fields = await suggestFields(
    'Vad;Kostnad;Summa',
    'Gips;100;100',
    'Reglar;250;350',
    'Skruv;30;380',
  );

  expect(fields).toBe('description amount -');
});

test('an empty column with the field’s header wins over an unknown column', async () => {
  const fields = await suggestFields('Belopp;Beskrivning;Byggdel', '100;;Tak', '200;;Fasad');

  expect(fields).toBe('amount description -');
});

test('a summary beside the table is left unmapped', async () => {
  const fields = await suggestFields(
    'Datum;Butik;Belopp;;;',
    '2024-01-02;IKEA;45000;;Summa;45200',
    '2024-01-05;Jula;200;;Budget;60000',
  );

  expect(fields).toBe('date company amount - - -');
});
