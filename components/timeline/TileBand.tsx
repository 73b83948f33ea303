import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { computeChartLayout } from '@/core/chart/chartLayout';
import { drawTodayLine } from '@/core/chart/grid';
import { BAND_HEIGHT, listTileLefts, TILE_WIDTH } from '@/core/viewport/tiles';
import type { ChartLayout, ChartScene, Point } from '@/types/chart.types';

import { ChartLabel } from './ChartLabel';
import { PathSurface } from './PathSurface';

interface TileContentProps extends Point {
  readonly scene: ChartScene;
  /** The task whose handles take the space of its labels. */
  readonly handleTaskId: string | null;
}

function drawTile(scene: ChartScene, x: number, y: number): Pick<ChartLayout, 'paths' | 'texts'> {
  const tile = { x, y, width: TILE_WIDTH, height: BAND_HEIGHT };
  const { paths, texts } = computeChartLayout(scene, tile);
  return { paths: drawTodayLine(scene, tile, texts).concat(paths), texts };
}

function Tile({
  scene,
  x,
  y,
  handleTaskId,
  isFirst,
}: TileContentProps & { readonly isFirst: boolean }): ReactNode {
  const { paths, texts } = drawTile(scene, x, y);
  // A label that spans several tiles belongs to the leftmost one that is mounted.
  const labels = texts.filter(
    (label) => (label.x >= 0 || isFirst) && !label.id.startsWith(`${handleTaskId}:`),
  );
  return (
    <>
      <PathSurface paths={paths} x={x} y={0} width={TILE_WIDTH} height={BAND_HEIGHT} />
      {labels.map((label, index) => (
        <ChartLabel key={index} label={{ ...label, x: x + label.x }} />
      ))}
    </>
  );
}

/** The bars, arrows and labels of one band of rows, from `x` to `x + width`. */
export function TileBand({
  scene,
  x,
  y,
  width,
  handleTaskId,
}: TileContentProps & { readonly width: number }): ReactNode {
  return (
    <View testID="tile-band" style={[styles.band, { top: y }]}>
      {listTileLefts({ x, width }).map((tileX, slotIndex) => (
        <Tile
          key={slotIndex}
          scene={scene}
          x={tileX}
          y={y}
          handleTaskId={handleTaskId}
          isFirst={tileX === x}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', left: 0 },
});
