import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollBody } from '@/components/layout/ScrollBody';
import { SIZES, SPACING } from '@/constants/theme';
import { useWindowClass } from '@/hooks/useWindowClass';

interface PreviewLayoutProps {
  readonly preview: ReactNode;
  readonly children: ReactNode;
}

/** Pins `preview` above the scrolling `children`, or beside them in a short window. */
export function PreviewLayout({ preview, children }: PreviewLayoutProps): ReactNode {
  const { isShort } = useWindowClass();
  return (
    <View style={isShort ? styles.row : styles.shrinking}>
      <View style={isShort ? styles.sidePreview : styles.topPreview}>{preview}</View>
      <View style={isShort ? styles.growing : styles.shrinking}>
        <ScrollBody>{children}</ScrollBody>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
  growing: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
  topPreview: {
    paddingHorizontal: SIZES.pageGutter,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  sidePreview: { width: '38%', paddingLeft: SIZES.pageGutter, paddingTop: SPACING.xs },
});
