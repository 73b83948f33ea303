import { StackActions } from '@react-navigation/native';

import { useProjectActions } from './useProjectActions';
import { useRootNavigation } from './useRootNavigation';

/** Returns a function that shows a project in the editor, from where Back leads to the tabs. */
export function useOpenEditor(): (projectId: string) => void {
  const navigation = useRootNavigation();
  const { closeProject } = useProjectActions();

  return (projectId) => {
    const { type, index } = navigation.getState();
    const isAboveTabs = type === 'stack' && index > 0;
    // An editor left lower in the stack would show a closed project and ignore every edit.
    if (isAboveTabs) navigation.dispatch(StackActions.popToTop());
    // The Resources tab may have left this project open, with an undo history.
    closeProject();
    navigation.navigate('Editor', { projectId });
  };
}
