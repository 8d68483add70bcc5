import { readPrintedText } from '@test/receipts/readPrintedText';

describe('the date', () => {
  it.each([
    '2026-05-02',
    '2026/05/02',
    '02.05.2026',
    '2/5 2026',
    '2 maj 2026',
    '2 maj2026',
    'May 2nd, 2026',
    "2 May'26 11:34",
    '02052026 10:15',
    'Datum 20260502',
    '2026-05-0209:15',
    '141 2 99 02 05 26 10:32',
    '2O26-O5-O2',
    '2026-05-0 2',
  ])('is read from %s', (printed) => {
    expect(readPrintedText([printed])).toMatchObject({ date: '2026-05-02', uncertainFields: [] });
  });

  it.each([
    'Förfallodatum 2026-05-02',
    'Leveransdatum 2026-05-02',
    'Byggstart 2026-05-02',
    'Öppet köp t.o.m. 2026-05-02',
    'Artikel 20260502',
    'Personnr 19800101-0000',
    '2026-02-30',
  ])('is empty when the document has only "%s"', (line) => {
    expect(readPrintedText([line]).date).toBeNull();
  });

  it('is a time stamp that follows the return policy', () => {
    expect(readPrintedText(['Öppet köp', '2026-05-02 10:15']).date).toBe('2026-05-02');
  });

  it('is six digits under their title in a single-spaced header', () => {
    const reading = readPrintedText(['Fakturanr Fakturadatum Kundnr', '110203 260502 101112']);

    expect(reading.date).toBe('2026-05-02');
  });

  it("is the original invoice's on a reminder", () => {
    const reading = readPrintedText(['Påminnelse', 'Datum 2026-06-20', 'Avser faktura 2026-05-02']);

    expect(reading.date).toBe('2026-05-02');
  });

  it('is marked when a reminder has only its own', () => {
    expect(readPrintedText(['Påminnelse', 'Datum 2026-06-20']).uncertainFields).toEqual(['date']);
  });

  it('is marked when it is in the future', () => {
    expect(readPrintedText(['Datum 2028-05-02']).uncertainFields).toEqual(['date']);
  });

  it('is marked when the due date is before it', () => {
    const reading = readPrintedText(['Fakturadatum 2026-08-02', 'Förfallodatum 2026-06-01']);

    expect(reading.uncertainFields).toEqual(['date']);
  });

  it("is marked when the till's two time stamps differ", () => {
    const reading = readPrintedText(['2026-05-23 11:13', 'Datum 28.05.2026 11:13']);

    expect(reading).toMatchObject({
      uncertainFields: ['date'],
      candidates: { date: ['2026-05-23'] },
    });
  });
});

describe('a two-digit year', () => {
  it.each([
    ['23 05 26 10:32', '2026-05-23', '2023-05-26'],
    ['26-04-20 10:32', '2026-04-20', '2020-04-26'],
  ])('marks %s and offers the other order', (printed, date, otherDate) => {
    expect(readPrintedText([printed])).toMatchObject({
      date,
      uncertainFields: ['date'],
      candidates: { date: [otherDate] },
    });
  });

  it("is resolved by today's date", () => {
    const reading = readPrintedText(['23 05 26 10:32'], { today: '2024-01-01' });

    expect(reading).toMatchObject({ date: '2023-05-26', uncertainFields: [] });
  });

  it('is resolved by a second date in the document', () => {
    const reading = readPrintedText(['26-04-20 10:32', 'Öppet köp till 2020-05-26']);

    expect(reading).toMatchObject({ date: '2020-04-26', uncertainFields: [] });
  });

  it('is marked when it comes from an item row below an unreadable invoice date', () => {
    const reading = readPrintedText(['Fakturadatum 2025-88-31', '2025-08-04 Container 1 200,00']);

    expect(reading.uncertainFields).toEqual(['date']);
  });
});
