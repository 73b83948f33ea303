import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { FONTS, SPACING } from '@/constants/theme';
import { ROW_HEIGHT } from '@/core/chart/metrics';
import { listRowActionNames, type RowState } from '@/core/gestures/rowActions';
import { TABLE_PADDING } from '@/core/viewport/outlineLayout';
import type { RowAccessibility, RowSummary } from '@/hooks/canvas/useRowAccessibility';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';

import { RowIcon, type RowIconKind } from './RowIcon';

/** The props are plain values, so an edit of another task does not update this row's views. */
interface OutlineRowProps extends RowState, RowSummary {
  readonly taskId: string;
  readonly iconKind: RowIconKind;
  readonly indent: number;
  /** The width at the end of the row that the scrolling columns cover. */
  readonly tableWidth: number;
  readonly leadingCells: ReactNode;
  readonly accessibility: RowAccessibility;
}

/** The gestures of the canvas handle touches, so the row itself only serves screen readers. */
export function OutlineRow({
  taskId,
  name,
  start,
  end,
  percentDone,
  status,
  iconKind,
  indent,
  tableWidth,
  leadingCells,
  accessibility,
  isParent,
  isCollapsed,
  isDimmed,
  isSelected,
  durationDays,
}: OutlineRowProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const actionNames = listRowActionNames({
    isParent,
    isCollapsed,
    isDimmed,
    isSelected,
    durationDays,
  });

  function performAction(actionName: string): void {
    // A dimmed heading cannot be opened, so activating it runs its only action.
    accessibility.performAction(isDimmed ? actionNames[0] : actionName, taskId);
  }

  return (
    <View
      accessible
      testID="outline-row"
      role="button"
      aria-label={accessibility.getLabel({ name, start, end, percentDone, status })}
      aria-selected={isSelected}
      aria-expanded={isParent ? !isCollapsed : undefined}
      accessibilityActions={accessibility.getActions(actionNames)}
      onAccessibilityAction={({ nativeEvent }) => performAction(nativeEvent.actionName)}
      onAccessibilityTap={() => performAction('activate')}
      style={[
        styles.row,
        { paddingRight: tableWidth },
        leadingCells !== null && styles.paddedRow,
        isSelected && styles.selectedRow,
      ]}
    >
      {leadingCells}
      <RowIcon kind={iconKind} indent={indent} />
      <Text
        variant="outline"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={[styles.name, isParent && styles.parentName, isDimmed && styles.dimmedName]}
      >
        {name}
      </Text>
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  row: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.gridLine,
  },
  paddedRow: { paddingLeft: TABLE_PADDING },
  selectedRow: { backgroundColor: colors.actionTint },
  name: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: SPACING.xs,
    lineHeight: 16,
  },
  parentName: { fontFamily: FONTS.bold },
  dimmedName: { fontFamily: FONTS.medium, color: colors.foregroundSubtle },
}));
