import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { SIZES } from '@/constants/theme';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';

import { Button } from './Button';

interface AddButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly style?: StyleProp<ViewStyle>;
}

export function AddButton({ label, onPress, style }: AddButtonProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  return (
    <Button
      variant="text"
      icon="add"
      label={label}
      onPress={onPress}
      style={[styles.dashed, style]}
    />
  );
}

const createStyles = defineStyles(({ colors }) => ({
  dashed: {
    minHeight: SIZES.fieldHeight,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.foregroundDisabled,
  },
}));
