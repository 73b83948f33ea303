import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MouseWheelView } from '@/modules/mouse-wheel/src/MouseWheelView';
import type { WheelListenerProps } from '@/types/services.types';

export function WheelListener({ onWheelScroll }: WheelListenerProps): ReactNode {
  if (MouseWheelView === null) return null;
  return (
    <MouseWheelView
      onWheelScroll={({ nativeEvent }) => onWheelScroll(nativeEvent)}
      style={StyleSheet.absoluteFill}
    />
  );
}
