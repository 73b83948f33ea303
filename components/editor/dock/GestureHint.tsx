import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasTasks, isSelecting } from '@/components/editor/commands/selectors';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { SIZES, SPACING } from '@/constants/theme';
import { useProjectSelector } from '@/hooks/useProjectSelector';
import { useSettings } from '@/hooks/useSettings';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import { useWindowClass } from '@/hooks/useWindowClass';

const TIPS = [
  { key: 'drag', icon: 'swipe' },
  { key: 'link', icon: 'link' },
  { key: 'longPress', icon: 'touch-app' },
] as const;

/** Shows below the chart in the first editor session that has a task, and covers nothing. */
export function GestureHint({ isHidden }: { readonly isHidden: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { settings, updateSettings } = useSettings();
  const { isSingleRow } = useWindowClass();
  const [isDismissed, setIsDismissed] = useState(settings.hasSeenEditorHint);
  const isChartIdle = useProjectSelector((state) => hasTasks(state) && !isSelecting(state));
  const isVisible = isChartIdle && !isHidden && !isDismissed;

  useEffect(() => {
    if (isVisible) updateSettings({ hasSeenEditorHint: true });
  }, [isVisible, updateSettings]);

  if (!isVisible) return null;
  return (
    <View style={styles.hint}>
      <View style={[styles.tips, isSingleRow && styles.tipsInRow]}>
        {TIPS.map(({ key, icon }) => (
          <View key={key} style={[styles.tip, isSingleRow && styles.growing]}>
            <Icon name={icon} size={18} color="actionForeground" />
            <Text
              variant="caption"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.growing}
            >
              {t(`editor.hint.${key}`)}
            </Text>
          </View>
        ))}
      </View>
      <IconButton
        icon="close"
        iconSize={18}
        color="actionForeground"
        label={t('editor.hint.dismiss')}
        onPress={() => setIsDismissed(true)}
      />
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  hint: { flexDirection: 'row', paddingLeft: SIZES.pageGutter, backgroundColor: colors.actionTint },
  tips: { flex: 1, gap: SPACING.sm, paddingVertical: SPACING.md },
  tipsInRow: { flexDirection: 'row', gap: SPACING.lg, paddingVertical: SPACING.xs },
  tip: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  growing: { flex: 1 },
}));
