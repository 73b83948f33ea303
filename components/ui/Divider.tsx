import type { ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';

export function Divider(): ReactNode {
  const styles = useThemedStyles(createStyles);
  return <View style={styles.line} />;
}

const createStyles = defineStyles(({ colors }) => ({
  line: { height: 1, backgroundColor: colors.borderDefault },
}));
