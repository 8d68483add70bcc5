import { createBuildingPart } from '@/features/building-parts/domain/buildingPart';
import { type EntryTotals, sumEntries } from '@/features/entries/domain/entryTotals';
import { PART_KINDS } from '@/ledger/records';
import { groupBy } from '@/lib/groupBy';

import type { EntryRow } from './entryRows';
import { type CsvColumn, formatCsv } from './formatCsv';
import { PART_NAMES, PROJECT_STATE_NAMES } from './wording';
import { createNameLookup, type ExportedEntry, type HomeContent } from '../homeContent';

/** The count and the sums of the entries whose `field` refers to a row. */
function createTotalColumns(
  entries: readonly ExportedEntry[],
  field: 'companyId' | 'roomId' | 'projectId',
): CsvColumn<{ id: string }>[] {
  const entriesById = groupBy(entries, (entry) => entry[field]);
  const getTotals = (id: string): EntryTotals => sumEntries(entriesById.get(id) ?? []);
  return [
    ['Antal utgifter', ({ id }) => getTotals(id).entryCount],
    ['Belopp inkl. moms', ({ id }) => ({ amount: getTotals(id).amount })],
    ['Belopp efter ROT', ({ id }) => ({ amount: getTotals(id).amountAfterRot })],
  ];
}

function sortByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  const collator = new Intl.Collator('sv');
  return [...items].sort((first, second) => collator.compare(first.name, second.name));
}

export function formatCompaniesCsv({ companies, entries }: HomeContent): string {
  return formatCsv(sortByName(companies), [
    ['Företag', (company) => company.name],
    ['Telefon', (company) => company.phone],
    ['Organisationsnummer', (company) => company.orgNumber],
    ...createTotalColumns(entries, 'companyId'),
  ]);
}

export function formatRoomsCsv({ rooms, entries }: HomeContent): string {
  return formatCsv(sortByName(rooms), [
    ['Rum', (room) => room.name],
    ...createTotalColumns(entries, 'roomId'),
  ]);
}

export function formatPaintCsv(
  { paintRecords, rooms }: HomeContent,
  rows: readonly EntryRow[],
): string {
  const getRoomName = createNameLookup(rooms);
  const rowById = new Map<string | null, EntryRow>(rows.map((row) => [row.entry.id, row]));
  return formatCsv(paintRecords, [
    ['Rum', (paint) => getRoomName(paint.roomId)],
    ['Yta', (paint) => paint.surface],
    ['Kulör', (paint) => paint.colourCode],
    ['Märke', (paint) => paint.brand],
    ['Glans', (paint) => paint.gloss],
    ['Utgift nr', (paint) => rowById.get(paint.entryId)?.number ?? null],
  ]);
}

export function formatProjectsCsv({ projects, entries }: HomeContent): string {
  return formatCsv(sortByName(projects), [
    ['Projekt', (project) => project.name],
    ['Status', (project) => PROJECT_STATE_NAMES[project.state]],
    ['År', (project) => project.year],
    ['Budget', (project) => ({ amount: project.budget })],
    ...createTotalColumns(entries, 'projectId'),
  ]);
}

export function formatBuildingPartsCsv(
  { buildingParts, entries }: HomeContent,
  currentYear: number,
): string {
  const parts = PART_KINDS.map((kind) => {
    const storedPart = buildingParts.find((part) => part.id === kind);
    const linkedEntries = entries.filter((entry) => entry.partId === kind);
    return createBuildingPart(kind, storedPart, linkedEntries, currentYear);
  });
  return formatCsv(parts, [
    ['Byggdel', (part) => PART_NAMES[part.kind]],
    ['Senast gjord', (part) => part.lastDoneYear],
    ['Ålder i år', (part) => part.age],
    ['Genomsnittlig livslängd i år', (part) => part.typicalLifeYears],
  ]);
}
