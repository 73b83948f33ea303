import type { ReactNode } from 'react';

import { computeBarRect } from '@/core/chart/barGeometry';
import { layOutBarLabel } from '@/core/chart/barLabels';
import { drawBar } from '@/core/chart/barShapes';
import { ROW_HEIGHT } from '@/core/chart/metrics';
import { ellipsizeText } from '@/core/chart/text';
import { useTheme } from '@/hooks/useTheme';
import type { BarKind, TimeScale } from '@/types/chart.types';
import type { DateRange, TaskStyle } from '@/types/project.types';

import { DrawingPreview } from './DrawingPreview';

const PREVIEW_HEIGHT = 68;
/** Fits beside the bar on a narrow phone, so the label shows at its real font size. */
const MAX_LABEL_WIDTH = 180;
const PREVIEW_SCALE: TimeScale = { originDay: 0, dayWidth: 8 };
/** Day 0 is left empty for the outline and the shadow. */
const PREVIEW_DATES: DateRange = { start: 1, end: 13 };

interface BarPreviewProps {
  readonly kind: BarKind;
  readonly style: TaskStyle;
  readonly percentDone: number;
  readonly label: string;
}

export function BarPreview({ label, ...props }: BarPreviewProps): ReactNode {
  const { colors } = useTheme();
  const appearance = { ...props, isCritical: false, isDimmed: false };
  const bar = computeBarRect(PREVIEW_SCALE, props.kind, PREVIEW_DATES, 0);
  const shortLabel = ellipsizeText(label, MAX_LABEL_WIDTH, { ...props.style, isBold: true });
  const text = layOutBarLabel({ appearance, bar }, 'right', shortLabel, colors);
  return (
    <DrawingPreview
      drawing={{ paths: drawBar(appearance, bar, colors), texts: [text] }}
      size={{ width: text.x + text.width + PREVIEW_SCALE.dayWidth, height: ROW_HEIGHT }}
      height={PREVIEW_HEIGHT}
    />
  );
}
