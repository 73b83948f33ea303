import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { FONTS } from '@/constants/theme';
import {
  CELL_FONT_SIZE,
  CELL_PADDING,
  formatTaskField,
  getColumnAlignment,
} from '@/core/chart/taskFields';
import { getScheduledTask } from '@/core/schedule/scheduledTask';
import { useChartScenes } from '@/hooks/canvas/useChartScenes';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import type { OutlineColumn } from '@/types/canvas.types';

interface OutlineCellProps extends OutlineColumn {
  readonly text: string;
  readonly isTitle?: boolean;
}

interface TaskCellsProps {
  readonly rowIndex: number;
  readonly columns: readonly OutlineColumn[];
}

/** The text does not scale, because the column widths are computed for `CELL_FONT_SIZE`. */
export function OutlineCell({ field, width, text, isTitle = false }: OutlineCellProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        styles.cell,
        isTitle && styles.title,
        { width, textAlign: getColumnAlignment(field) },
      ]}
    >
      {text}
    </Text>
  );
}

export function TaskCells({ rowIndex, columns }: TaskCellsProps): ReactNode {
  const { scene } = useChartScenes();
  const scheduledTask = getScheduledTask(scene.schedule, scene.rows.items[rowIndex].taskIndex);
  return (
    <>
      {columns.map(({ field, width }) => (
        <OutlineCell
          key={field}
          field={field}
          width={width}
          text={formatTaskField(field, scheduledTask, scene)}
        />
      ))}
    </>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  cell: {
    flexShrink: 0,
    paddingHorizontal: CELL_PADDING,
    fontFamily: FONTS.medium,
    fontSize: CELL_FONT_SIZE,
    fontVariant: ['tabular-nums'],
    color: colors.foregroundSubtle,
  },
  title: { fontFamily: FONTS.bold },
}));
