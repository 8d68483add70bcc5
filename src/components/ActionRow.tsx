import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/infrastructure/theme/metrics';

import { Chip } from './Chip';
import { useIsLargeText } from './hooks/useIsLargeText';
import { ListRow, type ListRowProps } from './ListRow';

interface ActionRowProps extends ListRowProps {
  action: { label: string; onPress: () => void } | null;
}

/** A row with a second, one-tap action beside it. VoiceOver reaches each on its own. */
export function ActionRow({ action, ...rowProps }: ActionRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  if (action === null) return <ListRow {...rowProps} />;
  return (
    <View style={styles.row}>
      <View style={[styles.main, isLargeText && styles.fullWidth]}>
        <ListRow trailingIcon={null} {...rowProps} />
      </View>
      <View style={styles.action}>
        <Chip
          variant="suggestion"
          accessibilityLabel={`${action.label}: ${rowProps.title}`}
          {...action}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  // With flexShrink too, Yoga would ignore this basis and never wrap the row.
  main: { flexGrow: 1, flexBasis: '66%' },
  fullWidth: { flexBasis: '100%' },
  action: { marginLeft: 'auto', paddingRight: spacing.gap },
});
