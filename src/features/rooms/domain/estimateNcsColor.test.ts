import { estimateNcsColor } from './estimateNcsColor';

test.each([
  ['NCS S 0500-N', 'rgb(242, 242, 242)'],
  ['S 2020-B', 'rgb(153, 180, 191)'],
  ['s4550-y80r', 'rgb(117, 35, 33)'],
  ['Stockholmsvit 0502 Y', 'rgb(242, 241, 237)'],
])('"%s" is about %s', (text, expected) => {
  expect(estimateNcsColor(text)).toBe(expected);
});

test.each(['Äggskal', 'RAL 9010', '1624 Bomull', 'S 8080-Y'])('"%s" has no NCS color', (text) => {
  expect(estimateNcsColor(text)).toBeNull();
});
