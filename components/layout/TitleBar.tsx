import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CloseButton } from '@/components/ui/CloseButton';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { SIZES, SPACING } from '@/constants/theme';
import { useWindowClass } from '@/hooks/useWindowClass';

import { ContentColumn } from './ContentColumn';

interface TitleBarProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly exitIcon: 'close' | 'back' | 'none';
  readonly onExit: () => void;
  readonly titleRef?: Ref<View>;
}

/** The header of form screens and sheets. */
export function TitleBar({
  title,
  subtitle,
  exitIcon,
  onExit,
  titleRef,
}: TitleBarProps): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useWindowClass();
  return (
    <ContentColumn style={[styles.bar, isShort && styles.shortBar]}>
      {exitIcon === 'back' && (
        <IconButton
          icon="arrow-back-ios-new"
          iconSize={18}
          label={t('common.back')}
          onPress={onExit}
          style={styles.backButton}
        />
      )}
      <View style={[styles.text, isShort && styles.singleRowText]}>
        <View ref={titleRef} accessible role="heading">
          <Text
            variant="sheetTitle"
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {title}
          </Text>
        </View>
        {subtitle ? (
          <Text
            variant="caption"
            color="foregroundSubtle"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {exitIcon === 'close' && <CloseButton onPress={onExit} />}
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingVertical: 6 },
  shortBar: { paddingVertical: 0 },
  backButton: { marginLeft: -SPACING.md },
  text: { flex: 1, minHeight: SIZES.touchTarget, justifyContent: 'center' },
  singleRowText: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'baseline',
    justifyContent: 'flex-start',
    columnGap: SPACING.md,
  },
});
