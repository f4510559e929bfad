import {
  emailSchema,
  inviteMemberInput,
  seatWarning,
  type MemberInvitation,
  type PracticeSummary,
} from '@dermomap/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { emailField } from '@/components/forms/accountFields';
import { Button, Dialog, FormField, messageOf, Notice, SelectField } from '@/components/ui';
import { useCloseGuard } from '@/components/forms/useCloseGuard';
import { useAdminChange } from './queries';
import { ROLE_OPTIONS } from './wording';

export interface InvitingProps {
  practice: PracticeSummary;
  onSent: (invitation: MemberInvitation) => void;
  onClose: () => void;
}

const formInput = inviteMemberInput.extend({
  email: z
    .string()
    .transform((typed) => typed.trim() || undefined)
    .pipe(emailSchema.optional()),
});

export function InviteDialog({ practice, onSent, onClose }: InvitingProps): ReactElement {
  const change = useAdminChange<MemberInvitation>();
  const { control, handleSubmit, formState, setError } = useForm({
    resolver: zodResolver(formInput),
    defaultValues: { email: '', role: 'staff' as const },
  });
  const close = useCloseGuard(formState.dirtyFields.email === true, onClose);
  const role = useController({ control, name: 'role' }).field;
  const warning = role.value === 'clinician' && seatWarning(practice, 1);

  const invite = (in_person: boolean): (() => void) =>
    handleSubmit((input) => {
      if (!in_person && !input.email)
        return setError('email', { message: 'E-mail is required, to send it by mail.' });
      change.mutate(
        { method: 'post', path: '/memberships', body: { ...input, in_person } },
        { onSuccess: onSent },
      );
    });

  return (
    <Dialog
      title="Invite a member"
      onClose={close}
      actions={
        <>
          <Button
            icon="mail-outline"
            label="Send by e-mail"
            busy={change.isPending}
            onPress={invite(false)}
          />
          <Button
            variant="secondary"
            icon="qr-code-outline"
            label="Show a link or QR code"
            disabled={change.isPending}
            onPress={invite(true)}
          />
        </>
      }
    >
      <FormField
        control={control}
        name="email"
        {...emailField()}
        autoComplete="off"
        hint="Not needed for a link or QR code."
      />
      <SelectField
        label="Role"
        options={ROLE_OPTIONS}
        value={role.value}
        onChange={role.onChange}
        hint={ROLE_OPTIONS.find((option) => option.value === role.value)?.detail}
      />
      {warning && (
        <Notice tone="waiting" icon="people-outline" message={`${warning} You can still invite.`} />
      )}
      {change.error && <Notice tone="error" message={messageOf(change.error)} />}
    </Dialog>
  );
}
