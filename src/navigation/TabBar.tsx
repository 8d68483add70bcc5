import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { spacing } from '@/infrastructure/theme/metrics';
import { createThemedStyles } from '@/infrastructure/theme/useTheme';

const TAB_ICONS = {
  Overview: { active: 'chart-box', inactive: 'chart-box-outline' },
  Entries: { active: 'receipt-text', inactive: 'receipt-text-outline' },
  House: { active: 'home-variant', inactive: 'home-variant-outline' },
  Plans: { active: 'calendar-month', inactive: 'calendar-month-outline' },
  More: { active: 'dots-horizontal-circle', inactive: 'dots-horizontal-circle-outline' },
} satisfies Record<string, { active: IconName; inactive: IconName }>;

const CAPTURE_BUTTON_SIZE = 60;

/** Five labelled tabs, and the raised capture button at the trailing end. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { isReadOnly } = useCurrentHome();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof typeof TAB_ICONS;
          const isActive = index === state.index;
          const color = isActive ? 'primary' : 'secondaryText';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isActive}
              aria-label={t(`navigation.${name}`)}
              // iOS has no trait for the tab role, so VoiceOver would read only the name.
              accessibilityValue={{
                text: t('navigation.tabPosition', {
                  number: index + 1,
                  total: state.routes.length,
                }),
              }}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(`navigation.${name}`)}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                navigation.navigate(route.name, route.params);
              }}
              style={styles.tab}
            >
              <Icon
                name={TAB_ICONS[name][isActive ? 'active' : 'inactive']}
                size={24}
                color={color}
              />
              <Text variant="tiny" color={color} numberOfLines={1}>
                {t(`navigation.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {!isReadOnly && (
        <Touchable
          aria-label={t('navigation.capture')}
          onPress={() => navigation.navigate('Capture')}
          style={styles.captureButton}
        >
          <Icon name="camera" size={26} color="onPrimary" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.tiny,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
  captureButton: {
    width: CAPTURE_BUTTON_SIZE,
    height: CAPTURE_BUTTON_SIZE,
    marginTop: -14,
    marginLeft: spacing.tiny,
    marginRight: spacing.small,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CAPTURE_BUTTON_SIZE / 2,
    backgroundColor: colors.primary,
    boxShadow: '0 6px 14px rgba(14, 23, 48, 0.3)',
  },
}));
