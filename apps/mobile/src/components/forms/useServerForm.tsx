import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, type ReactElement } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { Notice } from '@/components/ui';
import { showRefusal } from './showRefusal';

type ServerForm<Typed extends FieldValues, Parsed> = UseFormReturn<Typed, unknown, Parsed> & {
  submit(): void;
  busy: boolean;
  /** What went wrong, unless it is shown beside its field. */
  failure: ReactElement | null;
};

/** A form that is checked by a schema and sent at once. What was typed stays when the server says no. */
export function useServerForm<Typed extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
  send: (values: Parsed) => Promise<unknown>,
): ServerForm<Typed, Parsed> {
  const form = useForm<Typed, unknown, Parsed>({ resolver: zodResolver(schema), defaultValues });
  const { errors, isSubmitting: busy } = form.formState;
  // `busy` changes only with the next drawing, which a double tap does not wait for.
  const sending = useRef(false);

  const handle = form.handleSubmit(async (values) => {
    try {
      await send(values);
    } catch (error) {
      showRefusal(form, error);
    }
  });

  return {
    ...form,
    busy,
    submit() {
      if (sending.current) return;
      sending.current = true;
      void handle().finally(() => (sending.current = false));
    },
    failure: errors.root ? <Notice tone="error" message={errors.root.message} /> : null,
  };
}
