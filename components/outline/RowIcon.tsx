import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/constants/theme';
import type { TaskStatus } from '@/types/schedule.types';

export type RowIconKind = TaskStatus | 'expanded' | 'collapsed' | 'checked' | 'unchecked';

interface RowIconProps {
  readonly kind: RowIconKind;
  readonly indent: number;
}

const ICON_SIZE = 15;

const ICONS: Record<RowIconKind, { name: IconName; color: ColorName }> = {
  notStarted: { name: 'radio-button-unchecked', color: 'linkLine' },
  inProgress: { name: 'timelapse', color: 'progressFill' },
  done: { name: 'check-circle', color: 'progressComplete' },
  overdue: { name: 'error', color: 'statusError' },
  expanded: { name: 'expand-more', color: 'foregroundSubtle' },
  collapsed: { name: 'chevron-right', color: 'foregroundSubtle' },
  checked: { name: 'check-box', color: 'actionForeground' },
  unchecked: { name: 'check-box-outline-blank', color: 'foregroundSubtle' },
};

export function RowIcon({ kind, indent }: RowIconProps): ReactNode {
  const { name, color } = ICONS[kind];
  return <Icon name={name} color={color} size={ICON_SIZE} style={{ marginLeft: indent }} />;
}
