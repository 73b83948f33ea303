import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHADOWS, SIZES } from '@/constants/theme';
import { useIsSheetOpen } from '@/hooks/useIsSheetOpen';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import { useToastInset } from '@/hooks/useToastInset';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const BUTTON_SIZE = 56;
/** The bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * SIZES.pageGutter;

interface FloatingActionButtonProps {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => void;
}

/** For a tab screen. Toasts appear above it, unless they fit beside it. */
export function FloatingActionButton({
  icon,
  label,
  onPress,
}: FloatingActionButtonProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const isFocused = useIsFocused();
  const isSheetOpen = useIsSheetOpen();
  const bottomOffset = useSafeAreaInsets().bottom + SIZES.tabBarHeight + SIZES.pageGutter;
  const overlapsToasts =
    useWindowDimensions().width < SIZES.maxContentWidth + 2 * FLOATING_BUTTON_CLEARANCE;
  const handleLayout = useToastInset(isFocused && !isSheetOpen && overlapsToasts, bottomOffset);
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      onLayout={handleLayout}
      style={styles.button}
      pressedStyle={styles.pressed}
    >
      <Icon name={icon} size={28} color="onAction" />
    </Touchable>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: SIZES.pageGutter,
    bottom: SIZES.pageGutter,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: 18,
    backgroundColor: colors.action,
    boxShadow: SHADOWS.action,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { transform: [{ scale: 0.92 }] },
}));
