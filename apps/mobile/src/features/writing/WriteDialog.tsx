import { Refusal, type Write } from '@dermomap/core';
import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { Button, DISCARD_CHANGES, Dialog, messageOf, Notice, useConfirm } from '@/components/ui';
import { useWrite } from '@/state';

interface WriteDialogProps<Values extends FieldValues> {
  title: string;
  message: string;
  form: UseFormReturn<Values>;
  writeFor: (values: Values) => Write;
  onClose: () => void;
  children: ReactNode;
}

/** A small form whose fields are a write's own, so that core's refusal lands beside the field that it names. */
export function WriteDialog<Values extends FieldValues>({
  form,
  writeFor,
  onClose,
  children,
  ...dialog
}: WriteDialogProps<Values>): ReactElement {
  const { submit } = useWrite();
  const confirm = useConfirm();
  const { errors, isDirty, isSubmitting } = form.formState;

  const save = form.handleSubmit(async (values) => {
    try {
      await submit(writeFor(values));
      onClose();
    } catch (error) {
      const faults = error instanceof Refusal ? error.errors.filter(({ field }) => field in values) : [];
      for (const { field, message } of faults) form.setError(field as Path<Values>, { message });
      if (faults.length === 0) form.setError('root', { message: messageOf(error) });
    }
  });
  async function close(): Promise<void> {
    if (!isDirty || (await confirm(DISCARD_CHANGES))) onClose();
  }

  return (
    <Dialog
      {...dialog}
      onClose={() => void close()}
      actions={<Button label="Save" busy={isSubmitting} onPress={() => void save()} />}
    >
      {children}
      {errors.root && <Notice tone="error" message={errors.root.message} />}
    </Dialog>
  );
}
