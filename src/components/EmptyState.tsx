import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/infrastructure/theme/metrics';

import type { IconName } from './Icon';
import { HouseIllustration } from './illustrations/HouseIllustration';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  /** The illustration's badge. Without it, the illustration shows a receipt. */
  icon?: IconName;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills its parent with an illustration and a message, for empty, finished and failed states. */
export function EmptyState({ title, message, icon, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <HouseIllustration icon={icon} />
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="secondaryText" align="center">
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    padding: spacing.margin,
  },
  actions: { alignSelf: 'stretch', gap: spacing.small, marginTop: spacing.small },
});
