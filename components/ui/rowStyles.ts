import { SIZES, SPACING } from '@/constants/theme';
import { defineStyles } from '@/hooks/useThemedStyles';

/** The frame that every row of a `RowGroup` shares. */
export const createRowStyles = defineStyles(({ colors }) => ({
  row: {
    minHeight: SIZES.rowHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
}));
