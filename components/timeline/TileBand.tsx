import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { computeChartLayout } from '@/core/chart/chartLayout';
import { drawTodayLine } from '@/core/chart/grid';
import { BAND_HEIGHT, listTileLefts, TILE_WIDTH } from '@/core/viewport/tiles';
import type { ChartScene, Point } from '@/types/chart.types';

import { PathSurface } from './PathSurface';

interface TileProps extends Point {
  readonly scene: ChartScene;
}

function Tile({ scene, x, y }: TileProps): ReactNode {
  const tile = { x, y, width: TILE_WIDTH, height: BAND_HEIGHT };
  const layout = computeChartLayout(scene, tile);
  const paths = drawTodayLine(scene, tile, layout.texts).concat(layout.paths);
  return <PathSurface paths={paths} x={x} y={0} width={TILE_WIDTH} height={BAND_HEIGHT} />;
}

/** The bars, arrows and today line of one band of rows, from `x` to `x + width`. */
export function TileBand({
  scene,
  x,
  y,
  width,
}: TileProps & { readonly width: number }): ReactNode {
  return (
    <View testID="tile-band" style={[styles.band, { top: y }]}>
      {listTileLefts({ x, width }).map((tileX, slotIndex) => (
        <Tile key={slotIndex} scene={scene} x={tileX} y={y} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', left: 0 },
});
