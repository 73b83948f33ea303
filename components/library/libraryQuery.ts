import { createTextMatcher } from '@/core/searchText';
import type { LibraryEntry, ProjectEntry } from '@/types/library.types';
import type { LanguageCode, LibrarySortKey } from '@/types/settings.types';

type Comparator = (first: ProjectEntry, second: ProjectEntry) => number;

interface LibraryQuery {
  readonly searchText: string;
  readonly sortKey: LibrarySortKey;
  readonly language: LanguageCode;
}

function createComparator({ sortKey, language }: LibraryQuery): Comparator {
  switch (sortKey) {
    case 'edited':
      return (first, second) => second.updatedAt - first.updatedAt;
    case 'start':
      return (first, second) => first.summary.span.start - second.summary.span.start;
    case 'name': {
      const collator = new Intl.Collator(language, { numeric: true });
      return (first, second) => collator.compare(first.title, second.title);
    }
  }
}

/** Returns the entries that match the search, sorted, with the unreadable ones last. */
export function queryLibraryEntries(
  entries: readonly LibraryEntry[],
  query: LibraryQuery,
): LibraryEntry[] {
  const matchesSearch = createTextMatcher(query.searchText);
  const projects = entries
    .filter((entry) => entry.status === 'readable')
    .filter((entry) => matchesSearch(entry.title))
    .sort(createComparator(query));
  const unreadableProjects = entries.filter(
    (entry) => entry.status === 'unreadable' && matchesSearch(entry.recoverableTitle ?? ''),
  );
  return [...projects, ...unreadableProjects];
}
