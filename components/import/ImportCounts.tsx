import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { estimateLabelWidth } from '@/components/ui/estimateLabelWidth';
import { StatisticCard } from '@/components/ui/StatisticCard';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import type { TaskImport } from '@/types/import.types';

/** The part of the window's width that a label can take in a row of four cards. */
const MAX_LABEL_RATIO = 0.17;

export function ImportCounts({ taskImport }: { readonly taskImport: TaskImport }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const counts = [
    ['tasks', taskImport.taskCount],
    ['links', taskImport.linkCount],
    ['people', taskImport.resourceCount],
    ['skipped', taskImport.skippedRows.length],
  ] as const;
  const fitsOneRow = counts.every(([key, count]) => {
    const label = t(`importing.counts.${key}`, { count });
    return estimateLabelWidth(label, 'caption', 1) * fontScale <= width * MAX_LABEL_RATIO;
  });
  return (
    <View style={styles.row}>
      {counts.map(([key, count]) => (
        <StatisticCard
          key={key}
          value={formatNumber(count)}
          label={t(`importing.counts.${key}`, { count })}
          color={key === 'skipped' && count > 0 ? 'statusError' : 'foreground'}
          style={!fitsOneRow && styles.halfRowCard}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  halfRowCard: { minWidth: '40%' },
});
