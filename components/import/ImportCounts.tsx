import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatCard } from '@/components/ui/StatCard';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import type { TaskImport } from '@/types/import.types';

export function ImportCounts({ taskImport }: { readonly taskImport: TaskImport }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const counts = [
    ['tasks', taskImport.taskCount],
    ['links', taskImport.linkCount],
    ['people', taskImport.resourceCount],
    ['skipped', taskImport.skippedRows.length],
  ] as const;
  return (
    <View style={styles.row}>
      {counts.map(([key, count]) => (
        <StatCard
          key={key}
          value={formatNumber(count)}
          label={t(`importing.counts.${key}`, { count })}
          color={key === 'skipped' && count > 0 ? 'statusError' : 'foreground'}
          style={styles.card}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  card: { flex: undefined, flexGrow: 1, minWidth: 74 },
});
