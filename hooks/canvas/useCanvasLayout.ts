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
import { useWindowClass } from '@/hooks/useWindowClass';
import type { OutlineLayout } from '@/types/canvas.types';
import type { ChartScene, Size } from '@/types/chart.types';

interface CanvasLayout {
  readonly size: Size;
  readonly outlineLayout: OutlineLayout;
  readonly handleLayout: (event: LayoutChangeEvent) => void;
  /** Null restores the default width. */
  readonly resizeOutline: (width: number | null) => void;
}

export function useCanvasLayout({ schedule, formatter }: ChartScene): CanvasLayout {
  const { t } = useTranslation();
  const { isWide } = useWindowClass();
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<Size | null>(null);
  const [outlineRatio, setOutlineRatio] = useState<number | null>(null);
  // The window is an upper bound of the canvas, so the first frame already shows the chart.
  const size = measuredSize ?? windowSize;

  const columns = schedule.project.visibleColumns.map((field) => ({
    field,
    width: getColumnWidth(field, t(`fields.titles.${field}`), { schedule, formatter }),
  }));
  const defaultWidth = isWide ? getWideOutlineWidth(columns, size.width) : COMPACT_OUTLINE_WIDTH;
  const outlineWidth = outlineRatio === null ? defaultWidth : Math.round(outlineRatio * size.width);

  return {
    size,
    outlineLayout: computeOutlineLayout(columns, outlineWidth),
    handleLayout: ({ nativeEvent: { layout } }) => {
      // A screen that the navigator hides can report an empty size.
      if (layout.width > 0) setMeasuredSize({ width: layout.width, height: layout.height });
    },
    resizeOutline: (width) =>
      setOutlineRatio(width === null ? null : clamp(width / size.width, 0, 1)),
  };
}
