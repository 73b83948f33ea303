import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionRow } from '@/components/ui/ActionRow';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useCloseSheet } from '@/hooks/useCloseSheet';

import { ActionGrid, type GridAction } from './ActionGrid';
import { Sheet } from './Sheet';

export interface SheetAction extends GridAction {
  readonly description?: string;
  readonly isDestructive?: boolean;
}

interface ActionListProps {
  readonly actions: readonly SheetAction[];
}

interface ActionSheetProps extends ActionListProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly layout?: 'list' | 'grid';
  /** Shown above the actions. */
  readonly children?: ReactNode;
}

/** Closes before it runs an action, so that the action can open another sheet. */
export function ActionSheet({
  title,
  subtitle,
  actions,
  layout = 'list',
  children,
}: ActionSheetProps): ReactNode {
  const closeSheet = useCloseSheet();
  const closingActions = actions.map((action) => ({
    ...action,
    onPress: () => {
      closeSheet();
      action.onPress();
    },
  }));
  const regularActions = closingActions.filter((action) => !action.isDestructive);
  const destructiveActions = closingActions.filter((action) => action.isDestructive);
  const ActionLayout = layout === 'grid' ? ActionGrid : ActionList;
  return (
    <Sheet title={title} subtitle={subtitle}>
      {children}
      {regularActions.length > 0 && <ActionLayout actions={regularActions} />}
      {destructiveActions.length > 0 && (
        <RowGroup style={regularActions.length > 0 && styles.destructiveGroup}>
          {destructiveActions.map((action) => (
            <ActionRow key={action.label} tone="error" {...action} />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}

function ActionList({ actions }: ActionListProps): ReactNode {
  return (
    <RowGroup>
      {actions.map((action) => (
        <ListRow
          key={action.label}
          title={action.label}
          subtitle={action.description}
          leading={<Icon name={action.icon} color="brand" />}
          hasChevron={false}
          isDisabled={action.isDisabled}
          onPress={action.onPress}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ destructiveGroup: { marginTop: -6 } });
