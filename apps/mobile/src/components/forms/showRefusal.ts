import { Refusal } from '@dermomap/core';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { messageOf } from '@/components/ui';
import { ApiError } from '@/state';

/** Puts what core or the server refused beside each field that it names, or else in the form's `root` error. */
export function showRefusal<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  error: unknown,
): void {
  const all = error instanceof Refusal || error instanceof ApiError ? error.errors : [];
  const named = all.filter(({ field }) => field in form.getValues());
  for (const { field, message } of named)
    form.setError(field as Path<Values>, { message }, { shouldFocus: true });
  if (named.length === 0) form.setError('root', { message: messageOf(error) });
}
