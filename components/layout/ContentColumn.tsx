import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SIZES } from '@/constants/theme';

/** Applies the page gutter, and centers the content at a readable width on tablets. */
export function ContentColumn({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[styles.column, style]} />;
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: SIZES.pageGutter,
  },
});
