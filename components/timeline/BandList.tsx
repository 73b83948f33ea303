import { memo, type ReactNode } from 'react';

import { listBandTops } from '@/core/viewport/tiles';
import type { VerticalSpan } from '@/types/chart.types';

import { SceneBoundary } from './SceneBoundary';

interface BandListProps {
  readonly window: VerticalSpan;
  readonly visibleWindow: VerticalSpan;
  readonly renderBand: (y: number) => ReactNode;
}

interface BandProps extends Pick<BandListProps, 'renderBand'> {
  readonly y: number;
  readonly isVisible: boolean;
}

/** React Compiler does not memoize the items of a list, so scrolling would render every band. */
const Band = memo(function Band({ y, isVisible, renderBand }: BandProps): ReactNode {
  const content = renderBand(y);
  return <SceneBoundary isVisible={isVisible}>{content}</SceneBoundary>;
});

/** Renders each band of `window`. An entering band recycles the views of the one that leaves. */
export function BandList({ window, visibleWindow, renderBand }: BandListProps): ReactNode {
  const visibleTops = listBandTops(visibleWindow);
  return listBandTops(window).map((y, slotIndex) => (
    <Band key={slotIndex} y={y} isVisible={visibleTops.includes(y)} renderBand={renderBand} />
  ));
}
