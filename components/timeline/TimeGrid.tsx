import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { drawTimeGrid } from '@/core/chart/grid';
import { listTileLefts, TILE_WIDTH } from '@/core/viewport/tiles';
import { useChartScenes } from '@/hooks/canvas/useChartScenes';
import { useChartWindow } from '@/hooks/canvas/useChartWindow';
import type { Viewport } from '@/hooks/canvas/useViewport';

import { PathSurface } from './PathSurface';
import { TimeLayer } from './ScrollLayers';

interface GridColumnProps {
  readonly x: number;
}

interface TimeGridProps {
  readonly viewport: Viewport;
  readonly height: number;
}

/** The grid is the same at every y, so a strip of this height is painted and then stretched. */
const STRIP_HEIGHT = 32;

function GridColumn({ x }: GridColumnProps): ReactNode {
  const { scene } = useChartScenes();
  const strip = { x, y: 0, width: TILE_WIDTH, height: STRIP_HEIGHT };
  return <PathSurface paths={drawTimeGrid(scene, strip)} {...strip} />;
}

/** The shading of non-working days and the period lines. */
export function TimeGrid({ viewport, height }: TimeGridProps): ReactNode {
  const { x, width } = useChartWindow().window;
  return (
    <TimeLayer viewport={viewport}>
      <View style={[styles.strip, { transform: [{ scaleY: height / STRIP_HEIGHT }] }]}>
        {listTileLefts({ x, width }).map((columnX, slotIndex) => (
          <GridColumn key={slotIndex} x={columnX} />
        ))}
      </View>
    </TimeLayer>
  );
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', width: 1, height: STRIP_HEIGHT, transformOrigin: 'left top' },
});
