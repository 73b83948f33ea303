import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChartLabel } from '@/components/timeline/ChartLabel';
import { PathSurface } from '@/components/timeline/PathSurface';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/theme';
import type { Drawing, Size } from '@/types/chart.types';

const PADDING = SPACING.sm;

interface DrawingPreviewProps {
  readonly drawing: Drawing;
  /** The extent of `drawing` from the origin. */
  readonly size: Size;
  readonly height: number;
}

/** Centers `drawing` in a card of constant `height`, and scales it down if it does not fit. */
export function DrawingPreview({ drawing, size, height }: DrawingPreviewProps): ReactNode {
  const { t } = useTranslation();
  const [width, setWidth] = useState(Infinity);
  const scale = Math.min(
    1,
    (width - 2 * PADDING) / size.width,
    (height - 2 * PADDING) / size.height,
  );
  return (
    <Card
      accessible
      role="img"
      aria-label={t('style.preview')}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.card, { height }]}
    >
      <View style={[size, { transform: [{ scale }] }]}>
        <PathSurface x={0} y={0} {...size} paths={drawing.paths} />
        {drawing.texts.map((line, index) => (
          <ChartLabel key={index} label={line} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', justifyContent: 'center' } });
