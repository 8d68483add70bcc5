import { createSharedFileName } from './createSharedFileName';

test.each([
  ['Faktura Söders Tak.PDF', 'pdf', 'Faktura Söders Tak.pdf'],
  ['IMG_0412.HEIC', 'photo', 'IMG_0412.jpg'],
  ['', 'photo', 'Receipt.jpg'],
  ['../../SQLite/ledger', 'pdf', 'SQLite ledger.pdf'],
  ['å'.repeat(200), 'pdf', `${'å'.repeat(60)}.pdf`],
] as const)('names the copy of "%s"', (originalName, kind, expected) => {
  expect(createSharedFileName({ originalName, kind }, 'Receipt')).toBe(expected);
});
