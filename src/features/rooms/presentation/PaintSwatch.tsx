import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { ICON_TILE_SIZE, radius } from '@/infrastructure/theme/metrics';
import { createThemedStyles } from '@/infrastructure/theme/useTheme';

import { estimateNcsColor } from '../domain/estimateNcsColor';

/** A tile in about the paint's color, or a palette icon when `colourCode` is not an NCS code. */
export function PaintSwatch({ colourCode }: { colourCode: string }): ReactElement {
  const styles = useStyles();
  const backgroundColor = estimateNcsColor(colourCode);
  if (backgroundColor === null) return <IconTile name="palette-outline" />;
  return <View style={[styles.swatch, { backgroundColor }]} />;
}

const useStyles = createThemedStyles((colors) => ({
  swatch: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
