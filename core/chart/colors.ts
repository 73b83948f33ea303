import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import type { ChartColors } from '@/types/chart.types';

extend([a11yPlugin]);

export interface BarColors {
  readonly track: string;
  readonly progress: string;
  readonly outline: string;
  /** Differs from `progress`, so that dashes and dots show on a finished bar. */
  readonly patternedOutline: string;
}

const TRACK_OPACITY = 0.34;
const PATTERNED_OUTLINE_OPACITY = 0.55;
const MIN_OUTLINE_CONTRAST = 1.5;

/** Returns the opaque color of `color` at `opacity` over `background`. */
export function blendColors(color: string, background: string, opacity: number): string {
  const top = colord(color).toRgb();
  const bottom = colord(background).toRgb();
  return colord({
    r: bottom.r + (top.r - bottom.r) * opacity,
    g: bottom.g + (top.g - bottom.g) * opacity,
    b: bottom.b + (top.b - bottom.b) * opacity,
  }).toHex();
}

/** Returns black or white. One of them has a contrast of at least 4.5 on any `fill`. */
export function getReadableTextColor(fill: string): string {
  const color = colord(fill);
  return color.contrast('#000000') >= color.contrast('#FFFFFF') ? '#000000' : '#FFFFFF';
}

function computeBarColors(taskColor: string, colors: ChartColors): BarColors {
  const patternedOutline = blendColors(taskColor, colors.foreground, PATTERNED_OUTLINE_OPACITY);
  const isVisible = colord(taskColor).contrast(colors.surface) >= MIN_OUTLINE_CONTRAST;
  return {
    // The track is opaque so that it hides the arrows that pass under the bar.
    track: blendColors(taskColor, colors.surface, TRACK_OPACITY),
    progress: taskColor,
    outline: isVisible ? taskColor : patternedOutline,
    patternedOutline,
  };
}

const barColorCache = new Map<string, BarColors>();

export function getBarColors(taskColor: string, colors: ChartColors): BarColors {
  const cacheKey = taskColor + colors.surface + colors.foreground;
  const barColors = barColorCache.get(cacheKey) ?? computeBarColors(taskColor, colors);
  barColorCache.set(cacheKey, barColors);
  return barColors;
}
