import { and, between, eq, isNotNull, isNull, not, or, type SQL, sql } from 'drizzle-orm';

import { listDuplicateIds } from '@/features/duplicates/data/listDuplicateIds';
import { type Database, isAnyOf } from '@/ledger/database';
import { findEntity, isLiveIn } from '@/ledger/readRecords';
import { HOME_RECORD_ID } from '@/ledger/records';
import { attachments, entries } from '@/ledger/schema/entryTables';
import { projects, rooms } from '@/ledger/schema/referenceTables';

import type { EntryFilter } from '../domain/entryFilter';
import { parseSearchQuery } from '../domain/parseSearchQuery';

function matchYear(year: number | null): SQL {
  if (year === null) return isNull(entries.date);
  return between(entries.date, `${year}-01-01`, `${year}-12-31`);
}

function matchReference(
  homeId: string,
  column: typeof entries.roomId | typeof entries.projectId,
  table: typeof rooms | typeof projects,
  id: string | null,
): SQL {
  if (id !== null) return eq(column, id);
  const liveIds = sql`select ${table.id} from ${table} where ${isLiveIn(table, homeId)}`;
  return sql`(${column} is null or ${column} not in (${liveIds}))`;
}

const PAYMENTS = sql`json_each(${entries.payments}) payment`;
const PAYMENT_OWNER_ID = sql`payment.value ->> 'ownerId'`;
const PAYMENT_AMOUNT = sql`payment.value ->> 'amount'`;

/** Parsing JSON costs more than searching its text, so only payments that include a 0 are parsed. */
function matchPayer(payerId: string): SQL | undefined {
  const hasText = (text: string): SQL => sql`instr(${entries.payments}, ${text}) > 0`;
  const isPayment = sql`${PAYMENT_OWNER_ID} = ${payerId} and ${PAYMENT_AMOUNT} <> 0`;
  return and(
    hasText(`"ownerId":"${payerId}"`),
    or(not(hasText('"amount":0')), sql`exists (select 1 from ${PAYMENTS} where ${isPayment})`),
  );
}

function matchUnassignedAmount(database: Database, homeId: string): SQL {
  const owners = findEntity(database, homeId, 'home', HOME_RECORD_ID)?.owners ?? [];
  const ownerIds = owners.map((owner) => owner.id);
  const isByOwner = isAnyOf(PAYMENT_OWNER_ID, ownerIds);
  return sql`(select total(${PAYMENT_AMOUNT}) from ${PAYMENTS} where ${isByOwner}) <> ${entries.amount}`;
}

export function hasAttachment(homeId: string): SQL {
  const isReceipt = and(isLiveIn(attachments, homeId), isNotNull(attachments.entryId));
  return sql`${entries.id} in (select ${attachments.entryId} from ${attachments} where ${isReceipt})`;
}

/**
 * `glob` skips to each occurrence of the first character, which is about twice as fast as `instr`
 * unless that character is a space. A leading space is therefore tested last.
 */
function matchText(text: string): SQL | undefined {
  const pattern = `*${text.trimStart().replace(/[*?[]/g, '[$&]')}*`;
  return and(
    sql`${entries.searchText} glob ${pattern}`,
    text.startsWith(' ') ? sql`instr(${entries.searchText}, ${text}) > 0` : undefined,
  );
}

function matchQuery(query: string): SQL | undefined {
  return and(...parseSearchQuery(query).map((term) => or(...term.map(matchText))));
}

/** The SQL condition for the live entries that match `filter` and the typed `query`. */
export function createEntryCondition(
  database: Database,
  homeId: string,
  filter: EntryFilter,
  query: string,
): SQL | undefined {
  const { year, roomId, projectId, companyId, partId, payerId, importBatchId, ids } = filter;
  const conditions = [
    isLiveIn(entries, homeId),
    year !== undefined && matchYear(year),
    roomId !== undefined && matchReference(homeId, entries.roomId, rooms, roomId),
    projectId !== undefined && matchReference(homeId, entries.projectId, projects, projectId),
    companyId !== undefined && eq(entries.companyId, companyId),
    partId !== undefined && eq(entries.partId, partId),
    typeof payerId === 'string' && matchPayer(payerId),
    payerId === null && matchUnassignedAmount(database, homeId),
    importBatchId !== undefined && eq(entries.importBatchId, importBatchId),
    ids !== undefined && isAnyOf(entries.id, ids),
    filter.isIncomplete && eq(entries.status, 'incomplete'),
    filter.hasNoReceipt && not(hasAttachment(homeId)),
    filter.isPossibleDuplicate && isAnyOf(entries.id, listDuplicateIds(database, homeId)),
    matchQuery(query),
  ];
  return and(...conditions.map((condition) => condition || undefined));
}
