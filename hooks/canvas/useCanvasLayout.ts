import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { getColumnWidth } from '@/core/chart/taskFields';
import { clamp } from '@/core/math';
import {
  COMPACT_OUTLINE_WIDTH,
  computeOutlineLayout,
  getWideOutlineWidth,
} from '@/core/viewport/outlineLayout';
import { useStableValue } from '@/hooks/useStableValue';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { OutlineLayout } from '@/types/canvas.types';
import type { ChartScene, Size } from '@/types/chart.types';
import type { TaskField } from '@/types/project.types';

interface CanvasLayout {
  readonly size: Size;
  readonly outlineLayout: OutlineLayout;
  readonly handleLayout: (event: LayoutChangeEvent) => void;
  /** Null restores the default width. */
  readonly resizeOutline: (width: number | null) => void;
}

const MIN_HEADER_AND_TOOLBAR_HEIGHT = 100;

function useColumnTitles(fields: readonly TaskField[]): string[] {
  const { t } = useTranslation();
  return fields.map((field) => t(`fields.titles.${field}`));
}

export function useCanvasLayout({ schedule, formatter }: ChartScene): CanvasLayout {
  const { isWide } = useWindowClass();
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<Size | null>(null);
  const [outlineRatio, setOutlineRatio] = useState<number | null>(null);
  // An upper bound of the size lets the first frame show the chart before it is measured.
  const size = measuredSize ?? {
    width: windowSize.width,
    height: windowSize.height - MIN_HEADER_AND_TOOLBAR_HEIGHT,
  };

  // The default outline of a narrow window has space for the names only.
  const visibleColumns = isWide || outlineRatio !== null ? schedule.project.visibleColumns : [];
  const titles = useColumnTitles(visibleColumns);
  const columns = visibleColumns.map((field, index) => ({
    field,
    width: getColumnWidth(field, titles[index], { schedule, formatter }),
  }));
  const defaultWidth = isWide ? getWideOutlineWidth(columns, size.width) : COMPACT_OUTLINE_WIDTH;
  const outlineWidth = outlineRatio === null ? defaultWidth : Math.round(outlineRatio * size.width);

  const outlineLayout = useStableValue(computeOutlineLayout(columns, outlineWidth));

  return {
    size,
    outlineLayout,
    handleLayout: ({ nativeEvent: { layout } }) => {
      // A screen that the navigator hides can report an empty size.
      if (layout.width > 0) setMeasuredSize({ width: layout.width, height: layout.height });
    },
    resizeOutline: (width) =>
      setOutlineRatio(width === null ? null : clamp(width / size.width, 0, 1)),
  };
}
