import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { RADIUS, SIZES, TONES, type ColorName, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: 'plain' | 'outlined';
  readonly color?: ColorName;
  readonly iconSize?: number;
  readonly isDisabled?: boolean;
  readonly isSelected?: boolean;
  readonly selectedTone?: Tone;
  readonly style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  iconSize,
  isDisabled,
  isSelected,
  selectedTone = 'action',
  style,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { foreground, tint } = TONES[selectedTone];
  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'outlined' && styles.outlined,
        isSelected && [
          styles.selected,
          { backgroundColor: colors[tint], borderColor: colors[foreground] },
        ],
        style,
      ]}
    >
      <Icon name={icon} size={iconSize} color={isSelected ? foreground : color} />
    </Touchable>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADIUS.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { borderWidth: 1.5 },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.borderDefault },
}));
