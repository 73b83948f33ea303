import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { RADIUS, SIZES, SPACING, type ColorName } from '@/constants/theme';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import type { ButtonVariant } from '@/types/overlay.types';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAction',
  secondary: 'foreground',
  text: 'actionForeground',
  destructive: 'onAction',
};

interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: ButtonVariant;
  readonly icon?: IconName;
  readonly accessibilityLabel?: string;
  readonly isDisabled?: boolean;
  readonly isCompact?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel,
  isDisabled,
  isCompact = false,
  style,
}: ButtonProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
    >
      {icon && <Icon name={icon} color={LABEL_COLORS[variant]} />}
      <Text variant="button" color={LABEL_COLORS[variant]} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  button: {
    minHeight: SIZES.buttonHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 20,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.lg, borderRadius: 14 },
  primary: { backgroundColor: colors.action },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.borderDefault },
  text: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.md },
  destructive: { backgroundColor: colors.actionDestructive },
  label: { flexShrink: 1 },
}));
