import JSZip from 'jszip';

import { advanceTask, type TaskControl } from '@/lib/task';

/**
 * Pauses after each file. JSZip schedules its work with `setImmediate`, which React Native runs as
 * a microtask, so the screen would otherwise freeze until the whole zip is done.
 */
function generateZip(zip: JSZip, task: TaskControl): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const stream = zip.generateInternalStream({ type: 'uint8array', compression: 'DEFLATE' });
    let previousFile: string | null = null;
    stream.on('data', (_, { currentFile, percent }) => {
      if (currentFile === null || currentFile === previousFile) return;
      previousFile = currentFile;
      stream.pause();
      advanceTask(task, percent / 100).then(() => stream.resume(), reject);
    });
    stream.accumulate().then(resolve, reject);
  });
}

export function zipTexts(
  textByPath: Record<string, string>,
  task: TaskControl,
): Promise<Uint8Array> {
  const zip = new JSZip();
  for (const [path, text] of Object.entries(textByPath)) {
    zip.file(path, new TextEncoder().encode(text));
  }
  return generateZip(zip, task);
}

/**
 * Returns a copy of `baseZip` with more files. What it already holds is not compressed again, and
 * the new files, which are JPEG and PDF, are not compressed at all.
 */
export async function extendZip(
  baseZip: Uint8Array,
  bytesByPath: ReadonlyMap<string, Uint8Array>,
  task: TaskControl,
): Promise<Uint8Array> {
  const zip = await JSZip.loadAsync(baseZip);
  for (const [path, bytes] of bytesByPath) zip.file(path, bytes, { compression: 'STORE' });
  return generateZip(zip, task);
}
