import {
  concatBytes,
  type Cursor,
  decompressIwa,
  type ProtobufField,
  readBytes,
  readFields,
  readVarint,
  writeField,
  writeIwa,
  writeVarint,
} from './iwaFormat';

/** A `fixed32` field 1 that packs a column and a row. */
const packCell = (column: number, row: number): number[] => [0x0d, row, 0, column, 0];

/**
 * xlsx 0.20.3 throws on messages that omit an empty repeated field, which is valid protobuf. These
 * are the fields that it assumes, by message type, each with a value that changes nothing.
 */
const ASSUMED_FIELDS: Record<number, { number: number; value: number[] }> = {
  // TSWP.StorageArchive: the text of an empty rich-text cell.
  2001: { number: 3, value: [] },
  // TST.MergeRegionMapArchive: a merge of the first cell with itself.
  6144: { number: 1, value: [...writeField(1, packCell(0, 0)), ...writeField(2, packCell(1, 1))] },
};

function findVarint(fields: readonly ProtobufField[], number: number): number {
  const value = fields.find((field) => field.number === number)?.value;
  return typeof value === 'number' ? value : 0;
}

/** Reads one archive, and returns it with the assumed field added if its message lacks it. */
function completeArchive(cursor: Cursor): Uint8Array {
  const start = cursor.offset;
  const header = readFields(readBytes(cursor, readVarint(cursor)));
  const messages = header.flatMap(({ number, value }) => {
    if (number !== 2 || typeof value === 'number') return [];
    const info = readFields(value);
    return { type: findVarint(info, 1), content: readBytes(cursor, findVarint(info, 3)) };
  });
  const [message] = messages;
  const assumed = message && ASSUMED_FIELDS[message.type];
  if (!assumed || readFields(message.content).some(({ number }) => number === assumed.number)) {
    return cursor.bytes.subarray(start, cursor.offset);
  }
  const content = concatBytes([message.content, writeField(assumed.number, assumed.value)]);
  const info = [...writeField(1, message.type), ...writeField(3, content.length)];
  const newHeader = [...writeField(1, findVarint(header, 1)), ...writeField(2, info)];
  return concatBytes([writeVarint(newHeader.length), newHeader, content]);
}

/** Returns an `.iwa` file of a Numbers document with the fields that xlsx assumes. */
export function completeNumbersArchives(iwaFile: Uint8Array): Uint8Array {
  const cursor = { bytes: decompressIwa(iwaFile), offset: 0 };
  const archives: Uint8Array[] = [];
  while (cursor.offset < cursor.bytes.length) archives.push(completeArchive(cursor));
  return writeIwa(concatBytes(archives));
}
