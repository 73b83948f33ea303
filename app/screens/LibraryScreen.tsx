import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ImportSourceSheet } from '@/components/import/ImportSourceSheet';
import { TabScreen } from '@/components/layout/TabScreen';
import { EmptyLibrary } from '@/components/library/EmptyLibrary';
import { queryLibraryEntries } from '@/components/library/libraryQuery';
import { LibrarySearchBar } from '@/components/library/LibrarySearchBar';
import { ProjectGrid } from '@/components/library/ProjectGrid';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingActionButton } from '@/components/ui/FloatingActionButton';
import { IconButton } from '@/components/ui/IconButton';
import { SIZES, SPACING } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { useLibrary } from '@/hooks/useLibrary';
import { useOverlay } from '@/hooks/useOverlay';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useSettings } from '@/hooks/useSettings';
import { useWindowClass } from '@/hooks/useWindowClass';

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { showSheet } = useOverlay();
  const { isWide } = useWindowClass();
  const language = useLanguage();
  const sortKey = useSettings().settings.librarySortKey;
  const { projects, unreadableProjects, isLoading } = useLibrary();
  const [searchText, setSearchText] = useState('');
  const entries = [...projects, ...unreadableProjects];

  function openNewProject(): void {
    setSearchText('');
    navigation.navigate('NewProject');
  }

  function showImportSheet(): void {
    setSearchText('');
    showSheet(<ImportSourceSheet />);
  }

  const importButton = (
    <IconButton
      variant="outlined"
      icon="file-download"
      label={t('common.import')}
      onPress={showImportSheet}
    />
  );
  const searchBar = (
    <LibrarySearchBar
      searchText={searchText}
      onChangeSearchText={setSearchText}
      style={isWide ? styles.headerSearchBar : styles.searchBar}
    />
  );

  if (entries.length === 0 && !isLoading) {
    return (
      <TabScreen title={t('library.title')} action={importButton}>
        <EmptyLibrary onCreate={openNewProject} onImport={showImportSheet} />
      </TabScreen>
    );
  }

  return (
    <TabScreen
      title={t('library.title')}
      subtitle={
        isLoading ? t('common.loading') : t('library.projectCount', { count: entries.length })
      }
      isFullWidth
      action={
        <>
          {isWide && searchBar}
          {importButton}
        </>
      }
    >
      {!isWide && searchBar}
      <ProjectGrid
        entries={queryLibraryEntries(entries, { searchText, sortKey, language })}
        isLoading={isLoading}
        emptyState={
          <EmptyState
            icon="search-off"
            title={t('ui.noResults')}
            message={t('library.noResultsMessage')}
          />
        }
      />
      <FloatingActionButton icon="add" label={t('library.newProject')} onPress={openNewProject} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  searchBar: {
    paddingHorizontal: SIZES.pageGutter,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  headerSearchBar: { width: 360 },
});
