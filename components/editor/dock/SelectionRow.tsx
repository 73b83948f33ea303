import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { SIZES, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface SelectionRowProps {
  readonly leading: ReactNode;
  readonly title: string;
  readonly subtitle?: string;
  /** A tap on the text, such as the second tap on a bar that the card has just covered. */
  readonly onPress?: () => void;
  /** The controls at the end of the row. */
  readonly children: ReactNode;
}

export function SelectionRow(props: SelectionRowProps): ReactNode {
  const { leading, title, subtitle, onPress, children } = props;
  useAnnouncement(title);
  return (
    <View testID="selection-card" style={styles.row}>
      {leading}
      <Pressable onPress={onPress} style={styles.text}>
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
      </Pressable>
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
  text: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: 10,
    paddingRight: SPACING.xs,
  },
});
