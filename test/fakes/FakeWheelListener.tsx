import { View } from 'react-native';

import type { WheelListenerProps } from '@/types/services.types';

/** A test scrolls with `fireEvent(screen.getByTestId('wheel-listener'), 'wheelScroll', event)`. */
export function FakeWheelListener(props: WheelListenerProps) {
  return <View testID="wheel-listener" {...props} />;
}
