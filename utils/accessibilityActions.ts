import { Platform, type AccessibilityActionInfo, type ViewProps } from 'react-native';

interface Adjustable {
  readonly label: string;
  readonly valueText: string | undefined;
  readonly onAdjust: (direction: 1 | -1) => void;
}

/**
 * Android performs only the standard actions that a view lists. iOS needs no list, and would offer
 * each entry as a custom action under its English name.
 */
export function listStandardActions(
  ...names: ('activate' | 'increment' | 'decrement')[]
): AccessibilityActionInfo[] {
  return Platform.OS === 'android' ? names.map((name) => ({ name })) : [];
}

/** Returns the props of a view that a screen reader adjusts by swiping up and down. */
export function getAdjustableProps({ label, valueText, onAdjust }: Adjustable): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: listStandardActions('increment', 'decrement'),
    onAccessibilityAction: ({ nativeEvent }) =>
      onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
