import { radius, spacing } from '@/infrastructure/theme/metrics';
import { createThemedStyles } from '@/infrastructure/theme/useTheme';

/** The box that text inputs and picker buttons share. */
export const useInputStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: 14,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.accent },
  warning: { borderColor: colors.warning, backgroundColor: colors.warningBackground },
  error: { borderColor: colors.error },
  content: { flex: 1, minWidth: 0, paddingVertical: spacing.gap },
}));
