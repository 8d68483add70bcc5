import type JSZip from 'jszip';

declare module 'jszip' {
  // Documented in JSZip's ZipObject API, but missing from its type declarations.
  interface JSZipObject {
    internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
  }
}

/** Resolves with null as soon as the content exceeds `maxByteCount`. A zip's headers can lie. */
export function inflateZipFile(
  file: JSZip.JSZipObject,
  maxByteCount: number,
): Promise<Uint8Array | null> {
  return new Promise((resolve, reject) => {
    const stream = file.internalStream('uint8array');
    let byteCount = 0;
    stream.on('data', (chunk) => {
      byteCount += chunk.length;
      if (byteCount <= maxByteCount) return;
      stream.pause();
      resolve(null);
    });
    stream.accumulate().then(resolve, reject);
  });
}
