import { useRef, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { OPACITY } from '@/constants/theme';
import { usePressGuard } from '@/hooks/usePressGuard';
import { recordPressedView } from '@/utils/accessibilityFocus';

interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled' | 'aria-label'> {
  /** The name that a screen reader announces. */
  readonly label: string;
  readonly isDisabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  /** Replaces the default dimming. */
  readonly pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control. */
export function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  style,
  pressedStyle,
  onPress,
  ...pressableProps
}: TouchableProps): ReactNode {
  const viewRef = useRef<View>(null);
  const canPress = usePressGuard();

  function handlePress(event: GestureResponderEvent): void {
    if (!canPress()) return;
    recordPressedView(viewRef);
    onPress?.(event);
  }

  return (
    <Pressable
      {...pressableProps}
      ref={viewRef}
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [
        isDisabled && styles.disabled,
        style,
        pressed && (pressedStyle ?? styles.pressed),
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
