import { useDeferredValue, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { ContentColumn } from '@/components/layout/ContentColumn';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { LIST_WINDOW_SIZE } from '@/constants/lists';
import { ANIMATION_DURATION_MS, SPACING } from '@/constants/theme';
import { createTextMatcher } from '@/core/searchText';
import { useCloseSheet } from '@/hooks/useCloseSheet';

import { OptionRow, type Option } from './OptionRow';
import { Sheet } from './Sheet';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 15;
const INITIAL_ROW_COUNT = 24;

interface OptionSheetProps<Value> {
  readonly title: string;
  readonly options: readonly Option<Value>[];
  readonly selectedValue?: Value;
  /** Called after the sheet starts to close. */
  readonly onSelect: (value: Value) => void;
  readonly emptyMessage?: string;
}

export function OptionSheet<Value>(props: OptionSheetProps<Value>): ReactNode {
  const { title, options, selectedValue, onSelect, emptyMessage } = props;
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const listRef = useRef<FlatList<Option<Value>>>(null);
  const [query, setQuery] = useState('');
  const matchingOptions = filterOptions(options, useDeferredValue(query));
  const hasSearch = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH;
  const selectedIndex = options.findIndex((option) => option.value === selectedValue);

  // Rows vary in height, so only those of the first render have an offset to scroll to.
  useEffect(() => {
    if (query !== '' || selectedIndex <= 0 || selectedIndex >= INITIAL_ROW_COUNT) return undefined;
    const timeout = setTimeout(
      () => listRef.current?.scrollToItem({ item: options[selectedIndex], viewPosition: 0.5 }),
      ANIMATION_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [options, query, selectedIndex]);

  function selectValue(value: Value): void {
    closeSheet();
    onSelect(value);
  }

  return (
    <Sheet title={title} isScrollable={false} isFullHeight={hasSearch}>
      <ContentColumn style={styles.body}>
        {hasSearch && (
          <SearchField label={t('common.search')} value={query} onChangeText={setQuery} />
        )}
        <Card role="radiogroup" style={styles.card}>
          <FlatList
            ref={listRef}
            data={matchingOptions}
            keyboardShouldPersistTaps="handled"
            onScrollToIndexFailed={({ index, averageItemLength }) =>
              listRef.current?.scrollToOffset({ offset: index * averageItemLength })
            }
            alwaysBounceVertical={false}
            initialNumToRender={INITIAL_ROW_COUNT}
            windowSize={LIST_WINDOW_SIZE}
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={
              <Text variant="secondary" color="foregroundSubtle" isCentered style={styles.empty}>
                {(options.length === 0 && emptyMessage) || t('ui.noResults')}
              </Text>
            }
            renderItem={({ item }) => (
              <OptionRow
                option={item}
                isSelected={item.value === selectedValue}
                onPress={() => selectValue(item.value)}
              />
            )}
          />
        </Card>
      </ContentColumn>
    </Sheet>
  );
}

function filterOptions<Value>(
  options: readonly Option<Value>[],
  query: string,
): readonly Option<Value>[] {
  const matchesQuery = createTextMatcher(query);
  return options.filter(
    ({ label, description = '' }) => matchesQuery(label) || matchesQuery(description),
  );
}

const styles = StyleSheet.create({
  body: {
    flexGrow: 1,
    flexShrink: 1,
    gap: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  card: { flexShrink: 1 },
  empty: { padding: SPACING.xl },
});
