import { HEX_COLOR_PATTERN } from '@/core/limits';
import type { HexColor } from '@/types/project.types';

export function parseHexColor(text: string): HexColor | null {
  return HEX_COLOR_PATTERN.test(text) ? text.toUpperCase() : null;
}
