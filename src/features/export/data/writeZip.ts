import JSZip from 'jszip';

import { advanceTask, type TaskControl } from '@/lib/task';

export interface ZipSource {
  path: string;
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

/** Returns a zip whose bytes are valid until the next call. */
type VolumeBuilder = (sources: readonly ZipSource[], task: TaskControl) => Promise<Uint8Array>;

/** Lets slightly larger volumes fit in the buffer of the first. */
const BUFFER_HEADROOM = 1.1;

/** Returns a function that gives `byteCount` bytes of memory, the same on each call if they fit. */
function createReusableBuffer(): (byteCount: number) => Uint8Array {
  let buffer = new Uint8Array(0);
  return (byteCount) => {
    if (buffer.length < byteCount) buffer = new Uint8Array(Math.ceil(byteCount * BUFFER_HEADROOM));
    return buffer.subarray(0, byteCount);
  };
}

/**
 * Pauses after each file. JSZip schedules its work with `setImmediate`, which React Native runs as
 * a microtask, so the screen would otherwise freeze until the whole zip is done.
 */
function generateChunks(zip: JSZip, task: TaskControl): Promise<Uint8Array[]> {
  return new Promise((resolve, reject) => {
    const stream = zip.generateInternalStream({ type: 'uint8array', compression: 'DEFLATE' });
    const chunks: Uint8Array[] = [];
    let previousFile: string | null = null;
    stream.on('data', (chunk, { currentFile, percent }) => {
      chunks.push(chunk);
      if (currentFile === null || currentFile === previousFile) return;
      previousFile = currentFile;
      stream.pause();
      advanceTask(task, percent / 100).then(() => stream.resume(), reject);
    });
    stream.on('error', reject);
    stream.on('end', () => resolve(chunks));
    stream.resume();
  });
}

function joinChunks(
  chunks: readonly Uint8Array[],
  getBuffer: (byteCount: number) => Uint8Array,
): Uint8Array {
  const bytes = getBuffer(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * Compresses the texts that every volume holds, once. The volumes share two buffers, since the
 * garbage collector frees large arrays late and new ones for each volume double the peak memory.
 */
export async function createVolumeBuilder(
  textByPath: Record<string, string>,
  textTask: TaskControl,
): Promise<VolumeBuilder> {
  const textZip = new JSZip();
  for (const [path, text] of Object.entries(textByPath)) {
    textZip.file(path, new TextEncoder().encode(text));
  }
  const textChunks = await generateChunks(textZip, textTask);
  const textZipBytes = joinChunks(textChunks, (byteCount) => new Uint8Array(byteCount));
  const getSourceBuffer = createReusableBuffer();
  const getVolumeBuffer = createReusableBuffer();

  return async (sources, task) => {
    const zip = await JSZip.loadAsync(textZipBytes);
    const buffer = getSourceBuffer(sources.reduce((total, { byteCount }) => total + byteCount, 0));
    let offset = 0;
    for (const { path, byteCount, readBytes } of sources) {
      const bytes = buffer.subarray(offset, offset + byteCount);
      bytes.set(await readBytes());
      // JPEG and PDF files are compressed already.
      zip.file(path, bytes, { compression: 'STORE' });
      offset += byteCount;
    }
    return joinChunks(await generateChunks(zip, task), getVolumeBuffer);
  };
}
