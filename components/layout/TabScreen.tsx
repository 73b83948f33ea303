import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { SIZES, SPACING } from '@/constants/theme';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import { useWindowClass } from '@/hooks/useWindowClass';

import { ContentColumn } from './ContentColumn';
import { useScreenPadding } from './useScreenPadding';

interface TabScreenProps {
  readonly title: string;
  readonly subtitle?: string;
  /** Controls opposite the title. */
  readonly action?: ReactNode;
  /** Aligns the header with content that spans a tablet's width. */
  readonly isFullWidth?: boolean;
  /** A `ScrollBody` or a list: the frame itself does not scroll. */
  readonly children: ReactNode;
}

export function TabScreen({
  title,
  subtitle,
  action,
  isFullWidth,
  children,
}: TabScreenProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const screenPadding = useScreenPadding();
  const { isShort } = useWindowClass();
  return (
    <View style={[styles.screen, screenPadding]}>
      <ContentColumn style={[styles.header, isFullWidth && styles.fullWidth]}>
        <View style={styles.text}>
          <Text role="heading" variant="pageTitle" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {title}
          </Text>
          {subtitle && !isShort ? (
            <Text variant="secondary" color="foregroundSubtle">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {action}
      </ContentColumn>
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: SPACING.sm },
  fullWidth: { maxWidth: '100%' },
  text: { flex: 1, minHeight: SIZES.touchTarget, justifyContent: 'center' },
  body: { flex: 1 },
}));
