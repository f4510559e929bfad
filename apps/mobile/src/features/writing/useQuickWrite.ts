import type { Write } from '@dermomap/core';
import { messageOf, useConfirm, useToast, type Question } from '@/components/ui';
import { useWrite } from '@/state';

/** Makes a write from one press, after a question if one is given. A refusal shows as a toast. */
export function useQuickWrite(): (write: Write, question?: Question) => void {
  const { submit } = useWrite();
  const confirm = useConfirm();
  const toast = useToast();
  async function run(write: Write, question?: Question): Promise<void> {
    if (!question || (await confirm(question))) await submit(write);
  }
  return (write, question) =>
    void run(write, question).catch((error) => toast(messageOf(error), { tone: 'error' }));
}
