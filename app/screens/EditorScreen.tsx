import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChartSkeleton } from '@/components/editor/ChartSkeleton';
import { CommandContext } from '@/components/editor/commands/CommandContext';
import { EditorShortcuts } from '@/components/editor/commands/EditorShortcuts';
import { useCommandExecutor } from '@/components/editor/commands/useCommandExecutor';
import { GestureHint } from '@/components/editor/dock/GestureHint';
import { QuickEntry } from '@/components/editor/dock/QuickEntry';
import { ToolDock, ToolDockSkeleton } from '@/components/editor/dock/ToolDock';
import { useQuickEntry } from '@/components/editor/dock/useQuickEntry';
import { EditorBackHandler } from '@/components/editor/EditorBackHandler';
import { EditorChart } from '@/components/editor/EditorChart';
import { EditorHeader } from '@/components/editor/header/EditorHeader';
import { OverdueBanner } from '@/components/editor/header/OverdueBanner';
import { useEditorExit } from '@/components/editor/useEditorExit';
import { useStagedOpening } from '@/components/editor/useStagedOpening';
import { useRevealTasks } from '@/components/editor/useRevealTasks';
import { KeyboardAvoider } from '@/components/layout/KeyboardAvoider';
import { createSelection } from '@/core/view/selection';
import { useProjectActions } from '@/hooks/useProjectActions';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import type { GanttCanvasHandle } from '@/types/canvas.types';
import type { ScreenProps } from '@/types/navigation.types';

/** Does not subscribe to the project: each part does, so an edit re-renders only what it changes. */
export function EditorScreen({ navigation, route }: ScreenProps<'Editor'>): ReactNode {
  const styles = useThemedStyles(createStyles);
  const { top, left, right } = useSafeAreaInsets();
  const { updateViewState } = useProjectActions();
  const canvasRef = useRef<GanttCanvasHandle>(null);
  const revealTasks = useRevealTasks(canvasRef);
  const quickEntry = useQuickEntry(revealTasks);
  const executeCommand = useCommandExecutor(canvasRef, {
    revealTasks,
    openQuickEntry: quickEntry.openEntry,
  });
  const { projectId, focusTaskId } = route.params;
  const stage = useStagedOpening(projectId);
  const hasControls = stage === 'controls';
  const isTyping = quickEntry.isOpen;
  const sideInsets = { paddingLeft: left, paddingRight: right };

  useEditorExit(quickEntry.isDirty);

  const focusTask = useEffectEvent((taskId: string) => {
    revealTasks([taskId]);
    updateViewState(createSelection([taskId]));
    navigation.setParams({ focusTaskId: undefined });
  });

  useEffect(() => {
    if (focusTaskId !== undefined) focusTask(focusTaskId);
  }, [focusTaskId]);

  return (
    <CommandContext value={executeCommand}>
      <KeyboardAvoider style={styles.screen}>
        <View style={[styles.header, sideInsets, { paddingTop: top }]}>
          <EditorHeader
            stage={stage}
            isTyping={isTyping}
            onZoom={(dayWidth) => canvasRef.current?.zoomTo(dayWidth)}
          />
        </View>
        <View style={[styles.body, sideInsets]}>
          {stage === 'skeleton' ? (
            <ChartSkeleton />
          ) : (
            <>
              <OverdueBanner isHidden={isTyping} />
              <EditorChart canvasRef={canvasRef} isInteractive={hasControls} isTyping={isTyping} />
              <GestureHint isHidden={isTyping} />
            </>
          )}
        </View>
        {hasControls ? (
          <>
            {isTyping ? <QuickEntry controller={quickEntry} /> : <ToolDock />}
            <EditorShortcuts isTyping={isTyping} />
            <EditorBackHandler quickEntry={quickEntry} />
          </>
        ) : (
          <ToolDockSkeleton />
        )}
      </KeyboardAvoider>
    </CommandContext>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  header: { borderBottomWidth: 1, borderBottomColor: colors.borderDefault },
  body: { flex: 1 },
}));
