import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCommand } from '@/components/editor/commands/useCommand';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING } from '@/constants/theme';
import { EMPTY_FILTER, isFilterActive } from '@/core/outline/filter';
import { useProjectActions } from '@/hooks/useProjectActions';
import { useProjectSelector } from '@/hooks/useProjectSelector';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';

/** Shows the active filter and sort as chips. Renders nothing without either. */
export function FilterBar({ matchCount }: { readonly matchCount: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { updateViewState } = useProjectActions();
  const { onPress: openFilter } = useCommand('openFilter');
  const isFiltered = useProjectSelector((state) => isFilterActive(state.viewState.filter));
  const sortKey = useProjectSelector((state) => state.viewState.sortKey);
  const taskCount = useProjectSelector((state) => state.project.tasks.length);
  if (!isFiltered && sortKey === 'outline') return null;

  return (
    <View style={styles.bar}>
      <View style={styles.chips}>
        {isFiltered && (
          <Chip
            isSelected
            label={t('editor.filter.chip', { matchCount, taskCount })}
            onPress={openFilter}
            style={styles.chip}
          />
        )}
        {sortKey !== 'outline' && (
          <Chip
            isSelected
            label={t('editor.sort.chip', { field: t(`fields.names.${sortKey}`) })}
            onPress={openFilter}
            style={styles.chip}
          />
        )}
      </View>
      <Touchable
        label={t('common.clear')}
        onPress={() => updateViewState({ filter: EMPTY_FILTER, sortKey: 'outline' })}
        style={styles.clearButton}
      >
        <Text variant="control" color="actionForeground">
          {t('common.clear')}
        </Text>
      </Touchable>
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingLeft: SIZES.pageGutter,
    paddingVertical: 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.borderDefault,
    backgroundColor: colors.background,
  },
  chips: { flex: 1, flexDirection: 'row', gap: SPACING.sm },
  chip: { flexShrink: 1 },
  clearButton: { justifyContent: 'center', paddingHorizontal: SIZES.pageGutter },
}));
