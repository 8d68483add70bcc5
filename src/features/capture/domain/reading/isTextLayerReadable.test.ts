import { createTextPage } from '@test/receipts/createTextPage';
import { loadReceiptCases } from '@test/receipts/loadReceiptCases';

import { isTextLayerReadable } from './isTextLayerReadable';

const INVOICE_TEXT =
  'Provbygg AB  Fakturadatum 2026-03-02\nSnickeriarbete badrum\nAtt betala  28 200,00';

function shiftCharacters(text: string, offset: number): string {
  return text.replace(/\S/g, (character) => String.fromCharCode(character.charCodeAt(0) + offset));
}

describe('isTextLayerReadable', () => {
  it('accepts ordinary invoices', () => {
    const cases = loadReceiptCases('invoices-with-reductions.txt');

    expect(cases.filter(({ text }) => !isTextLayerReadable(createTextPage(text)))).toEqual([]);
  });

  it('refuses a scan whose only text is a page number', () => {
    expect(isTextLayerReadable(createTextPage('Sida 1 av 2'))).toBe(false);
  });

  it.each([
    ['glyph indices', -29],
    ['private-use characters', 0xf000],
  ])('refuses %s', (_, offset) => {
    expect(isTextLayerReadable(createTextPage(shiftCharacters(INVOICE_TEXT, offset)))).toBe(false);
  });
});
