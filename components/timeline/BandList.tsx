import { memo, type ReactNode } from 'react';

import { listBandTops } from '@/core/viewport/tiles';
import { useChartWindow } from '@/hooks/canvas/useChartWindow';

import { SceneBoundary } from './SceneBoundary';

interface BandListProps {
  readonly renderBand: (y: number) => ReactNode;
}

interface BandProps extends BandListProps {
  readonly y: number;
  readonly isVisible: boolean;
}

/** React Compiler does not memoize the items of a list, so scrolling would render every band. */
const Band = memo(function Band({ y, isVisible, renderBand }: BandProps): ReactNode {
  const content = renderBand(y);
  return <SceneBoundary isVisible={isVisible}>{content}</SceneBoundary>;
});

/** Renders each band of `window`. An entering band recycles the views of the one that leaves. */
export function BandList({ renderBand }: BandListProps): ReactNode {
  const { window, visibleWindow } = useChartWindow();
  const visibleTops = listBandTops(visibleWindow);
  return listBandTops(window).map((y, slotIndex) => (
    <Band key={slotIndex} y={y} isVisible={visibleTops.includes(y)} renderBand={renderBand} />
  ));
}
