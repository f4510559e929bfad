import { sortedBy, type MemberInvitation, type Membership, type PracticeSummary } from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { Badge, Button, Inline, Row, RowGroup, Section } from '@/components/ui';
import { HandOver } from '@/components/invitations/HandOver';
import { InviteDialog } from './InviteDialog';
import { MemberDialog } from './MemberDialog';
import { memberName, statusOf } from './wording';
import { ROLE_NAMES } from '@/components/invitations/roleNames';

const STATUS_ORDER = ['active', 'invited', 'deactivated'];

type Open = { invite?: true; memberId?: string; sent?: MemberInvitation };

export function Members({
  members,
  practice,
}: {
  members: Membership[];
  practice: PracticeSummary;
}): ReactElement {
  const [open, setOpen] = useState<Open>({});
  const chosen = members.find((member) => member.id === open.memberId);
  const joined = members.find(({ id, status }) => id === open.sent?.id && status === 'active');
  const shared = {
    practice,
    onClose: () => setOpen({}),
    onSent: (sent: MemberInvitation) => setOpen({ sent }),
  };
  const ordered = sortedBy(
    members,
    (member) => `${STATUS_ORDER.indexOf(member.status)} ${memberName(member).toLowerCase()}`,
  );

  return (
    <Section
      title="Members"
      aside={
        <Button
          compact
          icon="person-add-outline"
          label="Invite member"
          onPress={() => setOpen({ invite: true })}
        />
      }
    >
      <RowGroup>
        {ordered.map((member) => (
          <Row
            key={member.id}
            title={memberName(member)}
            subtitle={member.name ? (member.email ?? undefined) : undefined}
            onPress={() => setOpen({ memberId: member.id })}
          >
            <Inline wrap gap={6} style={{ marginTop: 4 }}>
              <Badge label={ROLE_NAMES[member.role]} />
              {member.clinical_lead && <Badge icon="ribbon-outline" label="Clinical lead" />}
              <Badge {...statusOf(member)} />
            </Inline>
          </Row>
        ))}
      </RowGroup>
      {open.invite && <InviteDialog {...shared} />}
      {chosen && <MemberDialog {...shared} member={chosen} members={members} />}
      {open.sent && (
        <HandOver invitation={open.sent} acceptedBy={joined && memberName(joined)} onClose={shared.onClose} />
      )}
    </Section>
  );
}
