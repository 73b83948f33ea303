import { colord, type AnyColor } from 'colord';

import type { HexColor } from '@/types/project.types';

const HEX_CODE_PATTERN = /^#?([\da-f]{3}|[\da-f]{6})$/i;

export function formatHexColor(color: AnyColor): HexColor {
  return colord(color).toHex().toUpperCase();
}

/** Accepts three or six hex digits, with or without `#`. Returns null for any other `text`. */
export function parseHexColorInput(text: string): HexColor | null {
  const match = HEX_CODE_PATTERN.exec(text.trim());
  return match && formatHexColor(`#${match[1]}`);
}
