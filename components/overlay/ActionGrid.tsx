import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { ToolButton } from '@/components/ui/ToolButton';
import { SPACING } from '@/constants/theme';
import type { LabeledAction } from '@/types/overlay.types';

export interface GridAction extends LabeledAction {
  readonly icon: IconName;
  readonly accessibilityLabel?: string;
  readonly isDisabled?: boolean;
}

export function ActionGrid({ actions }: { readonly actions: readonly GridAction[] }): ReactNode {
  return (
    <Card style={styles.grid}>
      {actions.map((action) => (
        <ToolButton key={action.label} {...action} maxLineCount={2} style={styles.cell} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  cell: { width: '25%', justifyContent: 'flex-start', paddingVertical: 10, paddingHorizontal: 2 },
});
