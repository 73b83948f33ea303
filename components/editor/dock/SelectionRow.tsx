import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { SIZES, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface SelectionRowProps {
  readonly leading: ReactNode;
  readonly title: string;
  readonly subtitle?: string;
  /** The controls at the end of the row. */
  readonly children: ReactNode;
}

export function SelectionRow({ leading, title, subtitle, children }: SelectionRowProps): ReactNode {
  useAnnouncement(title);
  return (
    <View testID="selection-card" style={styles.row}>
      {leading}
      <View accessible style={styles.text}>
        <Text
          variant="rowTitle"
          numberOfLines={subtitle ? 1 : 2}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="foregroundSubtle"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SIZES.pageGutter,
    paddingRight: SPACING.xs,
  },
  text: { flex: 1, paddingLeft: 10, paddingRight: SPACING.xs },
});
