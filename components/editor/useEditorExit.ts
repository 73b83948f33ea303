import { useEffect } from 'react';

import { useFormGuard } from '@/hooks/useFormGuard';
import { useProjectActions } from '@/hooks/useProjectActions';
import { useRootNavigation } from '@/hooks/useRootNavigation';

/** Closes the project when the editor is left, after a confirmation if `hasUnsavedText`. */
export function useEditorExit(hasUnsavedText: boolean): void {
  const navigation = useRootNavigation();
  const { closeProject } = useProjectActions();

  // The guard subscribes first, so `defaultPrevented` is final in the listener below.
  useFormGuard(hasUnsavedText);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!event.defaultPrevented) closeProject();
      }),
    [navigation, closeProject],
  );
}
