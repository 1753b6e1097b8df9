// Asks before a screen with unsaved changes is left, by button, swipe or
// Android's back.

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '../context/ConfirmContext';

const DISCARD = {
  title: 'Discard changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

/** Returns a function that lifts the guard, for leaving after a save. */
export function useDiscardGuard(changed: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const lifted = useRef(false);

  usePreventRemove(changed, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (lifted.current) leave();
    else confirm(DISCARD, leave);
  });

  return () => {
    lifted.current = true;
  };
}
