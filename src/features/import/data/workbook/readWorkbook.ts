import { type ParsingOptions, read } from 'xlsx';

import type { ImportSource } from '@/ledger/records';
import { advanceTask, type TaskControl, TaskCancelledError } from '@/lib/task';

import { completeNumbersArchives } from './completeNumbersArchives';
import { convertWorkbook } from './convertWorkbook';
import { unzipWithLimit, zipUncompressed } from './unzipWithLimit';
import { ImportError } from '../../domain/importError';
import { assertFilledRowCount, type Sheet } from '../../domain/tables/sheet';

export interface SourceSheets {
  source: ImportSource;
  sheets: Sheet[];
}

/** Dates stay serial numbers, so that they never pass through a time zone. */
const READ_OPTIONS: ParsingOptions = {
  dense: true,
  cellNF: true,
  cellText: false,
  cellHTML: false,
};

/** Counts the rows of a sheet's XML whose last cell has content, without parsing it. */
function countFilledXmlRows(xml: Uint8Array): number {
  return new TextDecoder().decode(xml).split('</c></row>').length - 1;
}

async function readZippedWorkbook(bytes: Uint8Array, task: TaskControl): Promise<SourceSheets> {
  const files = await unzipWithLimit(bytes);
  const isNumbers = [...files.keys()].some((path) => path.endsWith('Document.iwa'));
  let rowCount = 0;
  for (const [path, content] of files) {
    if (/^xl\/worksheets\/[^/]+\.xml$/.test(path)) rowCount += countFilledXmlRows(content);
    // Files that start with another byte hold no table, and xlsx skips them too.
    if (path.endsWith('.iwa') && content[0] === 0)
      files.set(path, completeNumbersArchives(content));
  }
  assertFilledRowCount(rowCount);
  await advanceTask(task, 0.2);
  const packedBytes = await zipUncompressed(files);
  try {
    const sheets = convertWorkbook(read(packedBytes, READ_OPTIONS));
    return { source: isNumbers ? 'numbers' : 'xlsx', sheets };
  } catch (error) {
    throw isNumbers && !(error instanceof ImportError)
      ? new ImportError('unreadableNumbers')
      : error;
  }
}

function convertLibraryError(error: unknown): Error {
  if (error instanceof ImportError || error instanceof TaskCancelledError) return error;
  const message = error instanceof Error ? error.message : String(error);
  if (/password|encrypt/i.test(message)) return new ImportError('locked');
  return new ImportError(/unsupported|find workbook/i.test(message) ? 'unsupported' : 'damaged');
}

/**
 * Reads an Excel, OpenDocument or Numbers file. `content` is text for the HTML and XML tables that
 * some banks save as `.xls`.
 */
export async function readWorkbook(
  content: Uint8Array | string,
  task: TaskControl,
): Promise<SourceSheets> {
  try {
    if (typeof content !== 'string' && content[0] === 0x50) {
      return await readZippedWorkbook(content, task);
    }
    // Without `raw`, xlsx reads the text `99,90` as 9990.
    const options: ParsingOptions =
      typeof content === 'string' ? { type: 'string', raw: true } : {};
    const workbook = read(content, { ...READ_OPTIONS, ...options });
    return { source: 'xlsx', sheets: convertWorkbook(workbook) };
  } catch (error) {
    throw convertLibraryError(error);
  }
}
