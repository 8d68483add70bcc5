import en from './locales/en';
import sv from './locales/sv';
import { t } from './translate';

function listPlaceholders(texts: object, prefix = ''): [string, string[]][] {
  return Object.entries(texts).flatMap(([key, value]): [string, string[]][] => {
    if (typeof value !== 'string') return listPlaceholders(value, `${prefix}${key}.`);
    return [[prefix + key, [...new Set(value.match(/%\{\w+\}/g))].sort()]];
  });
}

test('each Swedish text has the placeholders of its English text', () => {
  expect(new Map(listPlaceholders(sv))).toEqual(new Map(listPlaceholders(en)));
});

test("keeps users' text as it is", () => {
  expect(t('common.createNamed', { name: "$& <b> $'" })).toBe("Add “$& <b> $'”");
});
