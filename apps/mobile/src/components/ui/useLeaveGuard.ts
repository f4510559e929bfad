import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useUnsavedInput } from './useUnsavedInput';

/**
 * Asks before leaving a screen that has unsaved input.
 * After saving, call the returned function and then navigate: it lets the screen go without a question.
 */
export function useLeaveGuard(unsaved: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const { mayLeave, release } = useUnsavedInput(unsaved, useIsFocused(), onDiscard);
  usePreventRemove(unsaved, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
  });
  return release;
}
