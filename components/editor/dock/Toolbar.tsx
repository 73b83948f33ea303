import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useExecuteCommand } from '@/components/editor/commands/CommandContext';
import { CommandToolButton } from '@/components/editor/commands/CommandToolButton';
import { isSelecting } from '@/components/editor/commands/selectors';
import { useCommand } from '@/components/editor/commands/useCommand';
import { MoreSheet } from '@/components/editor/sheets/MoreSheet';
import { Button } from '@/components/ui/Button';
import { ToolButton } from '@/components/ui/ToolButton';
import { SPACING } from '@/constants/theme';
import { useOverlay } from '@/hooks/useOverlay';
import { useProjectSelector } from '@/hooks/useProjectSelector';
import { useWindowClass } from '@/hooks/useWindowClass';

import { getToolbarLayout } from './toolbarLayout';

export function Toolbar(): ReactNode {
  const { t } = useTranslation();
  const { showSheet } = useOverlay();
  const executeCommand = useExecuteCommand();
  const addTaskProps = useCommand('addTask');
  const { isWide, isShort } = useWindowClass();
  const windowWidth = useWindowDimensions().width;
  const isSelectingTasks = useProjectSelector(
    (state) => isSelecting(state) && state.viewState.selectedAnnotationId === null,
  );
  const layout = getToolbarLayout({ isWide, isShort, windowWidth, isSelectingTasks });
  return (
    <View role="toolbar" style={[styles.toolbar, isShort && styles.shortToolbar]}>
      {layout.hasAddButton && (
        <Button
          {...addTaskProps}
          label={t('fields.types.task')}
          accessibilityLabel={addTaskProps.label}
          isCompact
          style={styles.addButton}
        />
      )}
      {layout.commandIds.map((commandId) => (
        <CommandToolButton key={commandId} commandId={commandId} style={styles.tool} />
      ))}
      {layout.hasMoreButton && (
        <ToolButton
          icon="more-horiz"
          label={t('editor.commands.more')}
          onPress={() => showSheet(<MoreSheet executeCommand={executeCommand} />)}
          style={styles.tool}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: SPACING.sm,
  },
  shortToolbar: { flex: 1, paddingVertical: 3 },
  addButton: { maxWidth: '40%', marginLeft: 10, marginRight: SPACING.xs, paddingRight: 20 },
  // Widths follow the labels, so a long translation takes room from the short ones.
  tool: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 2 },
});
