import { useRef, useState, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { SPACING } from '@/constants/theme';
import { FocusedFieldContext, type FocusedFieldListener } from '@/contexts/FocusedFieldContext';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';

import { ContentColumn } from './ContentColumn';
import { computeRevealOffset } from './revealOffset';

const SCROLL_EVENT_INTERVAL_MS = 32;

interface ScrollBodyProps {
  readonly children: ReactNode;
  readonly contentStyle?: StyleProp<ViewStyle>;
}

/** The scrolling part of a screen or sheet. Keeps the focused field in view as the keyboard opens. */
export function ScrollBody({ children, contentStyle }: ScrollBodyProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const viewportRef = useRef({ top: 0, height: 0 });

  function revealFocusedField(): void {
    if (!contentRef.current) return;
    focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = computeRevealOffset(viewportRef.current, { top, height }, SPACING.sm);
      if (offset !== viewportRef.current.top) scrollViewRef.current?.scrollTo({ y: offset });
    });
  }

  function handleLayout(event: LayoutChangeEvent): void {
    viewportRef.current.height = event.nativeEvent.layout.height;
    revealFocusedField();
  }

  const listener: FocusedFieldListener = {
    onFieldFocus: (field) => {
      focusedFieldRef.current = field;
      revealFocusedField();
    },
    onFieldBlur: (field) => {
      if (focusedFieldRef.current === field) focusedFieldRef.current = null;
    },
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onLayout={handleLayout}
      onScroll={(event) => {
        viewportRef.current.top = event.nativeEvent.contentOffset.y;
        setIsScrolled(viewportRef.current.top > 0);
      }}
      style={[styles.scrollView, isScrolled && styles.scrolled]}
    >
      <View ref={contentRef} collapsable={false}>
        <ContentColumn style={[styles.content, contentStyle]}>
          <FocusedFieldContext value={listener}>{children}</FocusedFieldContext>
        </ContentColumn>
      </View>
    </ScrollView>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  scrollView: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: 'transparent' },
  scrolled: { borderTopColor: colors.borderDefault },
  content: { gap: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
}));
