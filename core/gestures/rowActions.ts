import type { ScheduledTask } from '@/types/schedule.types';

/** The screen reader actions that replace the gestures on a row and its bar. */
export const ROW_ACTION_NAMES = [
  'edit',
  'select',
  'deselect',
  'collapse',
  'expand',
  'moveEarlier',
  'moveLater',
  'lengthen',
  'shorten',
  'link',
] as const;

export type RowActionName = (typeof ROW_ACTION_NAMES)[number];

export function listRowActionNames(
  { task, isParent, durationDays }: ScheduledTask,
  {
    isSelected,
    isCollapsed,
    isDimmed,
  }: { isSelected: boolean; isCollapsed: boolean; isDimmed: boolean },
): RowActionName[] {
  const names: RowActionName[] = isParent ? [isCollapsed ? 'expand' : 'collapse'] : [];
  if (isDimmed) return names;
  names.push('edit', isSelected ? 'deselect' : 'select', 'moveEarlier', 'moveLater', 'link');
  if (isParent || task.type === 'milestone') return names;
  return durationDays > 1 ? [...names, 'lengthen', 'shorten'] : [...names, 'lengthen'];
}
