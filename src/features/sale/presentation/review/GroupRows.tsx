import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, ChipGroup } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { t } from '@/infrastructure/localization/translate';
import { spacing } from '@/infrastructure/theme/metrics';
import { createThemedStyles } from '@/infrastructure/theme/useTheme';

import { getGroupName, type GroupItem } from './reviewSections';

interface GroupRowProps {
  group: GroupItem;
  onPress: () => void;
}

/** Explains a kind of question, and offers one answer for all its groups. */
export function KindRow({
  group: { kind, name, questions },
  onPress,
}: GroupRowProps): ReactElement {
  const styles = useStyles();
  const hasSharedAnswer = kind === 'condition' || kind === 'replacement';
  const groupCount = new Set(questions.map(getGroupName)).size;
  return (
    <View style={styles.kind}>
      <Text role="heading" variant="heading" color="primary">
        {name}
      </Text>
      <Text variant="small">{t(`sale.review.${kind}.message`)}</Text>
      {hasSharedAnswer && groupCount > 1 && (
        <ChipGroup>
          <Chip
            icon="check-all"
            label={t('sale.review.applyToKind', { number: questions.length })}
            onPress={onPress}
          />
        </ChipGroup>
      )}
    </View>
  );
}

export function ApplyToAllRow({ group, onPress }: GroupRowProps): ReactElement {
  const isAllTicked = group.questions.every((question) => question.isAnswered);
  const tickTitle = t(isAllTicked ? 'sale.review.redone.untickAll' : 'sale.review.redone.tickAll');
  const title = group.kind === 'redone' ? tickTitle : t('sale.review.applyToAll');
  return (
    <ListRow
      aria-label={`${title}: ${group.name}`}
      title={title}
      titleColor="link"
      leading={<Icon name="check-all" color="link" />}
      trailingIcon={null}
      onPress={onPress}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  kind: { gap: spacing.tiny, padding: spacing.margin, backgroundColor: colors.tint },
}));
