import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Card } from '@/components/ui/Card';
import { CHART_FONTS, SPACING } from '@/constants/theme';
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
        <Svg {...size}>
          {drawing.paths.map((path, index) => (
            <Path key={index} {...path} />
          ))}
        </Svg>
        {drawing.texts.map((line, index) => (
          <Text
            key={index}
            allowFontScaling={false}
            numberOfLines={1}
            style={{
              position: 'absolute',
              left: line.x,
              top: line.y,
              width: line.width,
              lineHeight: line.height,
              textAlign: line.alignment,
              color: line.color,
              fontSize: line.fontSize,
              fontFamily: CHART_FONTS[line.fontFamily][line.isBold ? 'bold' : 'regular'],
            }}
          >
            {line.text}
          </Text>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', justifyContent: 'center' } });
