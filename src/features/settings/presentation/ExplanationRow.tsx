import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/components/hooks/useIsLargeText';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { spacing } from '@/infrastructure/theme/metrics';

interface ExplanationRowProps {
  icon: IconName;
  title: string;
  text: string;
}

export function ExplanationRow({ icon, title, text }: ExplanationRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View accessible style={styles.row}>
      {!isLargeText && <IconTile name={icon} />}
      <View style={styles.texts}>
        <Text variant="strong">{title}</Text>
        <Text variant="small" color="secondaryText">
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.gap, padding: spacing.margin },
  texts: { flex: 1, gap: 2 },
});
