import { i18n, type Write } from '@dermomap/core';
import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Button, Dialog, Notice } from '@/components/ui';
import { useWrite } from '@/state';
import { showRefusal } from './showRefusal';
import { useCloseGuard } from './useCloseGuard';

interface WriteDialogProps<Values extends FieldValues, Parsed> {
  title: string;
  message: string;
  form: UseFormReturn<Values, unknown, Parsed>;
  writeFor: (values: Parsed) => Write | Write[];
  saveLabel?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A small form whose fields are a write's own, so that core's refusal lands beside the field that it names. */
export function WriteDialog<Values extends FieldValues, Parsed = Values>({
  form,
  writeFor,
  saveLabel = i18n.t('Save'),
  onClose,
  children,
  ...dialog
}: WriteDialogProps<Values, Parsed>): ReactElement {
  const { submit } = useWrite();
  const { errors, isDirty, isSubmitting } = form.formState;
  const close = useCloseGuard(isDirty, onClose);

  const save = form.handleSubmit(async (values) => {
    try {
      const writes = [writeFor(values)].flat();
      if (writes.length > 0) await submit(writes);
      onClose();
    } catch (error) {
      showRefusal(form, error);
    }
  });

  return (
    <Dialog
      {...dialog}
      onClose={close}
      actions={<Button label={saveLabel} busy={isSubmitting} onPress={() => void save()} />}
    >
      {children}
      {errors.root && <Notice tone="error" message={errors.root.message} />}
    </Dialog>
  );
}
