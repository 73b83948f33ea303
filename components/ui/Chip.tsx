import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const PILL_HEIGHT = 36;
/** The part of the touch target above and below the visible pill. */
export const CHIP_TARGET_PADDING = (SIZES.touchTarget - PILL_HEIGHT) / 2;

interface ChipProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly role?: 'button' | 'radio' | 'checkbox';
  /** A selected checkbox defaults to a check mark, so that its state does not rely on color. */
  readonly icon?: IconName;
  readonly accessibilityLabel?: string;
  readonly isSelected?: boolean;
  readonly isIconOnly?: boolean;
  readonly isDisabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  icon,
  accessibilityLabel,
  isSelected = false,
  isIconOnly = false,
  isDisabled,
  style,
}: ChipProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const color = isSelected ? 'actionForeground' : 'foregroundSubtle';
  const iconName = icon ?? (role === 'checkbox' && isSelected ? 'check' : undefined);
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      aria-selected={role === 'button' ? isSelected : undefined}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.pill,
          isSelected && styles.selected,
          isSelected && role === 'radio' && styles.checkedRadio,
        ]}
      >
        {iconName && <Icon name={iconName} size={16} color={color} />}
        {!isIconOnly && (
          <Text variant="control" color={color} numberOfLines={1} style={styles.label}>
            {label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  target: { minWidth: SIZES.touchTarget, maxWidth: '100%', paddingVertical: CHIP_TARGET_PADDING },
  pill: {
    minHeight: PILL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.borderDefault,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.progressFill, backgroundColor: colors.actionTint },
  checkedRadio: { borderWidth: 2, paddingHorizontal: SPACING.md - 1 },
  label: { flexShrink: 1 },
}));
