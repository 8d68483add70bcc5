/** The container of a Numbers document: protobuf messages in Snappy-compressed chunks. */
import { ImportError, MAX_UNZIPPED_BYTES } from '../../domain/importError';

export interface Cursor {
  bytes: Uint8Array;
  offset: number;
}

export interface ProtobufField {
  number: number;
  /** A varint's value, or the content of any other field. */
  value: number | Uint8Array;
}

const LENGTH_DELIMITED = 2;
const FIXED_LENGTH_BY_WIRE_TYPE: Record<number, number> = { 1: 8, 5: 4 };
const CHUNK_LENGTH = 0x10000;

export function readBytes(cursor: Cursor, length: number): Uint8Array {
  cursor.offset += length;
  if (cursor.offset > cursor.bytes.length) throw new ImportError('damaged');
  return cursor.bytes.subarray(cursor.offset - length, cursor.offset);
}

function readLittleEndian(cursor: Cursor, length: number): number {
  return readBytes(cursor, length).reduceRight((value, byte) => value * 256 + byte, 0);
}

export function readVarint(cursor: Cursor): number {
  let value = 0;
  for (let scale = 1; ; scale *= 128) {
    const byte = readLittleEndian(cursor, 1);
    value += (byte % 128) * scale;
    if (byte < 128) return value;
  }
}

export function writeVarint(value: number): number[] {
  return value < 128 ? [value] : [(value % 128) + 128, ...writeVarint(Math.floor(value / 128))];
}

export function readFields(bytes: Uint8Array): ProtobufField[] {
  const cursor = { bytes, offset: 0 };
  const fields: ProtobufField[] = [];
  while (cursor.offset < bytes.length) {
    const tag = readVarint(cursor);
    const wireType = tag % 8;
    const size = FIXED_LENGTH_BY_WIRE_TYPE[wireType] ?? readVarint(cursor);
    const value = wireType === 0 ? size : readBytes(cursor, size);
    fields.push({ number: Math.floor(tag / 8), value });
  }
  return fields;
}

/** Encodes a varint field for a number, and a length-delimited field for bytes. */
export function writeField(number: number, value: number | readonly number[]): number[] {
  if (typeof value === 'number') return [...writeVarint(number * 8), ...writeVarint(value)];
  return [...writeVarint(number * 8 + LENGTH_DELIMITED), ...writeVarint(value.length), ...value];
}

export function concatBytes(parts: readonly ArrayLike<number>[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

function decompressSnappy(bytes: Uint8Array): Uint8Array {
  const cursor = { bytes, offset: 0 };
  const outputLength = readVarint(cursor);
  if (outputLength > MAX_UNZIPPED_BYTES) throw new ImportError('tooLargeUnzipped');
  const output = new Uint8Array(outputLength);
  let end = 0;
  while (cursor.offset < bytes.length) {
    const tag = readLittleEndian(cursor, 1);
    const [kind, size] = [tag & 3, tag >> 2];
    if (kind === 0) {
      const length = (size < 60 ? size : readLittleEndian(cursor, size - 59)) + 1;
      output.set(readBytes(cursor, length), end);
      end += length;
      continue;
    }
    const length = kind === 1 ? (size & 7) + 4 : size + 1;
    const highBits = kind === 1 ? (size >> 3) * 256 : 0;
    const distance = highBits + readLittleEndian(cursor, 2 ** (kind - 1));
    for (const copyEnd = end + length; end < copyEnd; end += 1) {
      output[end] = output[end - distance] ?? 0;
    }
  }
  return output;
}

export function decompressIwa(bytes: Uint8Array): Uint8Array {
  const cursor = { bytes, offset: 0 };
  const chunks: Uint8Array[] = [];
  while (cursor.offset < bytes.length) {
    readBytes(cursor, 1);
    chunks.push(decompressSnappy(readBytes(cursor, readLittleEndian(cursor, 3))));
  }
  return concatBytes(chunks);
}

/** Frames `bytes` as chunks of one Snappy literal each. */
export function writeIwa(bytes: Uint8Array): Uint8Array {
  const parts: ArrayLike<number>[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
    const literal = bytes.subarray(offset, offset + CHUNK_LENGTH);
    const lastIndex = literal.length - 1;
    const prefix = [...writeVarint(literal.length), 61 << 2, lastIndex & 0xff, lastIndex >> 8];
    const length = prefix.length + literal.length;
    parts.push([0, length & 0xff, (length >> 8) & 0xff, length >> 16], prefix, literal);
  }
  return concatBytes(parts);
}
