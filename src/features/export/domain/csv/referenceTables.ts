import { createBuildingPart } from '@/features/building-parts/domain/buildingPart';
import { type EntryTotals, sumEntries } from '@/features/entries/domain/entryTotals';
import { type LedgerRecord, PART_KINDS } from '@/ledger/records';
import { groupBy } from '@/lib/groupBy';

import type { EntryRow } from './entryRows';
import { type CsvColumn, formatCsv } from './formatCsv';
import { PART_NAMES, PROJECT_STATE_NAMES } from './wording';
import { createNameLookup, listLiveEntities } from '../homeContent';

type Records = readonly LedgerRecord[];
type Rows = readonly EntryRow[];

/** The count and the sums of the entries whose `field` refers to a row. */
function createTotalColumns(
  rows: Rows,
  field: 'companyId' | 'roomId' | 'projectId',
): CsvColumn<{ id: string }>[] {
  const entries = rows.map((row) => row.entry);
  const entriesById = groupBy(entries, (entry) => entry[field]);
  const getTotals = (id: string): EntryTotals => sumEntries(entriesById.get(id) ?? []);
  return [
    ['Antal utgifter', ({ id }) => getTotals(id).entryCount],
    ['Belopp inkl. moms', ({ id }) => ({ amount: getTotals(id).amount })],
    ['Belopp efter ROT', ({ id }) => ({ amount: getTotals(id).amountAfterRot })],
  ];
}

function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  const collator = new Intl.Collator('sv');
  return items.sort((first, second) => collator.compare(first.name, second.name));
}

export function formatCompaniesCsv(records: Records, rows: Rows): string {
  return formatCsv(sortByName(listLiveEntities(records, 'company')), [
    ['Företag', (company) => company.name],
    ['Telefon', (company) => company.phone],
    ['Organisationsnummer', (company) => company.orgNumber],
    ...createTotalColumns(rows, 'companyId'),
  ]);
}

export function formatRoomsCsv(records: Records, rows: Rows): string {
  return formatCsv(sortByName(listLiveEntities(records, 'room')), [
    ['Rum', (room) => room.name],
    ...createTotalColumns(rows, 'roomId'),
  ]);
}

export function formatPaintCsv(records: Records, rows: Rows): string {
  const getRoomName = createNameLookup(listLiveEntities(records, 'room'));
  const rowById = new Map<string | null, EntryRow>(rows.map((row) => [row.entry.id, row]));
  return formatCsv(listLiveEntities(records, 'paintRecord'), [
    ['Rum', (paint) => getRoomName(paint.roomId)],
    ['Yta', (paint) => paint.surface],
    ['Kulör', (paint) => paint.colourCode],
    ['Märke', (paint) => paint.brand],
    ['Glans', (paint) => paint.gloss],
    ['Utgift nr', (paint) => rowById.get(paint.entryId)?.number ?? null],
  ]);
}

export function formatProjectsCsv(records: Records, rows: Rows): string {
  return formatCsv(sortByName(listLiveEntities(records, 'project')), [
    ['Projekt', (project) => project.name],
    ['Status', (project) => PROJECT_STATE_NAMES[project.state]],
    ['År', (project) => project.year],
    ['Budget', (project) => ({ amount: project.budget })],
    ...createTotalColumns(rows, 'projectId'),
  ]);
}

export function formatBuildingPartsCsv(records: Records, rows: Rows, currentYear: number): string {
  const storedParts = listLiveEntities(records, 'buildingPart');
  const parts = PART_KINDS.map((kind) => {
    const storedPart = storedParts.find((part) => part.id === kind);
    const linkedEntries = rows.map((row) => row.entry).filter((entry) => entry.partId === kind);
    return createBuildingPart(kind, storedPart, linkedEntries, currentYear);
  });
  return formatCsv(parts, [
    ['Byggdel', (part) => PART_NAMES[part.kind]],
    ['Senast gjord', (part) => part.lastDoneYear],
    ['Ålder i år', (part) => part.age],
    ['Genomsnittlig livslängd i år', (part) => part.typicalLifeYears],
  ]);
}
