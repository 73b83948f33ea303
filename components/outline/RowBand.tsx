import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getScheduledTask } from '@/core/schedule/scheduledTask';
import { getTaskStatus } from '@/core/schedule/status';
import { getRowIndent } from '@/core/viewport/outlineLayout';
import { BAND_HEIGHT, listRowIndices } from '@/core/viewport/tiles';
import { useChartScenes } from '@/hooks/canvas/useChartScenes';
import type { RowAccessibility } from '@/hooks/canvas/useRowAccessibility';
import type { OutlineLayout, Selection } from '@/types/canvas.types';

import { TaskCells } from './OutlineCell';
import { OutlineRow } from './OutlineRow';
import type { RowIconKind } from './RowIcon';

interface RowContentProps {
  readonly layout: OutlineLayout;
  readonly selection: Selection;
  readonly accessibility: RowAccessibility;
}

function TaskRow({
  rowIndex,
  layout: { leadingColumns, nameWidth, tableWidth },
  selection,
  accessibility,
}: RowContentProps & { readonly rowIndex: number }): ReactNode {
  const { scene } = useChartScenes();
  const { taskIndex, isCollapsed, isDimmed } = scene.rows.items[rowIndex];
  const scheduledTask = getScheduledTask(scene.schedule, taskIndex);
  const { task, isParent, depth, start, end, durationDays, percentDone } = scheduledTask;
  const status = getTaskStatus(scheduledTask, scene.today);
  const isSelected = selection.selectedTaskIds.has(task.id);
  const leadingCells =
    leadingColumns.length === 0 ? null : <TaskCells rowIndex={rowIndex} columns={leadingColumns} />;

  let iconKind: RowIconKind = status;
  if (selection.selectionMode === 'multiple') iconKind = isSelected ? 'checked' : 'unchecked';
  if (isParent) iconKind = isCollapsed ? 'collapsed' : 'expanded';

  return (
    <OutlineRow
      // On Android, a view keeps its expanded state when `aria-expanded` is removed.
      key={isParent ? 'parent' : 'leaf'}
      taskId={task.id}
      name={task.name}
      start={start}
      end={end}
      percentDone={percentDone}
      status={status}
      iconKind={iconKind}
      indent={getRowIndent(depth, nameWidth)}
      tableWidth={tableWidth}
      leadingCells={leadingCells}
      accessibility={accessibility}
      isParent={isParent}
      isCollapsed={isCollapsed}
      isDimmed={isDimmed}
      isSelected={isSelected}
      durationDays={durationDays}
    />
  );
}

/** The pinned part of one band of rows. */
export function RowBand({
  y,
  layout,
  selection,
  accessibility,
}: RowContentProps & { readonly y: number }): ReactNode {
  const { scene } = useChartScenes();
  const rowIndices = listRowIndices({ y, height: BAND_HEIGHT }, scene.rows.items.length);
  return (
    <View testID="outline-band" style={[styles.band, { top: y }]}>
      {rowIndices.map((rowIndex, slotIndex) => (
        <TaskRow
          key={slotIndex}
          rowIndex={rowIndex}
          layout={layout}
          selection={selection}
          accessibility={accessibility}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', left: 0, right: 0 },
});
