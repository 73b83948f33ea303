import { createContext } from 'react';

import type { Rect } from '@/types/chart.types';

/** All rectangles are in chart coordinates. */
export interface ChartWindow {
  /** The tiles that are mounted. */
  readonly window: Rect;
  /** The tiles that can be on screen. */
  readonly visibleWindow: Rect;
  readonly visibleRect: Rect;
}

/** A context lets scrolling render the content of the animated layers without the layers. */
export const ChartWindowContext = createContext<ChartWindow | null>(null);
