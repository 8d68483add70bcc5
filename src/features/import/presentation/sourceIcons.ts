import type { IconName } from '@/components/Icon';
import type { ImportSource } from '@/ledger/records';

export const SOURCE_ICONS: Record<ImportSource, IconName> = {
  csv: 'file-delimited-outline',
  xlsx: 'file-table-outline',
  numbers: 'file-table-outline',
  pdf: 'file-document-outline',
  image: 'image-outline',
};
