import { useTranslation } from 'react-i18next';

import { useOverlay } from './useOverlay';
import { useProjectActions } from './useProjectActions';

/** Returns a function that toasts why sorted rows cannot be rearranged, with Clear sort. */
export function useExplainSortRestriction(): () => void {
  const { t } = useTranslation();
  const { showToast } = useOverlay();
  const { updateViewState } = useProjectActions();

  return () =>
    showToast({
      message: t('editor.sort.blocksReordering'),
      action: {
        label: t('editor.sort.clear'),
        onPress: () => updateViewState({ sortKey: 'outline' }),
      },
    });
}
