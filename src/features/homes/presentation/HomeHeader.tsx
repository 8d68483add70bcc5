import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSheet } from '@/components/hooks/useSheet';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SyncStatusButton } from '@/features/sync/presentation/SyncStatusButton';
import { t } from '@/infrastructure/localization/translate';
import { MIN_TOUCH_SIZE, spacing } from '@/infrastructure/theme/metrics';
import { createThemedStyles } from '@/infrastructure/theme/useTheme';

import { useCurrentHome } from './CurrentHomeProvider';
import { describeHome, HOME_ICONS } from './describeHome';
import { HomeSwitcherSheet } from './HomeSwitcherSheet';

/** The header of every tab: the current home, which opens the switcher, and the sync status. */
export function HomeHeader(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const home = useCurrentHome();
  const switcher = useSheet();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.small }]}>
      <Touchable
        aria-label={t('homes.switchLabel', { name: home.name })}
        onPress={switcher.open}
        style={styles.switcher}
      >
        <View style={styles.avatar}>
          <Icon name={HOME_ICONS[home.type]} color="onPrimary" />
        </View>
        <View style={styles.shrinkable}>
          <Text
            variant="caption"
            color="secondaryText"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {describeHome(home)}
          </Text>
          <View style={styles.nameLine}>
            <Text variant="heading" numberOfLines={1} style={styles.shrinkable}>
              {home.name}
            </Text>
            <Icon name="chevron-down" size={20} color="secondaryText" />
          </View>
        </View>
      </Touchable>
      <SyncStatusButton />
      <HomeSwitcherSheet controller={switcher} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.small,
    paddingLeft: spacing.margin,
    paddingRight: spacing.small,
    paddingBottom: spacing.tiny,
    backgroundColor: colors.background,
  },
  switcher: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  avatar: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
  shrinkable: { flexShrink: 1 },
}));
