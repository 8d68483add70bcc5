import { inspectFile } from './sale';

const HOME = { purchasePrice: 2_000_000_00 };
const SCENARIO = { year: 2027, price: 3_000_000_00 };

function inspectSale(input: object) {
  const json = JSON.stringify({ home: HOME, saleScenario: SCENARIO, ...input });
  return inspectFile('sale.json', new TextEncoder().encode(json));
}

it('gives absent fields their defaults', () => {
  expect(inspectSale({})).toMatchObject({ gain: 1_000_000_00, tax: 220_000_00, taxSaved: 0 });
});

it('gives owners without a share the rest', () => {
  const home = { ...HOME, owners: [{ sharePct: 75 }, { deferredGain: 100_000_00 }] };

  expect(inspectSale({ home, saleScenario: { year: 2027, price: 1_800_000_00 } })).toMatchObject({
    tax: 11_000_00,
    deductibleLoss: 75_000_00,
  });
});

it.each([600_00, -600_00])("reads a refund's ROT of %d öre the same", (rotAmount) => {
  const entries = [
    { id: 1, date: '2026-01-01', amount: 10_000_00, rotAmount: 3_000_00, deductionClass: 'repair' },
    { amount: -2_000_00, rotAmount, refundOfEntryId: 1 },
  ];

  expect(inspectSale({ entries })).toMatchObject({ repairDeduction: 5_600_00 });
});

it('gives no gain without a price', () => {
  expect(inspectSale({ saleScenario: { year: 2027 } })).toMatchObject({ gain: null, tax: null });
});

it.each([
  [{ saleScenario: {} }, 'saleScenario.year'],
  [{ entries: [{ amount: 10.5 }] }, 'entries[0].amount'],
  [{ entries: [{ date: '2026-02-30' }] }, 'entries[0].date'],
  [{ entries: [{ conditionAtSale: 6 }] }, 'entries[0].conditionAtSale'],
  [{ entries: [{ id: 'a' }, { id: 'a' }] }, 'unique'],
  [{ home: { owners: [{ sharePct: 50 }, { sharePct: 40 }] } }, 'total 100'],
])('refuses %j', (input, expectedMessage) => {
  expect(() => inspectSale(input)).toThrow(expectedMessage);
});
