import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardList } from '@/components/CardList';
import { Footer } from '@/components/Footer';
import { ListRow } from '@/components/ListRow';
import { t } from '@/infrastructure/localization/translate';

import { getBaseName } from '../domain/fileNames';

interface MissingFileListProps {
  files: readonly { path: string; explanation?: string }[];
  /** Scrolls with the list. */
  children: ReactNode;
  footer: ReactNode;
}

/** A screen body that names each missing attachment below `children`. */
export function MissingFileList({ files, children, footer }: MissingFileListProps): ReactElement {
  const items = files.map((file) => ({ ...file, id: file.path }));
  return (
    <View style={styles.screen}>
      <CardList
        header={children}
        sections={[{ title: t('export.missingFiles'), value: String(items.length), items }]}
        renderRow={({ path, explanation }) => (
          <ListRow
            icon="file-question-outline"
            iconTone="warning"
            title={getBaseName(path)}
            titleVariant="body"
            subtitle={explanation}
          />
        )}
      />
      <Footer>{footer}</Footer>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
