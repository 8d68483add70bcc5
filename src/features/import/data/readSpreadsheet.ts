import { MAX_FILE_BYTES } from '@/ledger/records';
import { advanceTask, type TaskControl } from '@/lib/task';

import { createDraft, createDraftTable, type DraftTable, type ImportDraft } from '../domain/draft';
import { ImportError } from '../domain/importError';
import type { SourceSheets } from './workbook/readWorkbook';
import type { ImportContext } from '../domain/mapping/suggestMapping';
import { findTables } from '../domain/tables/findTables';
import { parseCsv } from '../domain/tables/parseCsv';
import { assertFilledRowCount, assertSheetLimits } from '../domain/tables/sheet';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** The container of `.xls` files and of password-protected `.xlsx` files. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const [LINE_FEED, CARRIAGE_RETURN, QUOTE] = [0x0a, 0x0d, 0x22];
const SNIFF_LENGTH = 2_000;

function hasSignature(bytes: Uint8Array, signature: readonly number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

/** Counts the CSV rows that have a digit, so that a huge file is refused before it is decoded. */
function countRowsWithDigits(bytes: Uint8Array): number {
  let [rowCount, hasDigit, isQuoted] = [0, false, false];
  for (let index = 0; index < bytes.length; index += 1) {
    const byte = bytes[index] ?? 0;
    if (byte === QUOTE) isQuoted = !isQuoted;
    else if (byte >= 0x30 && byte <= 0x39) hasDigit = true;
    else if (hasDigit && !isQuoted && (byte === LINE_FEED || byte === CARRIAGE_RETURN)) {
      rowCount += 1;
      hasDigit = false;
    }
  }
  return rowCount;
}

/** Loads xlsx and jszip only when a workbook needs them. */
async function loadWorkbook(
  content: Uint8Array | string,
  task: TaskControl,
): Promise<SourceSheets> {
  const { readWorkbook } = await import('./workbook/readWorkbook');
  return readWorkbook(content, task);
}

/** The content decides the format, since a file's name is often wrong or missing. */
async function readSheets(bytes: Uint8Array, task: TaskControl): Promise<SourceSheets> {
  if (bytes.length > MAX_FILE_BYTES) throw new ImportError('tooLarge');
  if (hasSignature(bytes, ZIP_SIGNATURE) || hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    return loadWorkbook(bytes, task);
  }
  assertFilledRowCount(countRowsWithDigits(bytes));
  // The encoding tables are large, so they are not evaluated at start-up.
  const { decodeText } = await import('@/lib/decodeText');
  const text = decodeText(bytes);
  const start = text.slice(0, SNIFF_LENGTH).trimStart();
  if (/^\{.*"doc_id"|^https?:\/\/docs\.google\S+\s*$/s.test(start)) throw new ImportError('link');
  const controlCount = start.match(/[^\P{Cc}\s]/gu)?.length ?? 0;
  if (controlCount * 20 > start.length || /^(?:%PDF-|\{\s*["\\]|\[\s*\{)/.test(start)) {
    throw new ImportError('unsupported');
  }
  if (/^<(?:\?xml|!doctype|html|table|meta)/i.test(start)) return loadWorkbook(text, task);
  await advanceTask(task, 0.3);
  return { source: 'csv', sheets: [parseCsv(text)] };
}

/** The pipeline that every source shares: finds the tables, suggests mappings and reads the rows. */
export async function convertSheetsToDraft(
  fileName: string,
  { source, sheets }: SourceSheets,
  context: ImportContext,
  task: TaskControl,
): Promise<ImportDraft> {
  assertSheetLimits(sheets);
  const draftTables: DraftTable[] = [];
  for (const [index, sheet] of sheets.entries()) {
    await advanceTask(task, 0.6 + (0.4 * index) / sheets.length);
    for (const table of findTables(sheet)) draftTables.push(createDraftTable(table, context));
  }
  return createDraft({ fileName, source }, draftTables, context);
}

/** Reads a CSV, TSV, Excel, OpenDocument or Numbers file. Throws `ImportError` on a refusal. */
export async function readSpreadsheet(
  fileName: string,
  bytes: Uint8Array,
  context: ImportContext,
  task: TaskControl,
): Promise<ImportDraft> {
  return convertSheetsToDraft(fileName, await readSheets(bytes, task), context, task);
}
