import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';

interface CardProps extends ViewProps {
  readonly isPadded?: boolean;
}

export function Card({ isPadded = false, style, ...viewProps }: CardProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  return <View {...viewProps} style={[styles.card, isPadded && styles.padded, style]} />;
}

const createStyles = defineStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.borderDefault,
    backgroundColor: colors.surface,
  },
  padded: { padding: SPACING.lg },
}));
