import type { ReactElement } from 'react';

import { RowGroup } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { type FileType, getFileType } from '@/features/attachments/domain/fileTypes';
import { t } from '@/infrastructure/localization/translate';
import type { IncomingFile } from '@/infrastructure/services/captureServices';

const TYPE_ICONS: Record<FileType, IconName> = {
  pdf: 'file-pdf-box',
  image: 'image-outline',
  spreadsheet: 'file-table-outline',
  unknown: 'file-outline',
};

export function SharedFileList({ files }: { files: readonly IncomingFile[] }): ReactElement {
  return (
    <Section title={t('capture.shared.fileCount', { count: files.length })}>
      <RowGroup>
        {files.map(({ uri, name }) => (
          <ListRow
            key={uri}
            icon={TYPE_ICONS[getFileType(name)]}
            title={name}
            subtitle={t(`capture.shared.type.${getFileType(name)}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
