import { COMPACT_FONT_SIZE } from '@/core/chart/metrics';
import { CELL_FONT_SIZE } from '@/core/chart/taskFields';
import type { ChartFont } from '@/types/chart.types';
import type { ExportCaptions } from '@/types/export.types';

// All lengths are in chart points.
export const PAGE_MARGIN = 40;
export const TITLE_HEIGHT = 30;
export const CAPTION_HEIGHT = 20;
export const FOOTER_HEIGHT = 32;
export const STATUS_ICON_SIZE = 12;
const HEADING_GAP = 12;

export const BODY_FONT: ChartFont = { fontFamily: 'sans', fontSize: CELL_FONT_SIZE, isBold: false };
export const BOLD_FONT: ChartFont = { ...BODY_FONT, isBold: true };
export const SMALL_FONT: ChartFont = { ...BODY_FONT, fontSize: COMPACT_FONT_SIZE };

/** Returns the y coordinate of the top edge of the table and the time header. */
export function getFrameTop(captions: ExportCaptions): number {
  const captionLineCount = captions.filter === null ? 1 : 2;
  return PAGE_MARGIN + TITLE_HEIGHT + captionLineCount * CAPTION_HEIGHT + HEADING_GAP;
}
