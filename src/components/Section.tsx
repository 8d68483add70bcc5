import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/infrastructure/theme/metrics';

import { Text } from './Text';

interface SectionLabelProps {
  title: string;
  /** A total or a count at the trailing edge. */
  value?: string;
}

export function SectionLabel({ title, value }: SectionLabelProps): ReactElement {
  return (
    <View style={styles.label}>
      <Text role="heading" variant="captionStrong" color="secondaryText" style={styles.title}>
        {title}
      </Text>
      {value ? (
        <Text variant="captionStrong" color="secondaryText" isNumeric>
          {value}
        </Text>
      ) : null}
    </View>
  );
}

export function Section({
  children,
  ...labelProps
}: SectionLabelProps & { children: ReactNode }): ReactElement {
  return (
    <View>
      <SectionLabel {...labelProps} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
    paddingHorizontal: spacing.tiny,
    paddingVertical: spacing.small,
  },
  title: { flexShrink: 1, textTransform: 'uppercase', letterSpacing: 0.5 },
  content: { gap: spacing.gap },
});
