import { INVITATION_DAYS, isolated, type Delivery } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Button, Dialog, Notice, Text } from '@/components/ui';
import { CopyText } from './CopyText';
import { QrCode } from './QrCode';

const WHY_NOT_MAILED: Partial<Record<Delivery['delivery'], string>> = {
  no_mail: 'This server sends no mail, so hand the link over yourself.',
  mail_failed: 'The mail could not be sent. Hand the link over, or check the address and resend later.',
};

export interface HandOverProps {
  invitation: Delivery & { email: string | null; warning?: string | null };
  /** Who has accepted it while it was on show. */
  acceptedBy?: string;
  onClose: () => void;
}

/** Says that an invitation was mailed, or shows its link and QR code to hand over. */
export function HandOver({ invitation, acceptedBy, onClose }: HandOverProps): ReactElement {
  const { delivery, link, email, warning } = invitation;
  const why = WHY_NOT_MAILED[delivery];
  const done = <Button label="Done" onPress={onClose} />;
  if (acceptedBy) {
    return (
      <Dialog
        title="Invitation accepted"
        message={`${isolated(acceptedBy)} now has access.`}
        onClose={onClose}
        actions={done}
      />
    );
  }
  return (
    <Dialog
      title={link ? 'Hand over this link' : 'Invitation sent'}
      message={`The invitation${email ? ` for ${email}` : ''} works once, within ${INVITATION_DAYS} days.`}
      onClose={onClose}
      actions={done}
    >
      {warning && <Notice tone="waiting" icon="people-outline" message={warning} />}
      {why && <Notice tone="waiting" icon="mail-outline" message={why} />}
      {link && (
        <>
          <QrCode text={link} label="QR code of the invitation link" />
          <Text selectable variant="caption" align="center">
            {link}
          </Text>
          <CopyText text={link} label="Copy link" />
        </>
      )}
    </Dialog>
  );
}
