import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { CardSegment } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/Section';
import { joinDetails } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import { spacing } from '@/infrastructure/theme/metrics';
import { formatMoney } from '@/lib/money';
import { truncateText } from '@/lib/text';

import { describeDoubt, formatRowPosition } from './describeRows';
import { PlannedRowView } from './PlannedRowView';
import type { ImportDraft } from '../../domain/draft';
import type { PlannedRow } from '../../domain/planImport';
import type { PreviewItem, PreviewSection } from '../../domain/previewItems';

interface PreviewListItemProps {
  item: PreviewItem;
  draft: ImportDraft;
  onOpen: (row: PlannedRow) => void;
  onToggle: (row: PlannedRow) => void;
  onExpand: (section: PreviewSection) => void;
}

const MAX_BADGE_LENGTH = 16;

function shortenCell(text: string): string {
  if (text.length <= MAX_BADGE_LENGTH) return text;
  return `${truncateText(text, MAX_BADGE_LENGTH - 1).trimEnd()}…`;
}

export function PreviewListItem({
  item,
  draft,
  onOpen,
  onToggle,
  onExpand,
}: PreviewListItemProps): ReactElement {
  if (item.type === 'heading') {
    return (
      <View style={styles.heading}>
        <SectionLabel
          title={t(`import.section.${item.section}`, { count: item.count })}
          value={item.total === undefined ? undefined : formatMoney(item.total)}
        />
      </View>
    );
  }
  if (item.type === 'showAll') {
    return (
      <CardSegment isFirst={false} isLast>
        <ListRow
          title={t('import.showAll', { count: item.count })}
          titleColor="link"
          trailingIcon="chevron-down"
          onPress={() => onExpand(item.section)}
        />
      </CardSegment>
    );
  }
  const { row, doubt } = item;
  const position = formatRowPosition(draft, row);
  return (
    <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
      {doubt ? (
        <ListRow
          title={joinDetails([position, row.values.company || row.values.description])}
          subtitle={`${t(`import.field.${doubt.field}`)}: ${describeDoubt(doubt, row.values)}`}
          detail={<Badge label={shortenCell(doubt.text)} />}
          onPress={() => onOpen(row)}
        />
      ) : (
        <PlannedRowView
          row={row}
          position={position}
          onOpen={() => onOpen(row)}
          onToggle={() => onToggle(row)}
        />
      )}
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.gap },
});
