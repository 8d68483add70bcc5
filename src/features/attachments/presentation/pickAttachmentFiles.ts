import type { IncomingFile, Pickers } from '@/infrastructure/services/captureServices';

export type PickerSource = 'library' | 'files';

export function pickAttachmentFiles(
  pickers: Pickers,
  source: PickerSource,
): Promise<IncomingFile[]> {
  if (source === 'library') return pickers.pickImages({ allowsMultiple: true });
  return pickers.pickFiles({ mimeTypes: ['application/pdf', 'image/*'], allowsMultiple: true });
}
