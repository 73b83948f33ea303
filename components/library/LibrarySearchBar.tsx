import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { OptionSheet } from '@/components/overlay/OptionSheet';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { useOverlay } from '@/hooks/useOverlay';
import { useSettings } from '@/hooks/useSettings';
import { LIBRARY_SORT_KEYS, type LibrarySortKey } from '@/types/settings.types';

const SORT_ICONS: Record<LibrarySortKey, IconName> = {
  edited: 'history',
  name: 'sort-by-alpha',
  start: 'event',
};

interface LibrarySearchBarProps {
  readonly searchText: string;
  readonly onChangeSearchText: (text: string) => void;
  readonly style: StyleProp<ViewStyle>;
}

export function LibrarySearchBar({
  searchText,
  onChangeSearchText,
  style,
}: LibrarySearchBarProps): ReactNode {
  const { t } = useTranslation();
  const { showSheet } = useOverlay();
  const { settings, updateSettings } = useSettings();

  function showSortSheet(): void {
    showSheet(
      <OptionSheet
        title={t('library.sortBy')}
        options={LIBRARY_SORT_KEYS.map((value) => ({
          value,
          label: t(`library.sortKeys.${value}`),
          icon: SORT_ICONS[value],
        }))}
        selectedValue={settings.librarySortKey}
        onSelect={(librarySortKey) => updateSettings({ librarySortKey })}
      />,
    );
  }

  return (
    <View style={[styles.bar, style]}>
      <SearchField
        label={t('library.search')}
        value={searchText}
        onChangeText={onChangeSearchText}
        style={styles.field}
      />
      <IconButton
        variant="outlined"
        icon="swap-vert"
        label={t('library.sortBy')}
        onPress={showSortSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 10 },
  field: { flex: 1 },
});
