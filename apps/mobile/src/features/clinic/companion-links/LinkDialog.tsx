import { formatInstant, type CompanionInvitation, type CompanionLink, type Relation } from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { Button, Dialog, messageOf, Notice } from '@/components/ui';
import { useSingleMutation } from '@/components/forms/useSingleMutation';
import { RelationChoice } from '@/components/invitations/RelationChoice';
import { useApi } from '@/state';

export function holderName({ name, email }: CompanionLink): string {
  return name ?? email ?? 'Invited by QR code';
}

interface LinkDialogProps {
  link: CompanionLink;
  onSent: (invitation: CompanionInvitation) => void;
  onClose: () => void;
}

/** Resends or revokes an invitation, ends access, or says whose it is. */
export function LinkDialog({ link, onSent, onClose }: LinkDialogProps): ReactElement {
  const api = useApi();
  const path = `/companion-links/${link.id}`;
  const { mutate, isPending, variables, error } = useSingleMutation(
    async (action: 'mail' | 'show' | 'revoke' | Relation) => {
      if (action === 'mail' || action === 'show') {
        return onSent(await api.post(`${path}/resend`, { in_person: action === 'show' }));
      }
      await (action === 'revoke' ? api.delete(path) : api.patch(path, { relation: action }));
      onClose();
    },
  );
  const [relation, setRelation] = useState(link.relation);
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
          {relation !== link.relation ? (
            <Button label="Save" {...doing(relation)} />
          ) : (
            link.needs_review && <Button label="Keep access" {...doing(relation)} />
          )}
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
      {link.needs_review && (
        <Notice
          tone="waiting"
          message="The patient is now 18. Ask whether this guardian should still see the record."
        />
      )}
      {link.email_verified === false && (
        <Notice
          icon="mail-unread-outline"
          message={`They get no mail until they confirm ${link.email} in their Profile.`}
        />
      )}
      <RelationChoice label="Who this is" value={relation} onChange={setRelation} />
      {error && <Notice tone="error" message={messageOf(error)} />}
    </Dialog>
  );
}
