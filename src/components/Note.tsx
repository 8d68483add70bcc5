import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/infrastructure/theme/metrics';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoteProps {
  children: string;
  icon?: IconName;
}

/** A quiet explanation or disclaimer below a card. */
export function Note({ children, icon = 'information-outline' }: NoteProps): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={18} color="secondaryText" />
      <Text variant="caption" color="secondaryText" style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.small, paddingHorizontal: spacing.tiny },
  text: { flex: 1 },
});
