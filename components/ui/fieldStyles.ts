import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { defineStyles } from '@/hooks/useThemedStyles';

/** The frame that text, search and select fields share. */
export const createFieldStyles = defineStyles(({ colors }) => ({
  container: { gap: 6 },
  frame: {
    minHeight: SIZES.fieldHeight,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.borderDefault,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingLeft: SPACING.md },
  focused: { borderColor: colors.progressFill },
  invalid: { borderColor: colors.statusError },
}));
