import { useId, type ReactElement } from 'react';
import { radius, SANS, size } from '@/constants';
import { useTheme } from '@/state/theme';
import type { DateFieldProps } from './DateField';
import { FieldFrame } from './FieldFrame';

// Without a `max`, browsers let the year run to six digits.
export function DateField({
  value,
  onChange,
  min,
  max = '9999-12-31',
  ...frame
}: DateFieldProps): ReactElement {
  const { colors } = useTheme();
  const noteId = useId();
  return (
    <FieldFrame {...frame} noteId={noteId}>
      <input
        type="date"
        aria-label={frame.label}
        aria-invalid={!!frame.error}
        aria-describedby={frame.error || frame.hint ? noteId : undefined}
        {...{ value, min, max }}
        onChange={(event) => onChange(event.target.value)}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          minHeight: size.control,
          padding: '0 14px',
          borderRadius: radius.field,
          border: `1px solid ${frame.error ? colors.error : colors.outline}`,
          background: colors.well,
          color: colors.text,
          fontFamily: SANS,
          fontSize: '1rem',
        }}
      />
    </FieldFrame>
  );
}
