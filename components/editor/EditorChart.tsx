import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { GanttCanvas } from '@/components/timeline/GanttCanvas';
import { selectAnnotation } from '@/core/view/selection';
import { useProjectActions } from '@/hooks/useProjectActions';
import { useProjectSelector } from '@/hooks/useProjectSelector';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useVisibleRows } from '@/hooks/useVisibleRows';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { GanttCanvasHandle } from '@/types/canvas.types';

import { ChartEmptyState } from './ChartEmptyState';
import { useExecuteCommand } from './commands/CommandContext';
import { isSelecting } from './commands/selectors';
import { SELECTION_CARD_HEIGHT } from './dock/ToolDock';
import { FilterBar } from './header/FilterBar';

interface EditorChartProps {
  readonly canvasRef: Ref<GanttCanvasHandle>;
  readonly isInteractive: boolean;
  readonly isTyping: boolean;
}

export function EditorChart({ canvasRef, isInteractive, isTyping }: EditorChartProps): ReactNode {
  const navigation = useRootNavigation();
  const { updateViewState } = useProjectActions();
  const executeCommand = useExecuteCommand();
  const { isShort } = useWindowClass();
  const rows = useVisibleRows();
  const hasFloatingCard = useProjectSelector(isSelecting) && !isShort && !isTyping;
  const hasOnlyAnnotations = useProjectSelector(
    ({ project }) => project.tasks.length === 0 && project.annotations.length > 0,
  );
  return (
    <>
      <FilterBar matchCount={rows.matchCount} />
      <View style={styles.chart}>
        <GanttCanvas
          ref={canvasRef}
          rows={rows}
          isInteractive={isInteractive}
          bottomInset={hasFloatingCard ? SELECTION_CARD_HEIGHT : 0}
          onOpenTask={(taskId) => navigation.navigate('TaskEditor', { taskId })}
          onOpenAnnotation={(annotationId) => {
            updateViewState(selectAnnotation(annotationId));
            executeCommand('edit');
          }}
          onOpenColumns={() => executeCommand('openColumns')}
        />
        {rows.items.length === 0 && !isTyping && !hasOnlyAnnotations && <ChartEmptyState />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ chart: { flex: 1 } });
