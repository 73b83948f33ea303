import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROW_HEIGHT } from '@/core/chart/metrics';
import { sumWidths } from '@/core/viewport/outlineLayout';
import { BAND_HEIGHT, listRowIndices } from '@/core/viewport/tiles';
import { useChartScenes } from '@/hooks/canvas/useChartScenes';
import type { OutlineColumn } from '@/types/canvas.types';

import { TaskCells } from './OutlineCell';

interface CellBandProps {
  readonly y: number;
  readonly columns: readonly OutlineColumn[];
}

/** The scrolling columns of one band of rows. */
export function CellBand({ y, columns }: CellBandProps): ReactNode {
  const { rows } = useChartScenes().scene;
  return (
    <View style={[styles.band, { top: y, width: sumWidths(columns) }]}>
      {listRowIndices({ y, height: BAND_HEIGHT }, rows.items.length).map((rowIndex, slotIndex) => (
        <View key={slotIndex} style={styles.row}>
          <TaskCells rowIndex={rowIndex} columns={columns} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', left: 0 },
  // The padding matches the line below the pinned part of the row.
  row: { height: ROW_HEIGHT, paddingBottom: 1, flexDirection: 'row', alignItems: 'center' },
});
