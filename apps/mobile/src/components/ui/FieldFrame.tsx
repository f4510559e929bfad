import { translated } from '@dermomap/core';
import type { ReactElement, ReactNode } from 'react';
import { radius, SANS, size, space } from '@/constants';
import { themedStyles } from '@/state/theme';
import { Icon } from './Icon';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

export interface Labelled {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

interface FieldFrameProps extends Labelled {
  /** The id of the hint or error, for the control's `aria-describedby`. */
  noteId?: string;
  children: ReactNode;
}

/** A control with its label above, and its hint or error beneath. */
export function FieldFrame({
  label,
  hideLabel,
  hint,
  error,
  noteId,
  children,
}: FieldFrameProps): ReactElement {
  const styles = useFieldStyles();
  return (
    <Stack gap={6}>
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Inline gap={6} align="flex-start">
          <Icon name="alert-circle" size={17} color="error" />
          <Text id={noteId} role="alert" variant="caption" color="error" style={styles.note}>
            {translated(error)}
          </Text>
        </Inline>
      ) : (
        hint && (
          <Text id={noteId} variant="caption">
            {hint}
          </Text>
        )
      )}
    </Stack>
  );
}

export const useFieldStyles = themedStyles((colors) => ({
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.well,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1.5px ${colors.accent}` },
  invalid: { borderColor: colors.error },
  // Safari on an iPhone zooms the page when a field's text is under 16 points.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    padding: 0,
    fontFamily: SANS,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, paddingVertical: space.md, lineHeight: 22, textAlignVertical: 'top' },
  note: { flexShrink: 1 },
}));
