import type { Write } from '@dermomap/core';
import { messageOf, useConfirm, useToast, type Question } from '@/components/ui';
import { useWrite } from '@/state';

type QuickWrite = (write: Write, question?: Question, onDone?: () => void) => void;

/** Makes a write from one press, after a question if one is given. A refusal shows as a toast. */
export function useQuickWrite(): QuickWrite {
  const { submit } = useWrite();
  const confirm = useConfirm();
  const toast = useToast();
  async function run(...[write, question, onDone]: Parameters<QuickWrite>): Promise<void> {
    if (question && !(await confirm(question))) return;
    await submit(write);
    onDone?.();
  }
  return (...asked) => void run(...asked).catch((error) => toast(messageOf(error), { tone: 'error' }));
}
