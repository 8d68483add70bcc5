import { addDays, createCalendarDate, getPeriodEnd, isCalendarDate } from './calendarDate';

test('createCalendarDate pads the month and the day', () => {
  expect(createCalendarDate(2024, 3, 5)).toBe('2024-03-05');
});

test('isCalendarDate accepts a leap day', () => {
  expect(isCalendarDate('2024-02-29')).toBe(true);
});

test.each(['2023-02-29', '2024-13-01', '2024-04-31', '0024-01-01', '2024-3-5'])(
  'isCalendarDate refuses %s',
  (text) => {
    expect(isCalendarDate(text)).toBe(false);
  },
);

test('addDays crosses the end of a year', () => {
  expect(addDays('2026-12-30', 3)).toBe('2027-01-02');
});

test.each([
  ['day', '2024-02-01'],
  ['month', '2024-02-29'],
  ['year', '2024-12-31'],
] as const)('getPeriodEnd ends a %s on %s', (precision, expected) => {
  expect(getPeriodEnd('2024-02-01', precision)).toBe(expected);
});
