import type { Schedule } from '@/types/schedule.types';
import type { SortKey } from '@/types/view.types';

type TaskIndexComparator = (firstIndex: number, secondIndex: number) => number;

function createKeyComparator(
  { project: { tasks }, times, percentDoneByTask }: Schedule,
  sortKey: SortKey,
  language: string,
): TaskIndexComparator {
  switch (sortKey) {
    case 'outline':
      return (first, second) => first - second;
    case 'start':
      return (first, second) => times.starts[first] - times.starts[second];
    case 'end':
      return (first, second) => times.ends[first] - times.ends[second];
    case 'priority':
      return (first, second) => tasks[second].priority - tasks[first].priority;
    case 'percentDone':
      return (first, second) => percentDoneByTask[first] - percentDoneByTask[second];
    case 'name': {
      const collator = new Intl.Collator(language, { numeric: true });
      return (first, second) => collator.compare(tasks[first].name, tasks[second].name);
    }
  }
}

/** Priority sorts from the highest and every other key ascends. Ties keep the outline order. */
export function createTaskComparator(
  schedule: Schedule,
  sortKey: SortKey,
  language: string,
): TaskIndexComparator {
  const compareKeys = createKeyComparator(schedule, sortKey, language);
  return (first, second) => compareKeys(first, second) || first - second;
}
