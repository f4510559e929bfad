import { i18n, MIN_PASSWORD_LENGTH } from '@dermomap/core';
import type { FieldProps } from '@/components/ui';

type Kind = Pick<
  FieldProps,
  | 'label'
  | 'icon'
  | 'hint'
  | 'inputMode'
  | 'secureTextEntry'
  | 'autoComplete'
  | 'autoCapitalize'
  | 'autoCorrect'
>;

// Keypads and autofill hints, so that password managers and mailed codes work on every form.

export const emailField = (): Kind => ({
  label: i18n.t('E-mail'),
  icon: 'mail-outline',
  inputMode: 'email',
  autoComplete: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
});

export const passwordField = (): Kind => ({
  label: i18n.t('Password'),
  icon: 'lock-closed-outline',
  secureTextEntry: true,
  autoComplete: 'current-password',
});

export const newPasswordField = (): Kind => ({
  ...passwordField(),
  label: i18n.t('New password'),
  autoComplete: 'new-password',
  hint: i18n.t('At least {count} characters.', { count: MIN_PASSWORD_LENGTH }),
});

export const ownNameField = (): Kind => ({
  label: i18n.t('Your name'),
  icon: 'person-outline',
  autoComplete: 'name',
});

export const codeField = (): Kind => ({
  label: i18n.t('Code'),
  icon: 'keypad-outline',
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
  autoCapitalize: 'none',
  autoCorrect: false,
});
