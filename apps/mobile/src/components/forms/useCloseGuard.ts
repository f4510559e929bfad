import { DISCARD_CHANGES, useConfirm } from '@/components/ui';

/** A dialog's `onClose`, which first asks when there is unsaved input. */
export function useCloseGuard(unsaved: boolean, onClose: () => void): () => void {
  const confirm = useConfirm();
  return () => {
    if (!unsaved) return onClose();
    void confirm(DISCARD_CHANGES).then((discard) => discard && onClose());
  };
}
