import fc from 'fast-check';

import { deleteRecords } from '@/ledger/editRecords';
import type { Ledger } from '@/ledger/ledger';
import type { Entry } from '@/ledger/records';
import { createStorageServices, createTestLedger } from '@test/createTestLedger';
import {
  addAttachment,
  addCompany,
  addEntry,
  addHome,
  addProject,
  addRoom,
  ANNA,
  ERIK,
} from '@test/factories';

import { deleteEntries } from './deleteEntries';
import { listEntries, listEntryIds } from './listEntries';
import { listEntryYears } from './listEntryYears';
import type { EntryFilter } from '../domain/entryFilter';

let ledger: Ledger;
let homeId: string;

beforeEach(async () => {
  ledger = await createTestLedger();
  homeId = addHome(ledger, { owners: [ANNA, ERIK] });
});

const add = (overrides: Partial<Entry> = {}) => addEntry(ledger, homeId, overrides);
const loadPage = (limit = 100) => listEntries(ledger.database, homeId, {}, '', limit);
const filterIds = (filter: EntryFilter) => listEntryIds(ledger.database, homeId, filter, '').sort();
const searchIds = (query: string) => listEntryIds(ledger.database, homeId, {}, query);

describe('grouping', () => {
  it('lists undated entries first and a year-only entry below the months of its year', () => {
    add({ date: '2013-12-31' });
    add({ date: '2014-01-01', datePrecision: 'year' });
    add({ date: '2014-01-01' });
    add({ date: '2014-03-01', datePrecision: 'month' });
    add({ date: null });

    const keys = loadPage().groups.map((group) => group.key);

    expect(keys).toEqual(['undated', '2014-03', '2014-01', '2014', '2013-12']);
  });

  it('subtracts a refund from its month', () => {
    add({ amount: 1_000_00 });
    add({ amount: -250_00 });

    expect(loadPage().groups[0]?.total).toBe(750_00);
  });

  it('gives the same totals whatever the size of the page', () => {
    const dateArbitrary = fc.constantFrom<Partial<Entry>>(
      { date: null },
      { date: '2014-01-01', datePrecision: 'year' },
      { date: '2014-01-01', datePrecision: 'month' },
      { date: '2014-01-01' },
      { date: '2014-01-31' },
      { date: '2014-02-01' },
    );
    const amountArbitrary = fc.option(fc.integer({ min: -1e6, max: 1e6 }));
    const rowsArbitrary = fc.array(fc.tuple(dateArbitrary, amountArbitrary), { maxLength: 10 });

    fc.assert(
      fc.property(rowsArbitrary, fc.integer({ min: 1, max: 10 }), (rows, limit) => {
        homeId = addHome(ledger);
        for (const [date, amount] of rows) add({ ...date, amount });

        const [page, whole] = [loadPage(limit), loadPage()];

        expect(page.groups.map(({ key, total }) => [key, total])).toEqual(
          whole.groups.slice(0, page.groups.length).map(({ key, total }) => [key, total]),
        );
        expect(page).toMatchObject({
          total: whole.total,
          entryCount: rows.length,
          hasMore: rows.length > limit,
        });
      }),
      { numRuns: 40 },
    );
  });

  it('names the missing fields of a row', () => {
    add({ date: null, deductionClass: 'unset' });

    const [entry] = loadPage().groups[0]!.entries;

    expect(entry?.missingFields).toEqual(['date', 'company', 'deductionClass']);
  });

  it('leaves out deleted entries and other homes', () => {
    deleteEntries(ledger, homeId, [add()]);
    addEntry(ledger, addHome(ledger));

    expect(loadPage().entryCount).toBe(0);
  });
});

describe('search', () => {
  it.each(['SÖDERS', 'söders', 'soders', 'TAKOMLÄGGNING', 'råspont', 'garage söders'])(
    'finds the company, description or recognized text by "%s"',
    (query) => {
      const id = add({
        companyId: addCompany(ledger, homeId, 'Söders Tak AB'),
        description: 'Takomläggning, garage',
        recognizedText: 'RÅSPONT 20x95',
      });
      add({ description: 'Garage' });

      expect(searchIds(query)).toEqual([id]);
    },
  );

  it.each([
    ['12500', 12_500_00],
    ['12 500', 12_500_00],
    ['12\u00a0500 kr', 12_500_00],
    ['12.500', 12_500_00],
    ['12500,00', 12_500_00],
    ['12 500:-', 12_500_00],
    ['12 50', 12_500_00],
    ['249.50 kr', 249_50],
    ['249,5', 249_50],
    ['249kr', 249_50],
    ['-438', -438_00],
    ['438', -438_00],
  ])('finds an amount typed as "%s"', (query, amount) => {
    const id = add({ amount });
    add({ amount: 777_00 });

    expect(searchIds(query)).toEqual([id]);
  });

  it('finds the amount paid after ROT', () => {
    const id = add({ amount: 12_500_00, rotAmount: 3_000_00 });

    expect(searchIds('9 500 kr')).toEqual([id]);
  });

  it('does not match the end of a larger amount when a unit is typed', () => {
    add({ amount: 12_500_00 });

    expect(searchIds('500 kr')).toEqual([]);
  });

  it('does not read a grouped amount as two numbers', () => {
    add({ amount: 500_00, description: '12 reglar' });

    expect(searchIds('12 500')).toEqual([]);
  });

  it.each(['%', '_', '*', '?', '[', '[0]', '\\', "'"])('treats %s as plain text', (character) => {
    const id = add({ description: `Rabatt 20${character}` });
    add({ description: 'Rabatt 200' });

    expect(searchIds(`20${character}`)).toEqual([id]);
  });
});

describe('filters', () => {
  it('selects a year with its year-only entries', () => {
    add({ id: 'a', date: '2014-01-01', datePrecision: 'year' });
    add({ id: 'b', date: '2014-12-31' });
    add({ date: '2015-01-01' });

    expect(filterIds({ year: 2014 })).toEqual(['a', 'b']);
  });

  it('selects undated entries for a null year', () => {
    const id = add({ date: null });
    add();

    expect(filterIds({ year: null })).toEqual([id]);
  });

  it('offers each year once, newest first, and then the undated', () => {
    for (const date of ['2014-02-01', null, '2020-01-01', '2014-05-01']) add({ date });

    expect(listEntryYears(ledger.database, homeId)).toEqual([2020, 2014, null]);
  });

  it('requires every condition', () => {
    const [roomId, projectId] = [addRoom(ledger, homeId, 'Kök'), addProject(ledger, homeId)];
    const id = add({ roomId, projectId });
    add({ roomId });
    add({ projectId });

    expect(filterIds({ roomId, projectId })).toEqual([id]);
  });

  it('counts an entry in a deleted room as unassigned', () => {
    const deletedRoomId = addRoom(ledger, homeId, 'Hall');
    add({ id: 'a', roomId: deletedRoomId });
    add({ id: 'b' });
    add({ roomId: addRoom(ledger, homeId, 'Kök') });
    deleteRecords(ledger, homeId, 'room', [deletedRoomId]);

    expect(filterIds({ roomId: null })).toEqual(['a', 'b']);
  });

  it('selects the entries of which an owner paid any part', () => {
    const payments = [
      { ownerId: ANNA.id, amount: 7_000_00 },
      { ownerId: ERIK.id, amount: 3_000_00 },
    ];
    const id = add({ payments });
    add();

    expect(filterIds({ payerId: ERIK.id })).toEqual([id]);
  });

  it.each([
    [ANNA.id, ['a']],
    [ERIK.id, []],
  ])('does not count a payment of 0 for payer %s', (payerId, expectedIds) => {
    const payments = [
      { ownerId: ANNA.id, amount: 10_000_00 },
      { ownerId: ERIK.id, amount: 0 },
    ];
    add({ id: 'a', payments });

    expect(filterIds({ payerId })).toEqual(expectedIds);
  });

  it('selects what no current owner has paid for a null payer', () => {
    add({ id: 'a', payments: [{ ownerId: 'former', amount: 10_000_00 }] });
    add({ id: 'b', payments: [{ ownerId: ANNA.id, amount: 1_00 }] });
    add();

    expect(filterIds({ payerId: null })).toEqual(['a', 'b']);
  });

  it('selects incomplete entries', () => {
    const companyId = addCompany(ledger, homeId, 'Jula');
    const id = add({ companyId, date: null });
    add({ companyId });

    expect(filterIds({ isIncomplete: true })).toEqual([id]);
  });

  it('counts an entry whose only attachment was removed as having no receipt', async () => {
    const attach = (entryId: string) =>
      addAttachment(ledger, createStorageServices(), homeId, Uint8Array.of(1), { entryId });
    const id = add();
    deleteRecords(ledger, homeId, 'attachment', [(await attach(id)).id]);
    await attach(add());

    expect(filterIds({ hasNoReceipt: true })).toEqual([id]);
  });

  it('selects both entries of a possible duplicate', () => {
    add({ id: 'a' });
    add({ id: 'b' });
    add({ amount: 5_00 });

    expect(filterIds({ isPossibleDuplicate: true })).toEqual(['a', 'b']);
  });
});
