import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '@/components/ui/Text';
import { FONTS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { ROW_HEIGHT } from '@/core/chart/metrics';
import { listRowActionNames } from '@/core/gestures/rowActions';
import { getScheduledTask } from '@/core/schedule/scheduledTask';
import { getTaskStatus } from '@/core/schedule/status';
import { getRowIndent, TABLE_PADDING } from '@/core/viewport/outlineLayout';
import { BAND_HEIGHT, listRowIndices } from '@/core/viewport/tiles';
import type { RowAccessibility } from '@/hooks/canvas/useRowAccessibility';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import type { OutlineLayout, Selection } from '@/types/canvas.types';
import type { ChartScene } from '@/types/chart.types';

import { TaskCells } from './OutlineCell';
import { RowIcon, type RowIconKind } from './RowIcon';

interface RowContentProps {
  readonly scene: ChartScene;
  readonly layout: OutlineLayout;
  readonly selection: Selection;
  readonly accessibility: RowAccessibility;
}

/** The gestures of the canvas handle touches, so a row itself only serves screen readers. */
function OutlineRow({
  scene,
  rowIndex,
  layout: { leadingColumns, nameWidth },
  selection,
  accessibility,
}: RowContentProps & { readonly rowIndex: number }): ReactNode {
  const styles = useThemedStyles(createStyles);
  const { taskIndex, isCollapsed, isDimmed } = scene.rows.items[rowIndex];
  const scheduledTask = getScheduledTask(scene.schedule, taskIndex);
  const { task, isParent, depth } = scheduledTask;
  const status = getTaskStatus(scheduledTask, scene.today);
  const isSelected = selection.selectedTaskIds.has(task.id);
  const actionNames = listRowActionNames(scheduledTask, { isSelected, isCollapsed, isDimmed });
  const hasLeadingColumns = leadingColumns.length > 0;

  let iconKind: RowIconKind = status;
  if (selection.selectionMode === 'multiple') iconKind = isSelected ? 'checked' : 'unchecked';
  if (isParent) iconKind = isCollapsed ? 'collapsed' : 'expanded';

  function performAction(name: string): void {
    // A heading of the filter cannot be opened, so activating it runs its only action.
    accessibility.performAction(isDimmed ? actionNames[0] : name, scheduledTask);
  }

  return (
    <View
      accessible
      testID="outline-row"
      role="button"
      aria-label={accessibility.getLabel(scheduledTask, status)}
      aria-selected={isSelected}
      aria-expanded={isParent ? !isCollapsed : undefined}
      accessibilityActions={accessibility.getActions(actionNames)}
      onAccessibilityAction={({ nativeEvent }) => performAction(nativeEvent.actionName)}
      onAccessibilityTap={() => performAction('activate')}
      style={[styles.row, hasLeadingColumns && styles.paddedRow, isSelected && styles.selectedRow]}
    >
      {hasLeadingColumns && (
        <TaskCells scene={scene} scheduledTask={scheduledTask} columns={leadingColumns} />
      )}
      <RowIcon kind={iconKind} indent={getRowIndent(depth, nameWidth)} />
      <Text
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={[styles.name, isParent && styles.parentName, isDimmed && styles.dimmedName]}
      >
        {task.name}
      </Text>
    </View>
  );
}

/** The pinned part of one band of rows. */
export function RowBand({
  scene,
  y,
  layout,
  selection,
  accessibility,
}: RowContentProps & { readonly y: number }): ReactNode {
  const styles = useThemedStyles(createStyles);
  const rowIndices = listRowIndices({ y, height: BAND_HEIGHT }, scene.rows.items.length);
  return (
    <View style={[styles.band, { top: y }]}>
      {rowIndices.map((rowIndex, slotIndex) => (
        <OutlineRow
          key={slotIndex}
          scene={scene}
          rowIndex={rowIndex}
          layout={layout}
          selection={selection}
          accessibility={accessibility}
        />
      ))}
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  band: { position: 'absolute', left: 0, right: 0 },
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
    ...TYPOGRAPHY.outline,
    flex: 1,
    paddingHorizontal: SPACING.xs,
    lineHeight: 16,
    color: colors.foreground,
  },
  parentName: { fontFamily: FONTS.bold },
  dimmedName: { fontFamily: FONTS.medium, color: colors.foregroundSubtle },
}));
