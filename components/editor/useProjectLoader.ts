import { useEffect, useEffectEvent, useState } from 'react';

import { useProjectActions } from '@/hooks/useProjectActions';
import { useRootNavigation } from '@/hooks/useRootNavigation';

/**
 * Opens `projectId` after the screen has mounted, so that the file is read during the screen's
 * transition. Leaves the screen on a failure. Without `projectId`, a project must be open already.
 * Returns true once the project is open.
 */
export function useProjectLoader(projectId: string | undefined): boolean {
  const navigation = useRootNavigation();
  const { openProject } = useProjectActions();
  const [pendingProjectId, setPendingProjectId] = useState(projectId);

  const loadProject = useEffectEvent((id: string) => {
    if (openProject(id)) setPendingProjectId(undefined);
    else navigation.goBack();
  });

  useEffect(() => {
    if (pendingProjectId === undefined) return;
    // A phone mounts the views, and starts the transition, only when the current task ends.
    const timeout = setTimeout(() => loadProject(pendingProjectId), 0);
    return () => clearTimeout(timeout);
  }, [pendingProjectId]);

  return pendingProjectId === undefined;
}
