import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { CardSegment } from '@/components/Card';
import { useContentPadding } from '@/components/Screen';

export interface CardGroup<Item> {
  key: string;
  header: ReactElement;
  items: readonly Item[];
}

interface CardListProps<Item> {
  groups: readonly CardGroup<Item>[];
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  header: ReactElement;
}

type ListItem<Item> =
  | { type: 'header'; key: string; header: ReactElement }
  | { type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

/** A virtualized screen of cards, each below its own header. An empty group is left out. */
export function CardList<Item>({
  groups,
  getItemKey,
  renderItem,
  header,
}: CardListProps<Item>): ReactElement {
  const contentPadding = useContentPadding();
  const listItems = groups.flatMap((group): ListItem<Item>[] => {
    const rows = group.items.map((item, index) => ({
      type: 'row' as const,
      key: getItemKey(item),
      item,
      isFirst: index === 0,
      isLast: index === group.items.length - 1,
    }));
    return rows.length === 0
      ? []
      : [{ type: 'header', key: group.key, header: group.header }, ...rows];
  });
  return (
    <FlashList
      data={listItems}
      keyExtractor={(listItem) => listItem.key}
      getItemType={(listItem) => listItem.type}
      ListHeaderComponent={header}
      contentContainerStyle={contentPadding}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item: listItem }) =>
        listItem.type === 'header' ? (
          listItem.header
        ) : (
          <CardSegment isFirst={listItem.isFirst} isLast={listItem.isLast}>
            {renderItem(listItem.item)}
          </CardSegment>
        )
      }
    />
  );
}
