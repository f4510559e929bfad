import { useUnsavedInput } from '@/components/ui/useUnsavedInput';

/** A dialog's `onClose`, which first asks when there is unsaved input. */
export function useCloseGuard(unsaved: boolean, onClose: () => void): () => void {
  const { mayLeave } = useUnsavedInput(unsaved);
  return () => (unsaved ? void mayLeave().then((leave) => leave && onClose()) : onClose());
}
