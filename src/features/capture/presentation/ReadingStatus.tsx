import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { t } from '@/infrastructure/localization/translate';
import { spacing } from '@/infrastructure/theme/metrics';
import { useColors } from '@/infrastructure/theme/useTheme';

import type { ReceiptReadingState } from './useReceiptReading';

const APPEARANCES = {
  reading: { color: 'link', icon: null },
  read: { color: 'success', icon: 'check-circle' },
  noAmount: { color: 'warning', icon: 'alert-circle' },
  failed: { color: 'warning', icon: 'alert-circle' },
} as const;

/** Says how the reading of a receipt is going. It belongs beside the thumbnails. */
export function ReadingStatus({ state }: { state: ReceiptReadingState }): ReactElement | null {
  const colors = useColors();
  const status = state.reading?.amount === null ? 'noAmount' : state.status;

  useEffect(() => {
    if (status === 'idle') return;
    AccessibilityInfo.announceForAccessibility(t(`capture.status.${status}.title`));
  }, [status]);

  if (status === 'idle') return null;
  const { color, icon } = APPEARANCES[status];
  return (
    <View style={styles.row}>
      <View accessible style={styles.texts}>
        <View style={styles.row}>
          {icon ? (
            <Icon name={icon} size={18} color={color} />
          ) : (
            <ActivityIndicator color={colors[color]} aria-hidden />
          )}
          <Text variant="label" color={color} style={styles.texts}>
            {t(`capture.status.${status}.title`)}
          </Text>
        </View>
        <Text variant="caption" color="secondaryText">
          {t(`capture.status.${status}.message`)}
        </Text>
      </View>
      {status === 'reading' && (
        <IconButton
          icon="close-circle-outline"
          color="secondaryText"
          label={t('capture.status.cancel')}
          onPress={state.cancel}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  texts: { flex: 1, gap: 2 },
});
