import type { Write } from '@dermomap/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button, Dialog, messageOf, Notice } from '@/components/ui';
import { useWrite } from '@/state';

interface RefileDialogProps {
  title: string;
  /** The button's label. */
  action: string;
  /** Undefined until there is somewhere to move it to. */
  writes: Write[] | undefined;
  onMoved: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function RefileDialog({
  action,
  writes,
  onMoved,
  children,
  ...dialog
}: RefileDialogProps): ReactElement {
  const { submit } = useWrite();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();
  const move = async (): Promise<void> => {
    setBusy(true);
    try {
      await submit(writes ?? []);
      dialog.onClose();
      onMoved();
    } catch (error) {
      setProblem(messageOf(error));
      setBusy(false);
    }
  };
  return (
    <Dialog {...dialog} actions={<Button label={action} disabled={!writes} busy={busy} onPress={move} />}>
      {children}
      {problem && <Notice tone="error" message={problem} />}
    </Dialog>
  );
}
