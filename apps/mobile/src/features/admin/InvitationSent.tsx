import { INVITATION_DAYS, type MemberInvitation } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Button, Dialog, Notice, Text } from '@/components/ui';

export function InvitationSent({
  invitation,
  onClose,
}: {
  invitation: MemberInvitation;
  onClose: () => void;
}): ReactElement {
  const { email, link, warning } = invitation;
  return (
    <Dialog
      title={link ? 'Hand over this link' : 'Invitation sent'}
      onClose={onClose}
      actions={<Button label="Done" onPress={onClose} />}
    >
      {warning && <Notice tone="waiting" icon="people-outline" message={warning} />}
      <Text>
        The invitation for {email} works once, within {INVITATION_DAYS} days.
      </Text>
      {link && <Text selectable>{link}</Text>}
    </Dialog>
  );
}
