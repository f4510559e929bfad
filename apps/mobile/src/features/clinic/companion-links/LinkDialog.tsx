import { formatInstant, type CompanionInvitation, type CompanionLink } from '@dermomap/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button, Dialog, messageOf, Notice } from '@/components/ui';
import { useApi } from '@/state';

export function holderName({ name, email }: CompanionLink): string {
  return name ?? email ?? 'Invited by QR code';
}

interface LinkDialogProps {
  link: CompanionLink;
  onSent: (invitation: CompanionInvitation) => void;
  onClose: () => void;
}

/** Resends or revokes an invitation, or ends access. */
export function LinkDialog({ link, onSent, onClose }: LinkDialogProps): ReactElement {
  const api = useApi();
  const path = `/companion-links/${link.id}`;
  const { mutate, isPending, variables, error } = useMutation({
    async mutationFn(action: 'mail' | 'show' | 'revoke') {
      if (action !== 'revoke')
        return onSent(await api.post(`${path}/resend`, { in_person: action === 'show' }));
      await api.delete(path);
      onClose();
    },
  });
  const doing = (action: NonNullable<typeof variables>) => ({
    busy: isPending && variables === action,
    disabled: isPending && variables !== action,
    onPress: () => mutate(action),
  });
  const invited = link.status === 'invited';
  return (
    <Dialog
      title={holderName(link)}
      message={
        invited
          ? `Invited on ${formatInstant(link.invited_at)}. A new link replaces the old one.`
          : `Has had access since ${formatInstant(link.consented_at ?? link.invited_at)}. Revoking ends it at once.`
      }
      onClose={onClose}
      actions={
        <>
          {invited && link.email && (
            <Button icon="mail-outline" label="Resend by e-mail" {...doing('mail')} />
          )}
          {invited && (
            <Button
              variant="secondary"
              icon="qr-code-outline"
              label="Show a new QR code"
              {...doing('show')}
            />
          )}
          <Button
            variant="danger"
            label={invited ? 'Revoke invitation' : 'Revoke access'}
            {...doing('revoke')}
          />
        </>
      }
    >
      {error && <Notice tone="error" message={messageOf(error)} />}
    </Dialog>
  );
}
