import { readPrintedText } from '@test/receipts/readPrintedText';

describe('the total', () => {
  it.each([
    '12 500,00',
    '12.500,00',
    '12,500.00',
    '12500.00',
    '12 500:-',
    '12.500 kr',
    'SEK 12 500',
    'l2 5OO,OO',
    '12 500 , 00',
    '12  500,00',
    '12 500 00',
  ])('reads %s as 12 500 kr', (printed) => {
    expect(readPrintedText([`Totalt ${printed}`]).amount).toBe(1_250_000);
  });

  it.each([
    'Totalt 12 varor',
    'Summa [2]',
    'Återstår att betala 0,00',
    'Mottaget kontant 500,00',
    'Att betala till bankgiro 123-4567',
    'Momsreg.nr SE559900001401',
    'Delsumma 587,00',
  ])('is empty when the document has only "%s"', (line) => {
    expect(readPrintedText([line]).amount).toBeNull();
  });

  it('is the later total when the first excludes VAT', () => {
    const reading = readPrintedText(['Totalt: 1 000,00', 'Moms: 250,00', 'Totalt: 1 250,00']);

    expect(reading).toMatchObject({ amount: 125_000, uncertainFields: [] });
  });

  it('is net plus VAT, marked, when the total is cut off', () => {
    const reading = readPrintedText(['Summa 1 000,00', 'Moms 25% 250,00']);

    expect(reading).toMatchObject({ amount: 125_000, uncertainFields: ['amount'] });
  });

  it.each(['----------', '| ;'])('is read under its title across the line "%s"', (line) => {
    expect(readPrintedText(['Att betala', line, '1 250,00']).amount).toBe(125_000);
  });

  it('is not the year of a date below a heading', () => {
    expect(readPrintedText(['Tack för ditt köp!', '12 januari 2026']).amount).toBeNull();
  });

  it('is marked when the VAT contradicts it', () => {
    const reading = readPrintedText(['Totalt 7 250,00', 'Varav moms 250,00']);

    expect(reading.uncertainFields).toEqual(['amount']);
  });

  it('has the öre that most figures agree on', () => {
    const reading = readPrintedText([
      'Spik 300,00',
      'Skruv 47,50',
      'Att betala 347,60',
      'Kort 347,50',
    ]);

    expect(reading).toMatchObject({ amount: 34_750, uncertainFields: ['amount'] });
  });

  it('is marked when the VAT is more than a fifth of it', () => {
    const reading = readPrintedText(['Summa 1 560,00', 'Varav moms 624,00', 'Att betala 1 560,00']);

    expect(reading.uncertainFields).toContain('amount');
  });

  it('is marked when it is not the sum of the items and nothing else confirms it', () => {
    const reading = readPrintedText(['Spik 100,00', 'Skruv 50,00', 'Totalt 750,00']);

    expect(reading.uncertainFields).toEqual(['amount']);
  });

  it('offers the card amount when that differs from the total', () => {
    const reading = readPrintedText(['Totalt 3 027,25', 'Bankkort 8 027,25']);

    expect(reading).toMatchObject({
      amount: 302_725,
      uncertainFields: ['amount'],
      candidates: { amount: [802_725] },
    });
  });

  it('is marked on a reminder, and leaves out the fee', () => {
    const reading = readPrintedText([
      'Påminnelse',
      'Påminnelseavgift 60,00',
      'Att betala 1 060,00',
    ]);

    expect(reading).toMatchObject({ amount: 100_000, uncertainFields: ['amount'] });
  });

  it('is the sum received, marked, when the VAT is on that sum', () => {
    const reading = readPrintedText(['Mottaget belopp: 6 400 kr', 'varav moms 1 280 kr']);

    expect(reading).toMatchObject({ amount: 640_000, uncertainFields: ['amount'] });
  });

  it('is the kronor of a form with a column for öre', () => {
    expect(readPrintedText(['Summa  2875  00']).amount).toBe(287_500);
  });

  it.each(['Kreditfaktura KF-1022', 'Kreditnota fakturanr 1022'])(
    'is negative below the title "%s"',
    (title) => {
      const reading = readPrintedText([title, 'Totalt 229,00']);

      expect(reading).toMatchObject({ amount: -22_900, uncertainFields: [] });
    },
  );

  it('is negative, marked, when a longer heading names a credit note', () => {
    const reading = readPrintedText(['Här kommer din kreditfaktura', 'Totalt 229,00']);

    expect(reading).toMatchObject({ amount: -22_900, uncertainFields: ['amount'] });
  });

  it('offers the other sign when only a heading suggests a return', () => {
    const reading = readPrintedText(['RETUR', 'Totalt 229,00']);

    expect(reading).toMatchObject({
      amount: -22_900,
      uncertainFields: ['amount'],
      candidates: { amount: [22_900] },
    });
  });
});

describe('the ROT amount', () => {
  it('is added to a "Summa inkl. moms" that is printed after it', () => {
    const reading = readPrintedText([
      'Summa exkl. moms 80 000,00',
      'Moms 20 000,00',
      'ROT-avdrag -40 000,00',
      'Summa inkl. moms 60 000,00',
    ]);

    expect(reading).toMatchObject({
      amount: 10_000_000,
      rotAmount: 4_000_000,
      uncertainFields: [],
    });
  });

  it('is the sum of the amounts per buyer', () => {
    const reading = readPrintedText([
      'Totalt 50 000,00',
      'ROT köpare 1 -6 000,00',
      'ROT köpare 2 -6 000,00',
      'Att betala 38 000,00',
    ]);

    expect(reading).toMatchObject({ amount: 5_000_000, rotAmount: 1_200_000, uncertainFields: [] });
  });

  it('is the sum of a column with one row per buyer', () => {
    const reading = readPrintedText([
      'Fakturabelopp 50 000,00',
      'Namn      Arbetskostnad   Skattereduktion',
      'Ulf Ask       20 000,00          6 000,00',
      'Eva Ask       20 000,00          6 000,00',
      'Att betala 38 000,00',
    ]);

    expect(reading).toMatchObject({ rotAmount: 1_200_000, uncertainFields: [] });
  });

  it.each(['Husarbete', 'Preliminärskattereduktion', 'ROT-avdrag (max 50 000 kr per år)'])(
    'is read beside "%s"',
    (label) => {
      const reading = readPrintedText([
        'Totalt 12 500,00',
        `${label}  -3 000,00`,
        'Att betala 9 500,00',
      ]);

      expect(reading).toMatchObject({ rotAmount: 300_000, uncertainFields: [] });
    },
  );

  it('is marked, with the amount, when only the figures after it agree', () => {
    const reading = readPrintedText([
      'Installation 12 500,00',
      'ROT-avdrag -8 000,00',
      'Totalt 9 500,00',
      'Kort 9 500,00',
    ]);

    expect(reading.uncertainFields).toEqual(['amount', 'rotAmount']);
  });

  it('is marked when neither its figure nor the payable amount is readable', () => {
    const reading = readPrintedText(['Totalt 12 500,00', 'Moms 2 500,00', 'Skattereduktion ???']);

    expect(reading).toMatchObject({ rotAmount: 0, uncertainFields: ['rotAmount'] });
  });

  it('is the share that Skatteverket pays', () => {
    const reading = readPrintedText([
      'Totalt 25 000 kr',
      'Betalas av Skatteverket (ROT) 3 600 kr',
      'Betalas av kund 21 400 kr',
    ]);

    expect(reading).toMatchObject({ amount: 2_500_000, rotAmount: 360_000 });
  });

  it('is read from an informal invoice', () => {
    const reading = readPrintedText([
      'Totalt 11 000 kr',
      'Minus ROT 2 400 kr',
      'Att swisha 8 600 kr',
    ]);

    expect(reading).toMatchObject({ rotAmount: 240_000, uncertainFields: [] });
  });

  it('is counted once when it is printed twice', () => {
    const reading = readPrintedText([
      'Totalt 50 000,00',
      'ROT-avdrag -6 000,00',
      'Att betala 44 000,00',
      'Skattereduktion 6 000 kr',
    ]);

    expect(reading.rotAmount).toBe(600_000);
  });

  it.each([
    'Underlag för skattereduktion 10 000,00',
    'Varav arbetskostnad 10 000,00',
    'Rotborste 10 000,00',
    'Få 30 % ROT-avdrag!',
  ])('is not read from "%s"', (line) => {
    const reading = readPrintedText([line, 'Att betala 12 500,00', 'Varav moms 2 500,00']);

    expect(reading).toMatchObject({ amount: 1_250_000, rotAmount: 0, uncertainFields: [] });
  });

  it('is the difference between the totals, marked, when its own figure is unreadable', () => {
    const reading = readPrintedText(['Totalt 12 500,00', 'ROT-avdrag ???', 'Att betala 9 500,00']);

    expect(reading).toMatchObject({
      amount: 1_250_000,
      rotAmount: 300_000,
      uncertainFields: ['rotAmount'],
    });
  });

  it('is offered, marked, when an invoice for labour has an unnamed deduction', () => {
    const reading = readPrintedText([
      'Arbete 20 000,00',
      'Avdrag 30% -6 000,00',
      'Att betala 14 000,00',
    ]);

    expect(reading).toMatchObject({
      uncertainFields: ['amount', 'rotAmount'],
      candidates: { amount: [2_000_000], rotAmount: [600_000] },
    });
  });

  it('is marked when the VAT implies a reduction that no label names', () => {
    const reading = readPrintedText([
      'Tak 37 500,00',
      'Xqzv -6 000,00',
      'Att betala 31 500,00',
      'Varav moms 7 500,00',
    ]);

    expect(reading).toMatchObject({
      uncertainFields: ['amount', 'rotAmount'],
      candidates: { rotAmount: [600_000] },
    });
  });

  it('is zero, marked, when it is printed but the totals show that it was not deducted', () => {
    const reading = readPrintedText([
      'Arbete 12 500,00',
      'Totalt 12 500,00',
      'Moms 2 500,00',
      'ROT-avdrag 3 750,00',
      'Att betala 12 500,00',
    ]);

    expect(reading).toMatchObject({
      rotAmount: 0,
      uncertainFields: ['rotAmount'],
      candidates: { rotAmount: [375_000] },
    });
  });
});
