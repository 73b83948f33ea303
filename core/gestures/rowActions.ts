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

export interface RowState {
  readonly isParent: boolean;
  readonly isCollapsed: boolean;
  readonly isDimmed: boolean;
  readonly isSelected: boolean;
  readonly durationDays: number;
}

export function listRowActionNames(row: RowState): RowActionName[] {
  const names: RowActionName[] = row.isParent ? [row.isCollapsed ? 'expand' : 'collapse'] : [];
  if (row.isDimmed) return names;
  names.push('edit', row.isSelected ? 'deselect' : 'select', 'moveEarlier', 'moveLater', 'link');
  if (!row.isParent && row.durationDays > 0) names.push('lengthen');
  if (!row.isParent && row.durationDays > 1) names.push('shorten');
  return names;
}
