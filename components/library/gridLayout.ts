import { SIZES, SPACING } from '@/constants/theme';

export const CARD_GAP = SPACING.md;
const MIN_PHONE_CARD_WIDTH = 150;
const MIN_TABLET_CARD_WIDTH = 220;
const MIN_TABLET_GRID_WIDTH = 900;

interface GridLayout {
  readonly columnCount: number;
  readonly cardWidth: number;
}

/** `gridWidth` includes the page gutters. A `fontScale` above 1 widens the cards with their text. */
export function computeGridLayout(gridWidth: number, fontScale: number): GridLayout {
  const baseWidth =
    gridWidth < MIN_TABLET_GRID_WIDTH ? MIN_PHONE_CARD_WIDTH : MIN_TABLET_CARD_WIDTH;
  const minColumnWidth = baseWidth * Math.max(fontScale, 1) + CARD_GAP;
  const availableWidth = gridWidth - 2 * SIZES.pageGutter + CARD_GAP;
  const columnCount = Math.max(Math.floor(availableWidth / minColumnWidth), 1);
  return { columnCount, cardWidth: availableWidth / columnCount - CARD_GAP };
}
