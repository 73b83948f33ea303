// All values are in points.
export const ROW_HEIGHT = 44;
export const BAR_HEIGHT = 24;
export const BAR_RADIUS = 7;
export const MIN_BAR_WIDTH = 3;
export const MILESTONE_SIZE = 20;
export const SUMMARY_HEIGHT = 14;
export const DEADLINE_MARKER_WIDTH = 10;

export const HEADER_HEIGHT = 48;
export const HEADER_FONT_SIZE = 11;
/** The smallest text that the chart chooses itself. */
export const COMPACT_FONT_SIZE = 10.5;
/** The space before the label of an upper header cell. */
export const HEADER_LABEL_PADDING = 6;

/** Shapes are cut this far outside a window, which keeps coordinates small and cut ends hidden. */
export const CLIP_MARGIN = 24;
