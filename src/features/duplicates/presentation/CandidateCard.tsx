import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import {
  AttachmentThumbnail,
  THUMBNAIL_SIZE,
} from '@/features/attachments/presentation/AttachmentThumbnail';
import { t } from '@/infrastructure/localization/translate';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/infrastructure/theme/metrics';
import { createThemedStyles } from '@/infrastructure/theme/useTheme';

import type { ComparedEntry } from '../data/loadDuplicatePair';

interface CandidateCardProps {
  name: string;
  entry: ComparedEntry;
  isKept: boolean;
  /** Without it, the card offers no choice. */
  onKeep?: () => void;
}

const MAX_FONT_SCALE = 1.3;

function describeOrigin({ attachments, importBatchId }: ComparedEntry): string {
  if (attachments.length > 0) return t('duplicates.receiptCount', { count: attachments.length });
  return t(importBatchId === null ? 'duplicates.noReceipt' : 'duplicates.imported');
}

/** The head of a column: the entry's receipt, a link to it, and the choice to keep it. */
export function CandidateCard({ name, entry, isKept, onKeep }: CandidateCardProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const origin = describeOrigin(entry);
  const [attachment] = entry.attachments;
  return (
    <View style={[styles.card, onKeep && isKept && styles.keptCard]}>
      <Touchable
        aria-label={t('duplicates.open', { name, origin })}
        onPress={() => navigation.navigate('EntryForm', { entryId: entry.id })}
        style={styles.preview}
      >
        {attachment ? (
          <AttachmentThumbnail attachment={attachment} />
        ) : (
          <View style={styles.placeholder}>
            <Icon name="receipt-text-remove-outline" size={28} color="secondaryText" />
          </View>
        )}
        <View style={styles.link}>
          <Text
            variant="caption"
            color="link"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.text}
          >
            {origin}
          </Text>
          <Icon name="chevron-right" size={16} color="link" />
        </View>
      </Touchable>
      {onKeep && (
        <Touchable
          role="radio"
          aria-checked={isKept}
          aria-label={`${t('duplicates.keep')}: ${name}`}
          onPress={onKeep}
          style={styles.choice}
        >
          <Icon
            name={isKept ? 'check-circle' : 'circle-outline'}
            color={isKept ? 'primary' : 'secondaryText'}
          />
          <Text
            variant={isKept ? 'label' : 'small'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.text}
          >
            {t('duplicates.keep')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flex: 1,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  keptCard: { borderColor: colors.primary, backgroundColor: colors.tint },
  preview: { flexGrow: 1, alignItems: 'center', gap: spacing.small, padding: spacing.gap },
  placeholder: {
    ...THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.input,
  },
  link: { flexDirection: 'row', alignItems: 'center' },
  choice: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gap,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  text: { flexShrink: 1 },
}));
