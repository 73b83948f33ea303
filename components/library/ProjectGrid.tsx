import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/FloatingActionButton';
import { LIST_WINDOW_SIZE } from '@/constants/lists';
import { SIZES, SPACING } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { LibraryEntry } from '@/types/library.types';

import { CARD_GAP, computeGridLayout } from './gridLayout';
import { ProjectCard } from './ProjectCard';
import { SkeletonGrid } from './SkeletonGrid';
import { UnreadableCard } from './UnreadableCard';

const INITIAL_ROW_COUNT = 4;

interface ProjectGridProps {
  readonly entries: readonly LibraryEntry[];
  readonly isLoading: boolean;
  readonly emptyState: ReactElement;
}

export function ProjectGrid({ entries, isLoading, emptyState }: ProjectGridProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const now = useCurrentTime();
  const { columnCount, cardWidth } = computeGridLayout(width - left - right, fontScale);
  return (
    <FlatList
      // FlatList cannot change numColumns while it is mounted.
      key={columnCount}
      data={entries}
      numColumns={columnCount}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={LIST_WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      columnWrapperStyle={columnCount > 1 && styles.row}
      ListEmptyComponent={isLoading ? null : emptyState}
      ListFooterComponent={
        isLoading ? (
          <SkeletonGrid rowCount={entries.length === 0 ? 2 : 1} columnCount={columnCount} />
        ) : null
      }
      renderItem={({ item }) =>
        item.status === 'readable' ? (
          <ProjectCard entry={item} width={cardWidth} now={now} />
        ) : (
          <UnreadableCard entry={item} width={cardWidth} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    gap: CARD_GAP,
    paddingHorizontal: SIZES.pageGutter,
    paddingTop: SPACING.sm,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  row: { gap: CARD_GAP },
});
