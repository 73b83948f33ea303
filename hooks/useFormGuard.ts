import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirmDiscard } from './useConfirmDiscard';

/**
 * Calls `save`, and if it returns true, calls `leave` without the discard confirmation.
 * Ignores every call after a successful one. `leave` defaults to going back.
 */
type SubmitForm = (save: () => boolean, leave?: () => void) => void;

/** Asks for confirmation before the screen is removed while `isDirty`. */
export function useFormGuard(isDirty: boolean): SubmitForm {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isSavedRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isSavedRef.current) navigation.dispatch(data.action);
    else confirmDiscard(() => navigation.dispatch(data.action));
  });

  return (save, leave) => {
    if (isSavedRef.current || !save()) return;
    isSavedRef.current = true;
    if (leave) leave();
    else navigation.goBack();
  };
}
