import { useTranslation } from 'react-i18next';

import { removeLink } from '@/core/edits/linkEdits';
import type { Edit, EditResult, EditWarning } from '@/types/edit.types';
import { describeEditError } from '@/utils/describeEditError';

import { useOverlay } from './useOverlay';
import { useProjectActions } from './useProjectActions';

/** Returns a function that commits an edit as one undo step and toasts its error or warning. */
export function useApplyEdit(): (edit: Edit) => EditResult {
  const { t } = useTranslation();
  const { showToast } = useOverlay();
  const { getState, commitProject } = useProjectActions();

  function commitEdit(edit: Edit): EditResult {
    const { project } = getState();
    const result = edit(project);
    if (!result.ok) showToast({ message: describeEditError(result.error, t) });
    else if (result.project !== project) commitProject(result.project);
    return result;
  }

  function showWarning(warning: EditWarning): void {
    if (warning.kind === 'linksRemoved') {
      showToast({ message: t('edit.linksRemoved', { count: warning.linkCount }) });
      return;
    }
    const { taskName, predecessorName, linkId, lagDays } = warning;
    const messageKey = lagDays === 0 ? 'edit.startConstrained' : 'edit.startConstrainedWithLag';
    showToast({
      message: t(messageKey, { task: taskName, predecessor: predecessorName }),
      action: {
        label: t('edit.unlink'),
        onPress: () => commitEdit((project) => removeLink(project, { linkId })),
      },
    });
  }

  return (edit) => {
    const result = commitEdit(edit);
    if (result.ok) result.warnings.forEach(showWarning);
    return result;
  };
}
