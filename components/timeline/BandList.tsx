import { memo, type ReactNode } from 'react';

import { listBandTops } from '@/core/viewport/tiles';
import { useChartWindow } from '@/hooks/canvas/useChartWindow';

import { SceneBoundary } from './SceneBoundary';

type BandRenderer = (y: number) => ReactNode;

interface BandListProps {
  /** If false, a date edit updates even the visible bands in the background. */
  readonly isUrgent?: boolean;
  readonly renderBand: BandRenderer;
}

interface BandProps {
  readonly y: number;
  readonly isUrgent: boolean;
  readonly renderBand: BandRenderer;
}

/** React Compiler does not memoize the items of a list, so scrolling would render every band. */
const Band = memo(function Band({ y, isUrgent, renderBand }: BandProps): ReactNode {
  const content = renderBand(y);
  return <SceneBoundary isUrgent={isUrgent}>{content}</SceneBoundary>;
});

/** Renders each band of `window`. An entering band recycles the views of the one that leaves. */
export function BandList({ isUrgent = true, renderBand }: BandListProps): ReactNode {
  const { window, visibleWindow } = useChartWindow();
  const urgentTops = isUrgent ? listBandTops(visibleWindow) : [];
  return listBandTops(window).map((y, slotIndex) => (
    <Band key={slotIndex} y={y} isUrgent={urgentTops.includes(y)} renderBand={renderBand} />
  ));
}
