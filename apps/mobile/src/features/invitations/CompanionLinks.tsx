import type { CompanionInvitation, CompanionLink } from '@dermomap/core';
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
import { useChart, useOnline, useServerQuery } from '@/state';
import { HandOver } from './HandOver';
import { InviteCompanionDialog } from './InviteCompanionDialog';
import { holderName, LinkDialog } from './LinkDialog';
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

function Waiting({ patientId }: { patientId: string }): ReactElement | null {
  const { waiting, set } = useWaitingInvitations();
  const invitation = waiting[patientId];
  if (!invitation) return null;
  const { email, failure } = invitation;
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
            onPress={() => void set(patientId, { email })}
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
  const {
    data: links,
    error,
    refetch,
  } = useServerQuery<CompanionLink[]>(`/companion-links?patient_id=${patientId}`, {
    all: true,
    enabled: !unsent,
    // While a QR code is shown, the list behind it follows the patient's phone.
    refetchInterval: open.sent ? 3_000 : 30_000,
  });
  const dialog = { onSent: (sent: CompanionInvitation) => setOpen({ sent }), onClose: () => setOpen({}) };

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
            subtitle={[link.relation === 'self' ? 'Patient' : 'Guardian', link.name && link.email]
              .filter(Boolean)
              .join(' · ')}
            onPress={
              link.status === 'active' || link.status === 'invited' ? () => setOpen({ link }) : undefined
            }
          >
            <Badge {...STATES[link.invitation ?? link.status]} />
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
      <Waiting patientId={patientId} />
      {list()}
      <Button
        variant="secondary"
        icon="person-add-outline"
        label="Invite to companion"
        disabled={unsent}
        onPress={() => setOpen({ invite: true })}
      />
      {open.invite && <InviteCompanionDialog patientId={patientId} {...dialog} />}
      {open.link && <LinkDialog link={open.link} {...dialog} />}
      {open.sent && <HandOver invitation={open.sent} onClose={dialog.onClose} />}
    </Section>
  );
}
