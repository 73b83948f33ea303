import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useExecuteCommand } from '@/components/editor/commands/CommandContext';
import { CommandToolButton } from '@/components/editor/commands/CommandToolButton';
import { COMMANDS } from '@/components/editor/commands/registry';
import { isSelecting } from '@/components/editor/commands/selectors';
import { useCommand } from '@/components/editor/commands/useCommand';
import { MoreSheet } from '@/components/editor/sheets/MoreSheet';
import { CaptionedIconButton } from '@/components/ui/CaptionedIconButton';
import { estimateLabelWidth } from '@/components/ui/estimateLabelWidth';
import { Icon } from '@/components/ui/Icon';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING } from '@/constants/theme';
import { useOverlay } from '@/hooks/useOverlay';
import { useProjectSelector } from '@/hooks/useProjectSelector';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { OpenProjectState } from '@/types/openProject.types';

import { computeToolbarLayout, type ToolbarKind, type ToolbarLayout } from './toolbarLayout';

const TOOLBAR_PADDING = 6;
const TOOL_PADDING = 2;
const MIN_TOOL_SPACINGS: Record<ToolbarKind, number> = { idle: 6, selection: 0, full: 12 };
const ADD_BUTTON = { margin: 10, padding: 13, radius: 14, iconSize: 22, labelPadding: 6 };

function getPhoneToolbarKind(state: OpenProjectState): ToolbarKind {
  return isSelecting(state) && state.viewState.selectedAnnotationId === null ? 'selection' : 'idle';
}

function useToolbarLayout(width: number): ToolbarLayout {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { isWide, isShort } = useWindowClass();
  const phoneKind = useProjectSelector(getPhoneToolbarKind);
  const kind = isWide && !isShort ? 'full' : phoneKind;
  const iconAddButton = ADD_BUTTON.margin + 2 * ADD_BUTTON.padding + ADD_BUTTON.iconSize;
  const addLabelWidth = estimateLabelWidth(t('fields.types.task'), 'button', fontScale);

  function getToolWidth(label: string): number {
    const labelWidth = estimateLabelWidth(label, 'toolLabel', fontScale);
    return Math.max(SIZES.touchTarget, labelWidth + 2 * TOOL_PADDING) + MIN_TOOL_SPACINGS[kind];
  }

  return computeToolbarLayout(kind, {
    available: width - 2 * TOOLBAR_PADDING,
    iconAddButton,
    labeledAddButton: iconAddButton + addLabelWidth + 2 * ADD_BUTTON.labelPadding,
    moreButton: getToolWidth(t('editor.commands.more')),
    getCommandWidth: (commandId) => getToolWidth(COMMANDS[commandId].getLabel(t)),
  });
}

export function Toolbar({ width }: { readonly width: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { showSheet } = useOverlay();
  const executeCommand = useExecuteCommand();
  const { isShort } = useWindowClass();
  const { addButton, commandIds, overflowCommandIds, hasMoreButton } = useToolbarLayout(width);
  return (
    <View role="toolbar" style={[styles.toolbar, isShort && styles.shortToolbar, { width }]}>
      {addButton !== 'none' && <AddTaskButton hasLabel={addButton === 'labeled'} />}
      {commandIds.map((commandId) => (
        <CommandToolButton key={commandId} commandId={commandId} style={styles.tool} />
      ))}
      {hasMoreButton && (
        <CaptionedIconButton
          icon="more-horiz"
          label={t('editor.commands.more')}
          onPress={() =>
            showSheet(
              <MoreSheet overflowCommandIds={overflowCommandIds} executeCommand={executeCommand} />,
            )
          }
          style={styles.tool}
        />
      )}
    </View>
  );
}

export function ToolbarSkeleton(): ReactNode {
  const styles = useThemedStyles(createStyles);
  const { isShort } = useWindowClass();
  return (
    <View style={[styles.toolbar, isShort && styles.shortToolbar]}>
      <SkeletonBlock style={styles.addButtonSkeleton} />
    </View>
  );
}

function AddTaskButton({ hasLabel }: { readonly hasLabel: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { icon, ...controlProps } = useCommand('addTask');
  return (
    <Touchable {...controlProps} style={styles.addButton}>
      <Icon name={icon} size={ADD_BUTTON.iconSize} color="onAction" />
      {hasLabel && (
        <Text
          variant="button"
          color="onAction"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.addLabel}
        >
          {t('fields.types.task')}
        </Text>
      )}
    </Touchable>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: TOOLBAR_PADDING,
    paddingVertical: SPACING.sm,
  },
  shortToolbar: { paddingVertical: 3 },
  addButton: {
    height: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: ADD_BUTTON.margin,
    paddingHorizontal: ADD_BUTTON.padding,
    borderRadius: ADD_BUTTON.radius,
    backgroundColor: colors.action,
  },
  addButtonSkeleton: {
    width: 92,
    height: SIZES.touchTarget,
    marginLeft: ADD_BUTTON.margin,
    borderRadius: ADD_BUTTON.radius,
  },
  addLabel: { paddingHorizontal: ADD_BUTTON.labelPadding },
  // Widths follow the labels, so a long translation takes space from the short ones.
  tool: { flexGrow: 1, flexShrink: 1, paddingHorizontal: TOOL_PADDING },
}));
