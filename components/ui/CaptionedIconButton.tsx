import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { MAX_COMPACT_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

interface CaptionedIconButtonProps {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => void;
  readonly maxLineCount?: number;
  readonly isDisabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** An icon above a caption, for toolbars and action grids. */
export function CaptionedIconButton({
  icon,
  label,
  onPress,
  maxLineCount = 1,
  isDisabled,
  style,
}: CaptionedIconButtonProps): ReactNode {
  return (
    <Touchable
      label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <Icon name={icon} size={24} color="brand" />
      <Text
        variant="toolLabel"
        color="foregroundSubtle"
        isCentered
        numberOfLines={maxLineCount}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
