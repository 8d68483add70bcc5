import JSZip from 'jszip';

import { inflateZipFile } from '@/lib/inflateZipFile';

import { ImportError, MAX_UNZIPPED_BYTES } from '../../domain/importError';

async function inflateFile(file: JSZip.JSZipObject, maxByteCount: number): Promise<Uint8Array> {
  const content = await inflateZipFile(file, maxByteCount);
  if (content === null) throw new ImportError('tooLargeUnzipped');
  return content;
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
