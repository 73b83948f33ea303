import { TYPOGRAPHY, type TextVariant } from '@/constants/theme';
import { estimateTextWidth } from '@/core/chart/text';

import { MAX_COMPACT_FONT_SCALE } from './Text';

/** Returns the approximate width of a control's label at the system's `fontScale`. */
export function estimateLabelWidth(label: string, variant: TextVariant, fontScale: number): number {
  const fontSize = TYPOGRAPHY[variant].fontSize * Math.min(fontScale, MAX_COMPACT_FONT_SCALE);
  return estimateTextWidth(label, { fontFamily: 'sans', fontSize, isBold: true });
}
