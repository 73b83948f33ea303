import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES } from '@/constants/theme';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';

const FORM_WIDTH = 390;

interface SidePaneLayoutProps {
  /** Null gives `children` the whole window. */
  readonly sidePane: ReactNode;
  readonly children: ReactNode;
}

/** Positions `sidePane` beside a screen of phone width. */
export function SidePaneLayout({ sidePane, children }: SidePaneLayoutProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const paneMargins = {
    marginTop: insets.top,
    marginBottom: insets.bottom,
    marginLeft: insets.left,
  };
  return (
    <View style={styles.row}>
      {sidePane && <View style={[styles.sidePane, paneMargins]}>{sidePane}</View>}
      <SafeAreaInsetsContext value={sidePane ? { ...insets, left: 0 } : insets}>
        <View style={sidePane ? styles.narrowForm : styles.fullForm}>{children}</View>
      </SafeAreaInsetsContext>
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  row: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  sidePane: { flex: 1, paddingVertical: SIZES.pageGutter, paddingLeft: SIZES.pageGutter },
  narrowForm: { width: FORM_WIDTH },
  fullForm: { flex: 1 },
}));
