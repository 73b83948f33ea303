import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContentColumn } from '@/components/layout/ContentColumn';
import { SPACING } from '@/constants/theme';
import { useSheetState } from '@/hooks/useSheetState';
import { useToastInset } from '@/hooks/useToastInset';
import { useWindowClass } from '@/hooks/useWindowClass';

/** Without children, only pads for the bottom safe area. */
export function SheetFooter({ children }: { readonly children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const { isShort } = useWindowClass();
  const handleLayout = useToastInset(useSheetState().isActive);
  return (
    <View onLayout={handleLayout} style={{ paddingBottom: insets.bottom }}>
      {children ? (
        <ContentColumn style={[styles.content, isShort && styles.shortContent]}>
          {children}
        </ContentColumn>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  shortContent: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
