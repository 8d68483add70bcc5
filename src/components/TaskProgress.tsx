import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { formatPercentage } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import { spacing } from '@/infrastructure/theme/metrics';
import { useColors } from '@/infrastructure/theme/useTheme';

import { Button } from './Button';
import { Card } from './Card';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface TaskProgressProps {
  title: string;
  /** 0–1. Without it, only the activity indicator shows. */
  fraction?: number;
  onCancel?: () => void;
}

export function TaskProgress({ title, fraction, onCancel }: TaskProgressProps): ReactElement {
  const colors = useColors();
  return (
    <Card>
      <View accessible role="progressbar" aria-label={title} style={styles.status}>
        <ActivityIndicator color={colors.primary} aria-hidden />
        <Text variant="strong" style={styles.title}>
          {title}
        </Text>
        {fraction !== undefined && (
          <Text variant="small" color="secondaryText" isNumeric>
            {formatPercentage(Math.round(fraction * 100))}
          </Text>
        )}
      </View>
      {fraction !== undefined && <ProgressBar fraction={fraction} />}
      {onCancel && <Button variant="plain" label={t('common.cancel')} onPress={onCancel} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  title: { flex: 1 },
});
