import type { ReactNode } from 'react';

import { getBarRect } from '@/core/chart/barGeometry';
import { computeBarLabels } from '@/core/chart/barLabels';
import { computeRowLayout } from '@/core/chart/chartLayout';
import { getRowTask } from '@/core/outline/visibleRows';
import { getOffScreenSide, type Side } from '@/core/viewport/edgeMarkers';
import { BAND_HEIGHT, listRowIndices } from '@/core/viewport/tiles';
import { useChartScenes } from '@/hooks/canvas/useChartScenes';
import type { HorizontalSpan } from '@/types/chart.types';

import { ChartLabel } from './ChartLabel';

interface LabelBandProps {
  readonly y: number;
  readonly span: HorizontalSpan;
  readonly visibleSpan: HorizontalSpan;
  /** The task whose handles take the space of its labels. */
  readonly handleTaskId: string | null;
}

interface RowLabelsProps {
  readonly rowIndex: number;
  readonly span: HorizontalSpan;
  readonly offScreenSide: Side | null;
}

function RowLabels({ rowIndex, span, offScreenSide }: RowLabelsProps): ReactNode {
  const { scene } = useChartScenes();
  // An edge marker replaces the label that would reach in from an off-screen bar.
  const labels = computeBarLabels(scene, computeRowLayout(scene, rowIndex)).filter(
    (label) => label.alignment !== offScreenSide && getOffScreenSide(label, span) === null,
  );
  return (
    <>
      {labels.map((label) => (
        <ChartLabel key={label.alignment} label={label} />
      ))}
    </>
  );
}

/** The bar labels of one band of rows that reach into `span`. */
export function LabelBand({ y, span, visibleSpan, handleTaskId }: LabelBandProps): ReactNode {
  const { scene } = useChartScenes();
  const rowIndices = listRowIndices({ y, height: BAND_HEIGHT }, scene.rows.items.length);
  return (
    <>
      {rowIndices.map((rowIndex, slotIndex) => {
        if (getRowTask(scene, rowIndex).id === handleTaskId) return null;
        const side = getOffScreenSide(getBarRect(scene, rowIndex), visibleSpan);
        return <RowLabels key={slotIndex} rowIndex={rowIndex} span={span} offScreenSide={side} />;
      })}
    </>
  );
}
