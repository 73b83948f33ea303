import { useSyncExternalStore, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

function subscribeToKeyboard(onChange: () => void): () => void {
  const showSubscription = Keyboard.addListener('keyboardDidShow', onChange);
  const hideSubscription = Keyboard.addListener('keyboardDidHide', onChange);
  return () => {
    showSubscription.remove();
    hideSubscription.remove();
  };
}

/**
 * Android sends no event when the focus moves to a field of a new screen, so a
 * `KeyboardAvoidingView` would miss a keyboard that is already open. Android's keyboard height
 * excludes the navigation bar.
 */
function AndroidKeyboardAvoider({ style, ...viewProps }: ViewProps): ReactNode {
  const height = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.metrics()?.height ?? 0);
  return <View {...viewProps} collapsable={false} style={[style, { paddingBottom: height }]} />;
}

/**
 * Must fill the window. Edge-to-edge Android does not resize for the keyboard, so both platforms
 * use padding. The children's bottom safe-area padding is allowed to slide under the keyboard.
 */
export function KeyboardAvoider(props: ViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  if (Platform.OS === 'android') return <AndroidKeyboardAvoider {...props} />;
  return (
    <KeyboardAvoidingView
      {...props}
      collapsable={false}
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
    />
  );
}
