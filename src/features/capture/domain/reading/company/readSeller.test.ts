import { readPrintedText } from '@test/receipts/readPrintedText';

import { CHAINS } from './chains';

describe('the company', () => {
  it.each(CHAINS.filter(({ orgNumber }) => orgNumber !== null))(
    'is $name by its org.nr when the logo is misread',
    ({ name, orgNumber }) => {
      const reading = readPrintedText(['XQZVW', `ORG.NR: ${orgNumber}`]);

      expect(reading).toMatchObject({ company: name, orgNumber, uncertainFields: [] });
    },
  );

  it('is the chain, marked, when a digit of its org.nr is misread', () => {
    const reading = readPrintedText(['XQZVW', 'ORG.NR: 969630-6941']);

    expect(reading).toMatchObject({
      company: 'Bauhaus',
      orgNumber: null,
      uncertainFields: ['company'],
    });
  });

  it("is the chain of the footer's web address when the logo is cut off", () => {
    expect(readPrintedText(['Gamla vägen 600', 'www.BAUHAUS.se']).company).toBe('Bauhaus');
  });

  it("is not a chain whose name only begins the seller's", () => {
    const reading = readPrintedText(['Rusta Upp Bygg AB', 'Org.nr 559900-0014']);

    expect(reading.company).toBe('Rusta Upp Bygg AB');
  });

  it("is not a chain without a known org.nr whose name begins the seller's", () => {
    expect(readPrintedText(['Beijer Måleri AB']).company).toBe('Beijer Måleri AB');
  });

  it('is marked, and offers the logo, when the legal name below it differs', () => {
    const reading = readPrintedText(['Provkiosken', 'Provhandel Syd AB', 'Org.nr 559900-0014']);

    expect(reading).toMatchObject({
      uncertainFields: ['company'],
      candidates: { company: ['Provkiosken'] },
    });
  });

  it('is not a run of OCR noise that ends in a legal form', () => {
    expect(readPrintedText(['Provbutiken', 'SE fa AS']).company).toBe('Provbutiken');
  });

  it('is the known company with the same org.nr', () => {
    const knownCompanies = [{ name: 'Takfirman', orgNumber: '5599000014' }];

    const reading = readPrintedText(['Söders Tak AB', 'Org.nr 559900-0014'], { knownCompanies });

    expect(reading.company).toBe('Takfirman');
  });

  it("has a known company's spelling when the name is misread", () => {
    const knownCompanies = [{ name: 'Söders Tak AB', orgNumber: null }];

    const reading = readPrintedText(['SODERS TAX'], { knownCompanies });

    expect(reading).toMatchObject({ company: 'Söders Tak AB', uncertainFields: [] });
  });

  it('is not a known company with a similar name and another org.nr', () => {
    const knownCompanies = [{ name: 'JK Byggservice AB', orgNumber: '559900-0022' }];

    const reading = readPrintedText(['JP Byggservice AB', 'Org.nr 559900-0014'], {
      knownCompanies,
    });

    expect(reading.company).toBe('JP Byggservice AB');
  });

  it('has "El" where OCR read "EI"', () => {
    expect(readPrintedText(['Provby EI AB']).company).toBe('Provby El AB');
  });

  it.each(['Avsändare', 'Brutto', 'Kvittens'])('is not the label "%s"', (label) => {
    expect(readPrintedText([label]).company).toBeNull();
  });

  it("is a sole trader's signature that names a trade", () => {
    const lines = ['Kvitto', 'Nr 34', '2016-05-14', 'För trappa', 'Summa 3 500 kr', 'Betalt'];

    expect(readPrintedText([...lines, 'Provssons Snickeri']).company).toBe('Provssons Snickeri');
  });

  it("is the shop that a payment provider's title names", () => {
    const reading = readPrintedText(['Klarna', 'Faktura för ditt köp hos Provbad.se', 'Erik Ek']);

    expect(reading.company).toBe('Provbad.se');
  });

  it("is the recipient on a bank's payment confirmation", () => {
    const reading = readPrintedText(['Mottagare  Provby El AB', 'Från konto  123 456']);

    expect(reading.company).toBe('Provby El AB');
  });

  it('is not the recipient of an invoice', () => {
    expect(readPrintedText(['Faktura', 'Mottagare  Kundbolaget AB']).company).toBeNull();
  });

  it('is the creditor, not the collection agency', () => {
    expect(readPrintedText(['Intrum Sverige AB', 'Borgenär: Provby El AB']).company).toBe(
      'Provby El AB',
    );
  });

  it("is the name in the column beside the buyer's address block", () => {
    const reading = readPrintedText([
      'Leveransadress   Provby El AB',
      'Tove Alm         Elvägen 2',
    ]);

    expect(reading.company).toBe('Provby El AB');
  });

  it('is the whole of a name that wraps', () => {
    expect(readPrintedText(['Rör och Värme i', 'Provby AB']).company).toBe(
      'Rör och Värme i Provby AB',
    );
  });

  it('may begin with its legal form', () => {
    expect(readPrintedText(['AB Provby Trä Org.nr 559900-0014']).company).toBe('AB Provby Trä');
  });

  it('is marked when only its position suggests a name', () => {
    expect(readPrintedText(['Provträ Syd']).uncertainFields).toEqual(['company']);
  });
});

describe('the org.nr and phone number', () => {
  it("are the seller's, not the buyer's or the factoring firm's", () => {
    const reading = readPrintedText([
      'Köpare',
      'Kundbolaget AB',
      'Org.nr 559900-0022',
      'Telefon 070-111 22 33',
      'Fakturan är överlåten till Provfinans AB, org.nr 559900-0030, tel 08-999 88 77',
      'Säljare',
      'Söders Tak AB',
      'Org.nr 559900-0014',
      'Telefon 08-123 456 78',
    ]);

    expect(reading).toMatchObject({
      company: 'Söders Tak AB',
      orgNumber: '559900-0014',
      phone: '08-123 456 78',
    });
  });

  it('takes the org.nr from a VAT number', () => {
    expect(readPrintedText(['Momsreg.nr SE559900001401']).orgNumber).toBe('559900-0014');
  });

  it("never takes the buyer's personnummer", () => {
    expect(readPrintedText(['Söders Tak AB', 'ROT för 811218-9876']).orgNumber).toBeNull();
  });

  it('takes neither a fax nor a giro number as the phone number', () => {
    expect(readPrintedText(['Fax 08-123 456 79', 'Plusgiro 012 34 56-7']).phone).toBeNull();
  });
});
