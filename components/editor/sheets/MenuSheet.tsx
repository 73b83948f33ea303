import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CommandId, ExecuteCommand } from '@/components/editor/commands/registry';
import { Section } from '@/components/layout/Section';
import { ActionGrid } from '@/components/overlay/ActionGrid';
import { Sheet } from '@/components/overlay/Sheet';
import { hasBaseline } from '@/core/schedule/baseline';
import { useCloseSheet } from '@/hooks/useCloseSheet';
import type { OpenProjectState } from '@/types/openProject.types';

import { useSheetActions } from './useSheetActions';

const PROJECT_COMMAND_IDS: readonly CommandId[] = [
  'openOverview',
  'openProjectSettings',
  'openResources',

  'import',
  'export',
  'print',
];
const VIEW_COMMAND_IDS: readonly CommandId[] = [
  'openColumns',
  'fitProject',
  'collapseAll',
  'expandAll',
];

function listPlanCommandIds({ project, viewState }: OpenProjectState): CommandId[] {
  const commandIds: CommandId[] = ['reschedule', 'shiftBy', 'closeGaps', 'saveBaseline'];
  if (!hasBaseline(project)) return commandIds;
  return [...commandIds, viewState.showBaseline ? 'hideBaseline' : 'showBaseline', 'clearBaseline'];
}

/** The commands that apply to the whole project. */
export function MenuSheet({
  executeCommand,
}: {
  readonly executeCommand: ExecuteCommand;
}): ReactNode {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const { state, createAction } = useSheetActions((commandId) => {
    closeSheet();
    executeCommand(commandId);
  });
  return (
    <Sheet title={state.project.title}>
      <ActionGrid actions={PROJECT_COMMAND_IDS.map(createAction)} />
      <Section label={t('editor.menu.view')}>
        <ActionGrid actions={VIEW_COMMAND_IDS.map(createAction)} />
      </Section>
      <Section label={t('editor.menu.plan')}>
        <ActionGrid actions={listPlanCommandIds(state).map(createAction)} />
      </Section>
    </Sheet>
  );
}
