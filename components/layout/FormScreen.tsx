import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import { useWindowClass } from '@/hooks/useWindowClass';

import { BottomBar } from './BottomBar';
import { ContentColumn } from './ContentColumn';
import { KeyboardAvoider } from './KeyboardAvoider';
import { ScrollBody } from './ScrollBody';
import { TitleBar } from './TitleBar';
import { useScreenPadding } from './useScreenPadding';

interface FormScreenProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly exitIcon?: 'close' | 'back';
  /** Pinned above the keyboard and the bottom safe area. */
  readonly footer?: ReactNode;
  /** Pass false when `children` is a list that scrolls by itself. */
  readonly isScrollable?: boolean;
  readonly children: ReactNode;
}

export function FormScreen({
  title,
  subtitle,
  exitIcon = 'close',
  footer,
  isScrollable = true,
  children,
}: FormScreenProps): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const styles = useThemedStyles(createStyles);
  const screenPadding = useScreenPadding();
  const { isShort } = useWindowClass();
  const closeScreen = (): void => navigation.goBack();
  return (
    <KeyboardAvoider
      onAccessibilityEscape={closeScreen}
      style={[styles.screen, !isFocused && styles.inert]}
    >
      <View style={[styles.body, screenPadding]}>
        <TitleBar title={title} subtitle={subtitle} exitIcon={exitIcon} onExit={closeScreen} />
        {isScrollable ? <FormBody hasFooter={Boolean(footer)}>{children}</FormBody> : children}
      </View>
      {footer ? (
        <BottomBar>
          <ContentColumn style={isShort ? styles.shortFooter : styles.footer}>
            {footer}
          </ContentColumn>
        </BottomBar>
      ) : null}
    </KeyboardAvoider>
  );
}

interface FormBodyProps {
  readonly hasFooter: boolean;
  readonly children: ReactNode;
}

function FormBody({ hasFooter, children }: FormBodyProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <ScrollBody contentStyle={!hasFooter && { marginBottom: insets.bottom }}>{children}</ScrollBody>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // A second tap during the exit transition must not save or go back again.
  inert: { pointerEvents: 'none' },
  body: { flex: 1 },
  footer: { paddingVertical: SPACING.md },
  shortFooter: { paddingVertical: SPACING.xs },
}));
