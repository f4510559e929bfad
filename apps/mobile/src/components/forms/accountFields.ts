import { MIN_PASSWORD_LENGTH } from '@dermomap/core';
import type { FieldProps } from '@/components/ui';

// Keypads and autofill hints, so that password managers and mailed codes work on every form.

export const EMAIL = {
  label: 'E-mail',
  icon: 'mail-outline',
  inputMode: 'email',
  autoComplete: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies FieldProps;

export const PASSWORD = {
  label: 'Password',
  icon: 'lock-closed-outline',
  secureTextEntry: true,
  autoComplete: 'current-password',
} satisfies FieldProps;

export const NEW_PASSWORD = {
  ...PASSWORD,
  label: 'New password',
  autoComplete: 'new-password',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
} satisfies FieldProps;

export const OWN_NAME = {
  label: 'Your name',
  icon: 'person-outline',
  autoComplete: 'name',
} satisfies FieldProps;

export const CODE = {
  label: 'Code',
  icon: 'keypad-outline',
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
} satisfies FieldProps;
