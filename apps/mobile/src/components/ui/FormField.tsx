import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { DateField, type DateFieldProps } from './DateField';
import { Field, type FieldProps } from './Field';

export interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
  FieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `Field` bound to a react-hook-form value, which stays the text as typed. */
export function FormField<Values extends FieldValues, Output = Values>({
  control,
  name,
  ...rest
}: FormFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field
      {...rest}
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}

/** A `DateField` bound to a react-hook-form value. */
export function FormDateField<Values extends FieldValues, Output = Values>({
  control,
  name,
  ...rest
}: Pick<FormFieldProps<Values, Output>, 'control' | 'name'> &
  Omit<DateFieldProps, 'value' | 'onChange' | 'error'>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField {...rest} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
  );
}
