import type { ReactNode } from 'react';

import { SIZES } from '@/constants/theme';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import type { LabeledAction } from '@/types/overlay.types';

import { Button } from './Button';

export function AddButton({ label, onPress }: LabeledAction): ReactNode {
  const styles = useThemedStyles(createStyles);
  return <Button variant="text" icon="add" label={label} onPress={onPress} style={styles.dashed} />;
}

const createStyles = defineStyles(({ colors }) => ({
  dashed: {
    minHeight: SIZES.fieldHeight,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.foregroundDisabled,
  },
}));
