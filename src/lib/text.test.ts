import { foldText, normalizeCompanyName, truncateText } from './text';

test('foldText ignores case, diacritics and repeated spaces', () => {
  expect(foldText('  SÖDERS\u00a0 Måleri ')).toBe('soders maleri');
});

test('normalizeCompanyName ignores the legal form and punctuation', () => {
  expect(normalizeCompanyName('Söders Tak, AB')).toBe(normalizeCompanyName('SODERS TAK'));
});

test('normalizeCompanyName keeps a name that is only a legal form', () => {
  expect(normalizeCompanyName('AB')).toBe('ab');
});

test('truncateText does not split a surrogate pair', () => {
  expect(truncateText('ab🏠', 3)).toBe('ab');
});
