import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import { useToastInset } from '@/hooks/useToastInset';

/** A bar docked at the bottom of a screen. Pads for the safe area and keeps toasts above itself. */
export function BottomBar({ children }: { readonly children: ReactNode }): ReactNode {
  const styles = useThemedStyles(createStyles);
  const { bottom, left, right } = useSafeAreaInsets();
  const handleLayout = useToastInset(useIsFocused());
  return (
    <View
      onLayout={handleLayout}
      style={[styles.bar, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
    >
      {children}
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.borderDefault, backgroundColor: colors.surface },
}));
