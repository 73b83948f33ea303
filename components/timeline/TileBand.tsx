import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { computeChartLayout } from '@/core/chart/chartLayout';
import { drawTodayLine } from '@/core/chart/grid';
import { BAND_HEIGHT, listTileLefts, TILE_WIDTH } from '@/core/viewport/tiles';
import { useChartScenes } from '@/hooks/canvas/useChartScenes';
import type { Point } from '@/types/chart.types';

import { PathSurface } from './PathSurface';

function Tile({ x, y }: Point): ReactNode {
  const { scene } = useChartScenes();
  const tile = { x, y, width: TILE_WIDTH, height: BAND_HEIGHT };
  const layout = computeChartLayout(scene, tile);
  const paths = drawTodayLine(scene, tile, layout.texts).concat(layout.paths);
  return <PathSurface paths={paths} x={x} y={0} width={TILE_WIDTH} height={BAND_HEIGHT} />;
}

/** The bars, arrows and today line of one band of rows, from `x` to `x + width`. */
export function TileBand({ x, y, width }: Point & { readonly width: number }): ReactNode {
  return (
    <View testID="tile-band" style={[styles.band, { top: y }]}>
      {listTileLefts({ x, width }).map((tileX, slotIndex) => (
        <Tile key={slotIndex} x={tileX} y={y} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', left: 0 },
});
