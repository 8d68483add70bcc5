export const spacing = { tiny: 4, small: 8, gap: 12, margin: 16, large: 24 } as const;

export const radius = { field: 12, card: 16, chip: 20, sheet: 20 } as const;

export const MIN_TOUCH_SIZE = 44;
export const ICON_TILE_SIZE = 40;
