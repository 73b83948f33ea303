import { createContext } from 'react';

import type { ChartScene } from '@/types/chart.types';

export interface ChartScenes {
  /** The scene to draw, which includes the preview of a drag. */
  readonly scene: ChartScene;
  readonly committedScene: ChartScene;
}

/**
 * A scene is never a prop: development builds of React walk every changed prop of every component
 * for their performance track, which takes seconds for the schedule of a large project.
 */
export const ChartSceneContext = createContext<ChartScenes | null>(null);
