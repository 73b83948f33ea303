import isDeepEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { ChartPath, Rect } from '@/types/chart.types';

import { getRectStyle } from './rectStyle';

interface PathSurfaceProps extends Rect {
  /** Relative to the top left corner of the surface. */
  readonly paths: readonly ChartPath[];
}

/**
 * A phone paints each `Svg` into one bitmap and repaints all of it on any update. So a surface is
 * about the size of a tile, and an edit updates only the surfaces whose paths differ.
 */
export const PathSurface = memo(function PathSurface({
  paths,
  x,
  y,
  width,
  height,
}: PathSurfaceProps): ReactNode {
  if (paths.length === 0) return null;
  return (
    <Svg width={width} height={height} style={getRectStyle({ x, y, width, height })}>
      {paths.map((path, index) => (
        // On iOS, a path keeps its dashes when `strokeDasharray` is removed.
        <Path key={`${index} ${path.strokeDasharray}`} {...path} />
      ))}
    </Svg>
  );
}, isDeepEqual);
