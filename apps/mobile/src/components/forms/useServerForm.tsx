import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { messageOf, Notice } from '@/components/ui';
import { ApiError } from '@/state';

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

  const handle = form.handleSubmit(async (values) => {
    try {
      await send(values);
    } catch (error) {
      const named =
        error instanceof ApiError ? error.errors.filter(({ field }) => field in defaultValues) : [];
      for (const { field, message } of named)
        form.setError(field as Path<Typed>, { message }, { shouldFocus: true });
      if (named.length === 0) form.setError('root', { message: messageOf(error) });
    }
  });

  return {
    ...form,
    busy,
    submit: () => void (busy || handle()),
    failure: errors.root ? <Notice tone="error" message={errors.root.message} /> : null,
  };
}
