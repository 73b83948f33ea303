import { useEffect, useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardAvoider } from '@/components/layout/KeyboardAvoider';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { TitleBar } from '@/components/layout/TitleBar';
import { ANIMATION_DURATION_MS, RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useDismissSheet } from '@/hooks/useDismissSheet';
import { useSheetState } from '@/hooks/useSheetState';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import { moveAccessibilityFocus } from '@/utils/accessibilityFocus';

import { SheetFooter } from './SheetFooter';
import { useSheetMotion } from './useSheetMotion';

interface SheetProps {
  readonly title: string;
  readonly subtitle?: string;
  /** Pinned above the keyboard and the bottom safe area. */
  readonly footer?: ReactNode;
  /** Makes every dismissal ask for confirmation. */
  readonly isDirty?: boolean;
  /** Called when the user closes the sheet by the close button, the scrim, a drag or Back. */
  readonly onDismiss?: () => void;
  /** Pass false when `children` is a list that scrolls by itself. */
  readonly isScrollable?: boolean;
  /** Keeps the maximum height, so that the sheet does not resize while a search filters it. */
  readonly isFullHeight?: boolean;
  /** Removes the close button and ignores the scrim and drags. Back still dismisses. */
  readonly isBlocking?: boolean;
  readonly children?: ReactNode;
}

/** The root of every element that is passed to `showSheet`. */
export function Sheet(props: SheetProps): ReactNode {
  const { title, subtitle, footer, onDismiss, children } = props;
  const { isDirty = false, isScrollable = true, isFullHeight = false, isBlocking = false } = props;
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const titleRef = useRef<View>(null);
  const hasEnteredRef = useRef(false);
  const { isActive, isClosing } = useSheetState();
  const dismissSheet = useDismissSheet(isDirty, onDismiss);
  const { scrimStyle, panelStyle, dragGesture, handlePanelLayout } = useSheetMotion({
    isClosing,
    isDraggable: !isBlocking,
    onDragDismiss: dismissSheet,
  });

  useAndroidBack(isActive, dismissSheet);

  useEffect(() => {
    const timeout = setTimeout(() => {
      hasEnteredRef.current = true;
      moveAccessibilityFocus(titleRef);
    }, ANIMATION_DURATION_MS);
    return () => clearTimeout(timeout);
  }, []);

  function handleScrimPress(): void {
    // During the entry animation, a press is the second half of a double tap on the opener.
    if (hasEnteredRef.current) dismissSheet();
  }

  return (
    <View
      role="dialog"
      aria-hidden={!isActive}
      collapsable={false}
      onAccessibilityEscape={dismissSheet}
      style={styles.layer}
    >
      <Animated.View aria-hidden style={[styles.scrim, scrimStyle]}>
        <Pressable
          testID="sheet-scrim"
          tabIndex={-1}
          disabled={isBlocking || !isActive}
          onPress={handleScrimPress}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <KeyboardAvoider
        style={[
          styles.positioner,
          !isActive && styles.inert,
          {
            paddingTop: insets.top + SPACING.sm,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <Animated.View
          onLayout={handlePanelLayout}
          style={[styles.panel, isFullHeight && styles.fullHeight, panelStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={[styles.grabber, isBlocking && styles.hidden]} />
              <TitleBar
                title={title}
                subtitle={subtitle}
                titleRef={titleRef}
                exitIcon={isBlocking ? 'none' : 'close'}
                onExit={dismissSheet}
              />
            </View>
          </GestureDetector>
          {isScrollable ? <ScrollBody>{children}</ScrollBody> : children}
          <SheetFooter>{footer}</SheetFooter>
        </Animated.View>
      </KeyboardAvoider>
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  positioner: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  // A second tap on a closing sheet hits the disabled scrim, not a button on or behind the sheet.
  inert: { pointerEvents: 'none' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.borderDefault}`,
  },
  fullHeight: { flex: 1, maxHeight: 760 },
  grabber: {
    width: 38,
    height: 4,
    alignSelf: 'center',
    marginTop: 10,
    borderRadius: RADIUS.full,
    backgroundColor: colors.summaryTrack,
  },
  hidden: { opacity: 0 },
}));
