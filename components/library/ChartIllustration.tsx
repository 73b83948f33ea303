import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Card } from '@/components/ui/Card';
import { BAR_PALETTE } from '@/core/defaults';

import { ChartBackdrop } from './ChartBackdrop';

const [BLUE, ORANGE, , PURPLE] = BAR_PALETTE;
const UNSTARTED_OPACITY = 0.45;
const BARS = [
  { x: 13, width: 43, fill: PURPLE },
  { x: 32, width: 51, fill: PURPLE },
  { x: 71, width: 24, fill: PURPLE },
  { x: 83, width: 55, fill: BLUE },
  { x: 98, width: 32, fill: BLUE },
  { x: 126, width: 43, fill: BLUE },
  { x: 138, width: 24, fill: ORANGE, opacity: UNSTARTED_OPACITY },
  { x: 161, width: 32, fill: ORANGE, opacity: UNSTARTED_OPACITY },
  { x: 188, width: 20, fill: ORANGE, opacity: UNSTARTED_OPACITY },
];
const FIRST_BAR_TOP = 13;
const ROW_HEIGHT = 13;
const BAR_HEIGHT = 8;

export function ChartIllustration(): ReactNode {
  return (
    <Card style={styles.card}>
      <ChartBackdrop>
        <Svg viewBox="0 0 220 138" width="100%" height="100%" style={StyleSheet.absoluteFill}>
          {BARS.map((bar, index) => (
            <Rect
              key={bar.x}
              {...bar}
              y={FIRST_BAR_TOP + index * ROW_HEIGHT}
              height={BAR_HEIGHT}
              rx={BAR_HEIGHT / 2}
            />
          ))}
        </Svg>
      </ChartBackdrop>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { width: 212 } });
