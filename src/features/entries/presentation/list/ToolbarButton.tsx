import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE } from '@/infrastructure/theme/metrics';

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled: boolean;
  isDestructive?: boolean;
}

export function ToolbarButton({
  icon,
  label,
  onPress,
  isDisabled,
  isDestructive,
}: ToolbarButtonProps): ReactElement {
  const color = isDestructive ? 'error' : 'primary';
  return (
    <Touchable
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} size={24} color={color} />
      <Text variant="tiny" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
