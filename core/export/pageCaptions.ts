import { ellipsizeText, estimateTextWidth } from '@/core/chart/text';
import { clamp } from '@/core/math';
import type { ChartText, Drawing } from '@/types/chart.types';
import type { ExportLayout } from '@/types/export.types';

import { drawLegend } from './legend';
import {
  BODY_FONT,
  BOLD_FONT,
  CAPTION_HEIGHT,
  PAGE_MARGIN,
  SMALL_FONT,
  TITLE_HEIGHT,
} from './pageMetrics';

const MAX_TITLE_FONT_SIZE = 24;
const CAPTION_FONT_SIZE = 13;
/** The least space between the texts at the two ends of one line. */
const CAPTION_GAP = 16;

function ellipsizeLine(line: ChartText): ChartText {
  return { ...line, text: ellipsizeText(line.text, line.width, line) };
}

/** Returns an empty caption that spans the page between its margins. */
function createCaption({ pageSize, scene }: ExportLayout, y: number): ChartText {
  return {
    ...BODY_FONT,
    fontSize: CAPTION_FONT_SIZE,
    text: '',
    x: PAGE_MARGIN,
    y,
    width: pageSize.width - 2 * PAGE_MARGIN,
    height: CAPTION_HEIGHT,
    alignment: 'left',
    color: scene.colors.foregroundSubtle,
  };
}

/** A long title shrinks before it is shortened. */
function drawTitle(layout: ExportLayout): ChartText {
  const { schedule, colors } = layout.scene;
  const line = createCaption(layout, PAGE_MARGIN);
  const text = schedule.project.title;
  const fittingSize = Math.floor(
    line.width / estimateTextWidth(text, { ...BOLD_FONT, fontSize: 1 }),
  );
  const fontSize = clamp(fittingSize, SMALL_FONT.fontSize, MAX_TITLE_FONT_SIZE);
  return { ...line, text, fontSize, isBold: true, height: TITLE_HEIGHT, color: colors.foreground };
}

/** Draws the title, the summary, the variance from the baseline and the active filter. */
export function drawPageHeading(layout: ExportLayout): Drawing {
  const { summary, variance, filter } = layout.captions;
  const { colors } = layout.scene;
  const line = createCaption(layout, PAGE_MARGIN + TITLE_HEIGHT);
  const varianceLine: ChartText = {
    ...line,
    text: variance?.text ?? '',
    isBold: true,
    alignment: 'right',
    color: variance?.isLate ? colors.statusError : colors.statusSuccess,
  };
  const varianceWidth = estimateTextWidth(varianceLine.text, varianceLine);
  const texts = [
    drawTitle(layout),
    { ...line, text: summary, width: line.width - varianceWidth - CAPTION_GAP },
    varianceLine,
    { ...line, text: filter ?? '', y: line.y + CAPTION_HEIGHT, color: colors.action },
  ];
  return { paths: [], texts: texts.map(ellipsizeLine) };
}

/** Draws the legend and, on paper, the page number. */
export function drawPageFooter(layout: ExportLayout, pageIndex: number): Drawing {
  const { captions, pages, pageSize, pageSetup } = layout;
  // On paper, the unused height below the drawing is the bottom margin.
  const bottom = pageSetup ? pageSize.height : pageSize.height - PAGE_MARGIN;
  const line = createCaption(layout, bottom - CAPTION_HEIGHT);
  const text = pageSetup ? captions.formatPageNumber(pageIndex + 1, pages.length) : '';
  const legendWidth = line.width - estimateTextWidth(text, SMALL_FONT) - CAPTION_GAP;
  const legend = drawLegend(layout, { ...line, width: legendWidth });
  return {
    paths: legend.paths,
    texts: [...legend.texts, { ...line, ...SMALL_FONT, text, alignment: 'right' }],
  };
}
