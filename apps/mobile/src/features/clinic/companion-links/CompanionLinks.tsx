import { factLine, formatInstant, type CompanionInvitation, type CompanionLink } from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import {
  Badge,
  Button,
  ErrorState,
  Inline,
  Notice,
  Row,
  RowGroup,
  Section,
  Skeleton,
  type BadgeProps,
} from '@/components/ui';
import { useChart, useOnline } from '@/state';
import { HandOver } from '@/components/invitations/HandOver';
import { InviteCompanionDialog } from './InviteCompanionDialog';
import { holderName, LinkDialog } from './LinkDialog';
import { useCompanionLinks } from './useCompanionLinks';
import { useWaitingInvitations } from './waitingInvitations';

const STATES = {
  active: { label: 'Has access', tone: 'done' },
  invited: { label: 'Invited', tone: 'waiting' },
  open: { label: 'Invited', tone: 'waiting' },
  expired: { label: 'Invitation expired', tone: 'error' },
  locked: { label: 'Locked after wrong tries', tone: 'error' },
  revoked: { label: 'Revoked', tone: 'secondary' },
  left: { label: 'Left', tone: 'secondary' },
} satisfies Record<string, BadgeProps>;

function Waiting({
  patientId,
  onHandOver,
}: {
  patientId: string;
  onHandOver: (invitation: CompanionInvitation) => void;
}): ReactElement | null {
  const { waiting, set } = useWaitingInvitations();
  const invitation = waiting[patientId];
  if (!invitation) return null;
  const { email, relation, failure, unmailed } = invitation;
  if (unmailed) {
    return (
      <Notice
        icon="qr-code-outline"
        message={`The invitation for ${email} was not mailed. Hand it over instead.`}
      >
        <Button compact variant="secondary" label="Show QR code" onPress={() => onHandOver(unmailed)} />
      </Notice>
    );
  }
  return (
    <Notice
      tone={failure ? 'error' : 'waiting'}
      title={`The invitation to ${email} is not sent${failure ? '' : ' yet'}`}
      message={
        failure ?? 'It goes by itself once this device is online and the patient has reached the server.'
      }
    >
      <Inline wrap gap="sm">
        {failure && (
          <Button
            compact
            variant="secondary"
            label="Try again"
            onPress={() => void set(patientId, { email, relation })}
          />
        )}
        <Button
          compact
          variant="quiet"
          label={failure ? 'Dismiss' : 'Do not send'}
          onPress={() => void set(patientId)}
        />
      </Inline>
    </Notice>
  );
}

type Open = { invite?: true; link?: CompanionLink; sent?: CompanionInvitation };

/** Who can open this patient's companion, with the ways to invite, resend and revoke. */
export function CompanionLinks({ patientId }: { patientId: string }): ReactElement {
  const online = useOnline();
  const unsent = useChart(patientId).pendingIds.has(patientId);
  const [open, setOpen] = useState<Open>({});
  // While a QR code is shown, the list behind it follows the patient's phone.
  const { data: links, error, refetch } = useCompanionLinks(patientId, open.sent ? 3_000 : undefined);
  const { set: setWaiting } = useWaitingInvitations();
  const onClose = (): void => setOpen({});
  function onSent(sent: CompanionInvitation): void {
    setOpen({ sent });
    // Its link may just have been replaced.
    void setWaiting(patientId);
  }
  const accepted = links?.find(({ id, status }) => id === open.sent?.id && status === 'active');

  function list(): ReactElement | null {
    if (!links && (unsent || !online)) {
      return (
        <Notice
          tone="waiting"
          message="Invitations are available once this device is online and has sent the patient."
        />
      );
    }
    if (!links) return error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton height={60} />;
    if (links.length === 0) return null;
    return (
      <RowGroup>
        {links.map((link) => (
          <Row
            key={link.id}
            icon={link.relation === 'self' ? 'person-outline' : 'people-outline'}
            title={holderName(link)}
            subtitle={factLine([
              link.relation === 'self' ? 'Patient' : 'Guardian',
              link.name && link.email,
              !link.email && formatInstant(link.invited_at),
            ])}
            onPress={
              link.status === 'active' || link.status === 'invited' ? () => setOpen({ link }) : undefined
            }
          >
            <Inline wrap gap={6} style={{ marginTop: 4 }}>
              <Badge {...STATES[link.invitation ?? link.status]} />
              {link.needs_review && <Badge tone="waiting" label="Review: the patient is now 18" />}
              {link.status === 'active' && !link.email_verified && (
                <Badge tone="secondary" icon="mail-unread-outline" label="E-mail not confirmed" />
              )}
            </Inline>
          </Row>
        ))}
      </RowGroup>
    );
  }

  return (
    <Section
      title="Companion"
      description="The patient or a guardian sees released visits, and can send photos from home."
    >
      <Waiting patientId={patientId} onHandOver={onSent} />
      {list()}
      <Button
        variant="secondary"
        icon="person-add-outline"
        label="Invite to companion"
        disabled={unsent}
        onPress={() => setOpen({ invite: true })}
      />
      {open.invite && <InviteCompanionDialog patientId={patientId} {...{ onSent, onClose }} />}
      {open.link && <LinkDialog link={open.link} {...{ onSent, onClose }} />}
      {open.sent && (
        <HandOver invitation={open.sent} acceptedBy={accepted && holderName(accepted)} onClose={onClose} />
      )}
    </Section>
  );
}
