import { i18n } from '@dermomap/core';
import { useEffect, type ReactElement } from 'react';
import { create } from 'zustand';
import { Button } from './Button';
import { Dialog } from './Dialog';

export interface Question {
  title: string;
  message?: string;
  /** Names the action, such as "Delete photo". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

const useAsked = create<{ asked?: Question & { answer: (yes: boolean) => void } }>(() => ({}));

function confirm(question: Question): Promise<boolean> {
  useAsked.getState().asked?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useAsked.setState({ asked: undefined });
      resolve(yes);
    };
    useAsked.setState({ asked: { ...question, answer } });
  });
}

/** `if (await confirm({ title, confirmLabel })) ...`. Closing the dialog answers no. */
export function useConfirm(): (question: Question) => Promise<boolean> {
  return confirm;
}

/** Shows what `useConfirm` asks. The root layout renders it, and removing it answers no. */
export function ConfirmHost(): ReactElement | null {
  const asked = useAsked((state) => state.asked);
  useEffect(() => () => useAsked.getState().asked?.answer(false), []);
  if (!asked) return null;
  const decline = (): void => asked.answer(false);
  return (
    <Dialog
      title={asked.title}
      message={asked.message}
      onClose={decline}
      actions={
        <>
          <Button
            variant={asked.danger ? 'danger' : 'primary'}
            label={asked.confirmLabel}
            onPress={() => asked.answer(true)}
          />
          <Button variant="quiet" label={asked.cancelLabel ?? i18n.t('Cancel')} onPress={decline} />
        </>
      }
    />
  );
}
