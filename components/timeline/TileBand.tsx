import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { computeChartLayout } from '@/core/chart/chartLayout';
import { drawTodayLine } from '@/core/chart/grid';
import { BAND_HEIGHT, listTileLefts, TILE_WIDTH } from '@/core/viewport/tiles';
import { useChartScenes } from '@/hooks/canvas/useChartScenes';
import type { HorizontalSpan, Point } from '@/types/chart.types';

import { PathSurface } from './PathSurface';
import { SceneBoundary } from './SceneBoundary';

interface TileBandProps {
  readonly y: number;
  readonly span: HorizontalSpan;
  /** The whole tiles of `span` that can be on screen. */
  readonly visibleSpan: HorizontalSpan;
}

function Tile({ x, y }: Point): ReactNode {
  const { scene } = useChartScenes();
  const tile = { x, y, width: TILE_WIDTH, height: BAND_HEIGHT };
  const layout = computeChartLayout(scene, tile);
  const paths = drawTodayLine(scene, tile, layout.texts).concat(layout.paths);
  return <PathSurface paths={paths} x={x} y={0} width={TILE_WIDTH} height={BAND_HEIGHT} />;
}

/** The bars, arrows and today line of one band of rows. */
export function TileBand({ y, span, visibleSpan }: TileBandProps): ReactNode {
  const visibleLefts = listTileLefts(visibleSpan);
  return (
    <View testID="tile-band" style={[styles.band, { top: y }]}>
      {listTileLefts(span).map((x, slotIndex) => (
        <SceneBoundary key={slotIndex} isUrgent={visibleLefts.includes(x)}>
          <Tile x={x} y={y} />
        </SceneBoundary>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', left: 0 },
});
