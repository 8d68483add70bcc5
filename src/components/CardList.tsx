import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/infrastructure/theme/metrics';

import { CardSegment } from './Card';
import { useContentPadding } from './Screen';
import { SectionLabel } from './Section';

export interface CardListSection<Item> {
  title?: string;
  /** A total at the trailing edge of the title. */
  value?: string;
  items: readonly Item[];
}

interface CardListProps<Item> {
  sections: readonly CardListSection<Item>[];
  renderRow: (item: Item) => ReactElement;
  /** Scrolls with the list. Its children stand a gap apart, as in a `Screen`. */
  header?: ReactNode;
}

/** A virtualized screen body with one card of rows per section. Empty sections are left out. */
export function CardList<Item extends { id: string }>({
  sections,
  renderRow,
  header,
}: CardListProps<Item>): ReactElement {
  const contentPadding = useContentPadding();
  const rows = sections.flatMap((section) =>
    section.items.map((item, index) => ({ section, item, index })),
  );
  return (
    <FlashList
      data={rows}
      keyExtractor={({ item }) => item.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentPadding}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      renderItem={({ item: { section, item, index } }) => {
        const isLast = index === section.items.length - 1;
        return (
          <View style={isLast && styles.lastRow}>
            {index === 0 && section.title && (
              <SectionLabel title={section.title} value={section.value} />
            )}
            <CardSegment isFirst={index === 0} isLast={isLast}>
              {renderRow(item)}
            </CardSegment>
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap, paddingBottom: spacing.gap },
  lastRow: { paddingBottom: spacing.gap },
});
