import type { ViewProps } from 'react-native';

interface Adjustable {
  readonly label: string;
  readonly valueText: string;
  readonly onAdjust: (direction: 1 | -1) => void;
}

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Returns the props of a view that a screen reader adjusts by swiping up and down. */
export function getAdjustableProps({ label, valueText, onAdjust }: Adjustable): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: ADJUST_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
