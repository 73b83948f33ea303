import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import type { HexColor } from '@/types/project.types';

/** The slim bar that identifies a task by its color in a list. */
export function ColorMark({ color }: { readonly color: HexColor }): ReactNode {
  return <View style={[styles.mark, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({ mark: { width: 4, height: 30, borderRadius: RADIUS.full } });
