import JSZip from 'jszip';

import type { FileContent } from '@dev/standIns/createMemoryShareInbox';

export async function unzip({ bytes }: FileContent): Promise<Record<string, Uint8Array>> {
  const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
  const files: Record<string, Uint8Array> = {};
  for (const file of zip.filter((_, { dir }) => !dir)) {
    files[file.name] = await file.async('uint8array');
  }
  return files;
}

export async function createZip(files: Record<string, Uint8Array | string>): Promise<FileContent> {
  const zip = new JSZip();
  for (const [path, content] of Object.entries(files)) zip.file(path, content);
  const bytes = await zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
  return { name: 'Arkiv.zip', bytes };
}
