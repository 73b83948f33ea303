import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportReport } from '@/components/import/ImportReport';
import { FormActions } from '@/components/layout/FormActions';
import { FormScreen } from '@/components/layout/FormScreen';
import { useFormGuard } from '@/hooks/useFormGuard';
import { useLibraryActions } from '@/hooks/useLibraryActions';
import { useOpenEditor } from '@/hooks/useOpenEditor';
import { usePendingImport, usePendingImportStore } from '@/hooks/usePendingImport';
import { useProjectActions } from '@/hooks/useProjectActions';
import type { TaskImport } from '@/types/import.types';
import type { ScreenProps } from '@/types/navigation.types';

export function ImportReviewScreen({ navigation }: ScreenProps<'ImportReview'>): ReactNode {
  const { t } = useTranslation();
  const { addProject } = useLibraryActions();
  const { openProject, commitProject } = useProjectActions();
  const openEditor = useOpenEditor();
  const submitForm = useFormGuard(false);
  const pendingImportStore = usePendingImportStore();
  const pendingImport = usePendingImport();

  // Releases the bytes of the source on unmount.
  useEffect(() => () => pendingImportStore.setState(null), [pendingImportStore]);

  if (pendingImport === null) return null;
  const { targetKind, source, taskImport } = pendingImport;
  const canImport =
    taskImport !== null && taskImport.taskCount > 0 && !taskImport.dateOrder?.isAmbiguous;

  function commitImport({ project, firstTaskIndex }: TaskImport): void {
    if (targetKind === 'newProject') {
      openEditor(addProject(project));
      return;
    }
    // The user may have closed the project while the file picker was still copying the file.
    if (!openProject(project.id)) return;
    commitProject(project);
    navigation.popTo('Editor', { focusTaskId: project.tasks[firstTaskIndex].id });
  }

  return (
    <FormScreen
      title={t('importing.reviewTitle')}
      subtitle={source.kind === 'file' ? source.name : t('importing.sources.clipboard')}
      footer={
        <FormActions
          submitLabel={
            canImport
              ? t('importing.importTasks', { count: taskImport.taskCount })
              : t('common.import')
          }
          isSubmitDisabled={!canImport}
          onCancel={() => navigation.goBack()}
          onSubmit={() =>
            submitForm(
              () => canImport,
              () => taskImport && commitImport(taskImport),
            )
          }
        />
      }
    >
      <ImportReport pendingImport={pendingImport} />
    </FormScreen>
  );
}
