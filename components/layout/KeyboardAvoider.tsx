import type { ReactNode } from 'react';
import { KeyboardAvoidingView, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Must fill the window. Edge-to-edge Android does not resize for the keyboard, so both platforms
 * use padding. The children's bottom safe-area padding is allowed to slide under the keyboard.
 */
export function KeyboardAvoider(props: ViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      {...props}
      collapsable={false}
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
    />
  );
}
