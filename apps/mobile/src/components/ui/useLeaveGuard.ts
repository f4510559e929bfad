import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useConfirm, type Question } from './Confirm';

export const DISCARD_CHANGES: Question = {
  title: 'Discard your changes?',
  message: 'What you entered on this screen has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  danger: true,
};

/**
 * Asks before leaving a screen that has unsaved input.
 * After saving, call the returned function and then navigate: it lets the screen go without a question.
 */
export function useLeaveGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const released = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const leave = released.current || (await confirm(DISCARD_CHANGES));
    if (leave) navigation.dispatch(data.action);
  });

  return () => {
    released.current = true;
  };
}
