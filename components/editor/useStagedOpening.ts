import { useEffect, useEffectEvent, useState } from 'react';

import { useProjectActions } from '@/hooks/useProjectActions';
import { useRootNavigation } from '@/hooks/useRootNavigation';

/** What the editor has mounted so far: its skeleton, then the chart, then also the controls. */
export type OpeningStage = 'skeleton' | 'chart' | 'controls';

/**
 * Opens `projectId` during the screen's transition, and leaves the screen if that fails. Without
 * `projectId`, a project must be open already. Another project needs a new screen.
 */
export function useStagedOpening(projectId: string | undefined): OpeningStage {
  const navigation = useRootNavigation();
  const { openProject } = useProjectActions();
  const [stage, setStage] = useState<OpeningStage>(projectId === undefined ? 'chart' : 'skeleton');

  const advanceStage = useEffectEvent(() => {
    if (stage === 'chart') setStage('controls');
    else if (projectId !== undefined && openProject(projectId)) setStage('chart');
    else navigation.goBack();
  });

  useEffect(() => {
    if (stage === 'controls') return;
    // A phone shows the views of a stage only when the JavaScript task that rendered them ends.
    const timeout = setTimeout(() => advanceStage(), 0);
    return () => clearTimeout(timeout);
  }, [stage]);

  return stage;
}
