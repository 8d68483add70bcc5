import { createPhoneUrl } from './createPhoneUrl';

test.each([
  ['070-174 06 05', 'tel:0701740605'],
  ['+46 (0)70 174 06 05', 'tel:+46701740605'],
  ['saknas', null],
  [null, null],
])('%s gives %s', (phone, expected) => {
  expect(createPhoneUrl(phone)).toBe(expected);
});
