import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { HEADER_HEIGHT } from '@/core/chart/metrics';
import { useProjectSelector } from '@/hooks/useProjectSelector';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import { useWindowClass } from '@/hooks/useWindowClass';

import { hasTasks } from './commands/selectors';
import { useCommand } from './commands/useCommand';

/** Covers a chart without rows: an empty project, or a filter that matches no task. */
export function ChartEmptyState(): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { isShort } = useWindowClass();
  const isFilteredOut = useProjectSelector(hasTasks);
  const addTaskProps = useCommand('addTask');
  const importProps = useCommand('import');
  const clearFilterProps = useCommand('clearFilter');
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.cover}
      contentContainerStyle={styles.content}
    >
      {isFilteredOut ? (
        <EmptyState icon={isShort ? undefined : 'search-off'} title={t('editor.filter.noResults')}>
          <Button {...clearFilterProps} variant="secondary" />
        </EmptyState>
      ) : (
        <EmptyState
          icon={isShort ? undefined : 'view-timeline'}
          title={t('editor.empty.title')}
          message={t('editor.empty.message')}
        >
          <Button {...addTaskProps} label={t('editor.empty.addTask')} isCompact={isShort} />
          <Button {...importProps} variant="text" />
        </EmptyState>
      )}
    </ScrollView>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  cover: {
    position: 'absolute',
    top: HEADER_HEIGHT,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.background,
  },
  content: { flexGrow: 1, justifyContent: 'center' },
}));
