import { readDateColumn } from './dateColumn';

function readDates(texts: string[], year?: number) {
  return readDateColumn(texts.map((text) => ({ text, context: { today: '2027-01-10', year } })));
}

test.each([
  '2024-03-05',
  '2024/3/5',
  '2024-03-05T23:30:00+01:00',
  '2024-03-05 14.30',
  '24-03-05',
  '240305',
  '20240305',
  '05.03.2024',
  '5 mars 2024',
  'tisdag den 5:e mars 2024',
  'March 5th, 2024',
  '05-Mar-24',
  '45356',
])('%s is 5 March 2024', (text) => {
  expect(readDates([text])).toEqual([{ date: '2024-03-05', precision: 'day' }]);
});

test.each([
  ['2014', '2014-01-01', 'year'],
  ['2017-06', '2017-06-01', 'month'],
  ['6/2017', '2017-06-01', 'month'],
  ['maj 2016', '2016-05-01', 'month'],
  ['mar-24', '2024-03-01', 'month'],
  ['202403', '2024-03-01', 'month'],
])('%s keeps its precision', (text, date, precision) => {
  expect(readDates([text])).toEqual([{ date, precision }]);
});

test.each(['2024-02-30', '31 april 2024', '13/13/2024', '5 mars', 'vet ej'])(
  '%s is not a date',
  (text) => {
    expect(readDates([text])).toEqual([null]);
  },
);

test('a season is reduced to its year and marked as approximate', () => {
  expect(readDates(['våren 2018'])).toEqual([
    { date: '2018-01-01', precision: 'year', isApproximate: true },
  ]);
});

test('a date without a year takes the year of its context', () => {
  expect(readDates(['12 maj'], 2019)).toEqual([{ date: '2019-05-12', precision: 'day' }]);
});

test('one date that can only be month first settles the whole column', () => {
  expect(readDates(['4/5/2024', '3/25/2024'])[0]).toEqual({ date: '2024-04-05', precision: 'day' });
});

test('a column that fits both orders is read day first, with both dates as choices', () => {
  const [reading] = readDates(['05/03/2024']);

  expect(reading?.choices?.map((choice) => choice.date)).toEqual(['2024-03-05', '2024-05-03']);
});

test('a column that mixes the orders leaves its ambiguous dates in doubt', () => {
  const readings = readDates(['25/3/2024', '26/3/2024', '3/27/2024', '4/5/2024']);

  expect(readings.map((reading) => reading?.choices !== undefined)).toEqual([
    false,
    false,
    false,
    true,
  ]);
});

test('two-digit dates are read in the order that keeps them within few years', () => {
  const readings = readDates(['05-03-24', '12-04-24', '19-06-24']);

  expect(readings.map((reading) => reading?.date)).toEqual([
    '2024-03-05',
    '2024-04-12',
    '2024-06-19',
  ]);
});
