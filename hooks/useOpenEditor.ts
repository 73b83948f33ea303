import { StackActions } from '@react-navigation/native';

import { useProjectActions } from './useProjectActions';
import { useRootNavigation } from './useRootNavigation';

/** Returns a function that shows a project in the editor, from where Back leads to the tabs. */
export function useOpenEditor(): (projectId: string) => void {
  const navigation = useRootNavigation();
  const { openProject, closeProject } = useProjectActions();

  return (projectId) => {
    // The Resources tab may have left this project open, with an undo history.
    closeProject();
    if (!openProject(projectId)) return;
    const { type, index } = navigation.getState();
    const isAboveTabs = type === 'stack' && index > 0;
    if (isAboveTabs) navigation.dispatch(StackActions.replace('Editor'));
    else navigation.navigate('Editor');
  };
}
