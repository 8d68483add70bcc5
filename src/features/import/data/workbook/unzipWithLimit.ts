import JSZip from 'jszip';

import { ImportError, MAX_UNZIPPED_BYTES } from '../../domain/importError';

declare module 'jszip' {
  // Documented in JSZip's ZipObject API, but missing from its type declarations.
  interface JSZipObject {
    internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
  }
}

/** Inflates in chunks and stops at `maxByteCount`, since the sizes in a zip's headers can lie. */
function inflateFile(file: JSZip.JSZipObject, maxByteCount: number): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const stream = file.internalStream('uint8array');
    let byteCount = 0;
    stream.on('data', (chunk) => {
      byteCount += chunk.length;
      if (byteCount <= maxByteCount) return;
      stream.pause();
      reject(new ImportError('tooLargeUnzipped'));
    });
    stream.accumulate().then(resolve, reject);
  });
}

/** Returns the files of a zip by path. A Numbers package keeps them in an inner `Index.zip`. */
export async function unzipWithLimit(
  bytes: Uint8Array,
  maxByteCount = MAX_UNZIPPED_BYTES,
): Promise<Map<string, Uint8Array>> {
  const outerZip = await JSZip.loadAsync(bytes);
  const [indexFile] = outerZip.file(/(?:^|\/)Index\.zip$/);
  const zip = indexFile
    ? await JSZip.loadAsync(await inflateFile(indexFile, maxByteCount))
    : outerZip;
  if (outerZip.file(/\.iwpv2$/).length > 0) throw new ImportError('locked');
  const files = new Map<string, Uint8Array>();
  let remainingByteCount = maxByteCount;
  for (const file of zip.filter((_, { dir }) => !dir)) {
    const content = await inflateFile(file, remainingByteCount);
    remainingByteCount -= content.length;
    files.set(file.name, content);
  }
  return files;
}

/** Packs `files` without compression, so that xlsx does not inflate them a second time. */
export function zipUncompressed(files: ReadonlyMap<string, Uint8Array>): Promise<Uint8Array> {
  const zip = new JSZip();
  for (const [path, content] of files) zip.file(path, content, { createFolders: false });
  return zip.generateAsync({ type: 'uint8array', compression: 'STORE' });
}
