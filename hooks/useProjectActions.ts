import { ProjectActionsContext } from '@/contexts/OpenProjectContext';
import type { ProjectActions } from '@/types/openProject.types';

import { useRequiredContext } from './useRequiredContext';

/** Does not render the caller again when the project changes. */
export function useProjectActions(): ProjectActions {
  return useRequiredContext(ProjectActionsContext, 'OpenProjectProvider');
}
