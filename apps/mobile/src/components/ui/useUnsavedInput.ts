import { i18n } from '@dermomap/core';
import { useEffect, useMemo, useRef } from 'react';
import { create } from 'zustand';
import { guardLeaving } from '@/services/leaving';
import { useConfirm } from './Confirm';

const useCount = create(() => 0);

/** Whether any open screen or dialog holds input that is stored nowhere. */
export function useHasUnsavedInput(): boolean {
  return useCount((count) => count > 0);
}

interface UnsavedInput {
  /** Asks whether to discard the input, unless it has been let go. */
  mayLeave(): Promise<boolean>;
  release(): void;
}

/** While `unsaved`, the browser's Back, Forward, reload and close ask first. */
export function useUnsavedInput(unsaved: boolean, inFront = true, onDiscard?: () => void): UnsavedInput {
  const confirm = useConfirm();
  const released = useRef(false);
  const discarded = useRef(onDiscard);
  useEffect(() => void (discarded.current = onDiscard));
  const input = useMemo<UnsavedInput>(
    () => ({
      release: () => void (released.current = true),
      async mayLeave() {
        if (released.current) return true;
        released.current = await confirm({
          title: i18n.t('Discard your changes?'),
          message: i18n.t('What you entered on this screen has not been saved.'),
          confirmLabel: i18n.t('Discard'),
          cancelLabel: i18n.t('Keep editing'),
          danger: true,
        });
        if (released.current) discarded.current?.();
        return released.current;
      },
    }),
    [confirm],
  );

  useEffect(() => {
    if (!unsaved) return;
    released.current = false;
    useCount.setState((count) => count + 1);
    return () => useCount.setState((count) => count - 1);
  }, [unsaved]);

  useEffect(() => {
    if (unsaved && inFront) return guardLeaving(input.mayLeave, () => released.current);
  }, [unsaved, inFront, input]);
  return input;
}
