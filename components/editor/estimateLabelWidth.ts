import { MAX_COMPACT_FONT_SCALE } from '@/components/ui/Text';
import { TYPOGRAPHY, type TextVariant } from '@/constants/theme';
import { estimateTextWidth } from '@/core/chart/text';

/** Returns the approximate width of a header or toolbar label at the system's `fontScale`. */
export function estimateLabelWidth(label: string, variant: TextVariant, fontScale: number): number {
  const fontSize = TYPOGRAPHY[variant].fontSize * Math.min(fontScale, MAX_COMPACT_FONT_SCALE);
  return estimateTextWidth(label, { fontFamily: 'sans', fontSize, isBold: true });
}
