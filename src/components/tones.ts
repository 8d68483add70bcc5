import type { ColorName } from '@/infrastructure/theme/colors';

export type Tone = 'info' | 'warning' | 'success' | 'error';

export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  info: { foreground: 'link', background: 'tint' },
  warning: { foreground: 'warning', background: 'warningBackground' },
  success: { foreground: 'success', background: 'successBackground' },
  error: { foreground: 'error', background: 'errorBackground' },
};
