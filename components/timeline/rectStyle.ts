import type { Rect } from '@/types/chart.types';

interface RectStyle {
  readonly position: 'absolute';
  readonly left: number;
  readonly top: number;
  readonly width: number;
  readonly height: number;
}

export function getRectStyle({ x, y, width, height }: Rect): RectStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}
