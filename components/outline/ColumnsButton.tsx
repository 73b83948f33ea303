import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SIZES } from '@/constants/theme';
import { HEADER_HEIGHT } from '@/core/chart/metrics';
import type { OutlineLayout } from '@/types/canvas.types';

interface ColumnsButtonProps {
  readonly layout: OutlineLayout;
  readonly onPress: () => void;
}

/** Lies over the end of the name column's title. */
export function ColumnsButton({
  layout: { nameX, nameWidth },
  onPress,
}: ColumnsButtonProps): ReactNode {
  const { t } = useTranslation();
  if (nameWidth < SIZES.touchTarget) return null;
  return (
    <IconButton
      icon="view-column"
      iconSize={20}
      color="foregroundSubtle"
      label={t('chart.columns')}
      onPress={onPress}
      style={[styles.button, { left: nameX + nameWidth - SIZES.touchTarget }]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: (HEADER_HEIGHT - SIZES.touchTarget) / 2 },
});
