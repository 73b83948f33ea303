import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CaptionedIconButton } from '@/components/ui/CaptionedIconButton';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { SPACING } from '@/constants/theme';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { LabeledAction } from '@/types/overlay.types';

const MAX_COLUMN_COUNT = 4;
const MAX_LANDSCAPE_COLUMN_COUNT = 6;

export interface GridAction extends LabeledAction {
  readonly icon: IconName;
  readonly isDisabled?: boolean;
}

export function ActionGrid({ actions }: { readonly actions: readonly GridAction[] }): ReactNode {
  const maxColumnCount = useWindowClass().isShort ? MAX_LANDSCAPE_COLUMN_COUNT : MAX_COLUMN_COUNT;
  const rowCount = Math.ceil(actions.length / maxColumnCount);
  const columnCount = Math.ceil(actions.length / rowCount);
  // Rounded down, so that a full row never wraps.
  const width = `${Math.floor(1000 / columnCount) / 10}%` as const;
  return (
    <Card style={styles.grid}>
      {actions.map((action) => (
        <CaptionedIconButton
          key={action.label}
          {...action}
          maxLineCount={3}
          style={[styles.cell, { width }]}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: SPACING.sm,
  },
  cell: { justifyContent: 'flex-start', paddingVertical: 10, paddingHorizontal: 2 },
});
