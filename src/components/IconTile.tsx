import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ICON_TILE_SIZE, radius } from '@/infrastructure/theme/metrics';
import { useColors } from '@/infrastructure/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { type Tone, toneColors } from './tones';

export function IconTile({ name, tone }: { name: IconName; tone?: Tone }): ReactElement {
  const colors = useColors();
  const { foreground, background } = toneColors[tone ?? 'info'];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon name={name} color={tone ? foreground : 'primary'} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    borderRadius: radius.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
