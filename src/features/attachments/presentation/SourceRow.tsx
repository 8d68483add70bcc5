import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { t } from '@/infrastructure/localization/translate';

export const SOURCE_ICONS = {
  camera: 'camera-outline',
  library: 'image-multiple-outline',
  files: 'folder-outline',
} as const;

interface SourceRowProps {
  source: keyof typeof SOURCE_ICONS;
  onPress: () => void;
}

/** One way to add an attachment. */
export function SourceRow({ source, onPress }: SourceRowProps): ReactElement {
  return (
    <ListRow
      icon={SOURCE_ICONS[source]}
      title={t(`attachments.source.${source}`)}
      subtitle={t(`attachments.source.${source}Hint`)}
      onPress={onPress}
    />
  );
}
