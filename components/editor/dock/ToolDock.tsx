import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isSelecting } from '@/components/editor/commands/selectors';
import { RADIUS } from '@/constants/theme';
import { useProjectSelector } from '@/hooks/useProjectSelector';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import { useToastInset } from '@/hooks/useToastInset';
import { useWindowClass } from '@/hooks/useWindowClass';

import { SelectionCard } from './SelectionCard';
import { Toolbar, ToolbarSkeleton } from './Toolbar';

export const SELECTION_CARD_HEIGHT = 58;
const WIDE_CARD_WIDTH = 440;
/** The toolbar's part of a row that it shares with the selection card. */
const SHARED_TOOLBAR_RATIO = 0.54;

function DockBar({ children }: { readonly children: ReactNode }): ReactNode {
  const styles = useThemedStyles(createStyles);
  const { bottom, left, right } = useSafeAreaInsets();
  const { isShort } = useWindowClass();
  const insets = { paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  return <View style={[styles.bar, isShort && styles.shortBar, insets]}>{children}</View>;
}

export function ToolDockSkeleton(): ReactNode {
  return (
    <DockBar>
      <ToolbarSkeleton />
    </DockBar>
  );
}

/**
 * The toolbar and the selection card. The card overlaps the chart, so that a selection does not
 * resize the chart. In a short window, it shares the row of the toolbar.
 */
export function ToolDock(): ReactNode {
  const styles = useThemedStyles(createStyles);
  const { left, right } = useSafeAreaInsets();
  const { isWide, isShort } = useWindowClass();
  const hasCard = useProjectSelector(isSelecting);
  const hasFloatingCard = hasCard && !isShort;
  const barWidth = useWindowDimensions().width - left - right;
  const handleLayout = useToastInset(useIsFocused());
  return (
    <View onLayout={handleLayout} style={hasFloatingCard && styles.overlappingDock}>
      {hasFloatingCard && (
        <View style={[styles.card, isWide && styles.wideCard]}>
          <SelectionCard />
        </View>
      )}
      <DockBar>
        {hasCard && isShort && <SelectionCard />}
        <Toolbar width={hasCard && isShort ? barWidth * SHARED_TOOLBAR_RATIO : barWidth} />
      </DockBar>
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  overlappingDock: { marginTop: -SELECTION_CARD_HEIGHT, pointerEvents: 'box-none' },
  card: {
    height: SELECTION_CARD_HEIGHT,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.borderDefault}, 0 -4px 16px rgba(15, 14, 42, 0.1)`,
  },
  wideCard: { width: WIDE_CARD_WIDTH, alignSelf: 'center' },
  bar: { borderTopWidth: 1, borderTopColor: colors.borderDefault, backgroundColor: colors.surface },
  shortBar: { flexDirection: 'row' },
}));
