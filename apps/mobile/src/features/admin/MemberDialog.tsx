import {
  formatInstant,
  isolated,
  lastClinicianWarning,
  seatWarning,
  type MemberInvitation,
  type Membership,
} from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { Button, Dialog, messageOf, Notice, SelectField, Text, Toggle } from '@/components/ui';
import type { InvitingProps } from './InviteDialog';
import { useAdminChange } from './queries';
import { memberName, ROLE_OPTIONS } from './wording';
import { ROLE_NAMES } from '@/components/invitations/roleNames';

interface MemberDialogProps extends InvitingProps {
  member: Membership;
  members: Membership[];
}

export function MemberDialog({
  member,
  members,
  practice,
  onSent,
  onClose,
}: MemberDialogProps): ReactElement {
  const change = useAdminChange<MemberInvitation>();
  const [role, setRole] = useState(member.role);
  const [deactivating, setDeactivating] = useState(false);
  const path = `/memberships/${member.id}`;
  const name = memberName(member);
  const disabled = change.isPending;
  const failure = change.error && <Notice tone="error" message={messageOf(change.error)} />;
  const act = (action: string, body?: object, onSuccess: MemberDialogProps['onSent'] = onClose): void =>
    change.mutate({ method: 'post', path: `${path}/${action}`, body }, { onSuccess });

  if (member.status === 'invited') {
    return (
      <Dialog
        title={name}
        message={`Invited as ${member.role} on ${formatInstant(member.invited_at)}. A new link replaces the old one.`}
        onClose={onClose}
      >
        {failure}
        {member.email && (
          <Button
            icon="mail-outline"
            label="Send again by e-mail"
            disabled={disabled}
            onPress={() => act('resend', {}, onSent)}
          />
        )}
        <Button
          variant="secondary"
          icon="qr-code-outline"
          label="Show a new link or QR code"
          disabled={disabled}
          onPress={() => act('resend', { in_person: true }, onSent)}
        />
        <Button
          variant="danger"
          label="Revoke invitation"
          disabled={disabled}
          onPress={() => change.mutate({ method: 'delete', path }, { onSuccess: onClose })}
        />
      </Dialog>
    );
  }

  if (member.status === 'deactivated') {
    const warning = member.role === 'clinician' && seatWarning(practice, 1);
    return (
      <Dialog
        title={name}
        message={`No longer has access as ${member.role}. Their records remain.`}
        onClose={onClose}
      >
        {warning && <Notice tone="waiting" icon="people-outline" message={warning} />}
        {failure}
        {member.user_id && <Button label="Reactivate" busy={disabled} onPress={() => act('reactivate')} />}
      </Dialog>
    );
  }

  const otherRoles = members
    .filter(
      (other) => other.user_id === member.user_id && other.id !== member.id && other.status === 'active',
    )
    .map((other) => other.role);

  const loss = lastClinicianWarning(member, members);
  const lossNotice = loss && <Notice tone="waiting" icon="alert-circle-outline" message={loss} />;

  if (deactivating) {
    const effect =
      otherRoles.length > 0
        ? `They keep their access as ${otherRoles.join(' and ')}.`
        : 'They are signed out of this practice on their next request.';
    return (
      <Dialog
        title={`Deactivate ${isolated(name)}?`}
        message={`${effect} Their records remain. Open invitations to them end, as do those that they sent in this role.`}
        onClose={onClose}
      >
        {lossNotice}
        {failure}
        <Button variant="danger" label="Deactivate" busy={disabled} onPress={() => act('deactivate')} />
        <Button variant="quiet" label="Cancel" onPress={onClose} />
      </Dialog>
    );
  }

  const changed = role !== member.role;
  const warning = changed && role === 'clinician' && seatWarning(practice, 1);
  return (
    <Dialog title={name} onClose={onClose}>
      <SelectField
        label="Role"
        options={ROLE_OPTIONS.filter((option) => !otherRoles.includes(option.value))}
        value={role}
        onChange={setRole}
        hint={ROLE_OPTIONS.find((option) => option.value === role)?.detail}
      />
      {otherRoles.length > 0 && (
        <Text variant="caption">Also {otherRoles.join(' and ')} in this practice.</Text>
      )}
      {warning && <Notice tone="waiting" icon="people-outline" message={warning} />}
      {changed && lossNotice}
      {failure}
      {changed ? (
        <>
          <Button
            label="Change role"
            busy={disabled}
            onPress={() => change.mutate({ method: 'patch', path, body: { role } }, { onSuccess: onClose })}
          />
          <Button
            variant="secondary"
            label={`Add, and keep ${ROLE_NAMES[member.role]} too`}
            disabled={disabled}
            onPress={() => act('add-role', { role })}
          />
        </>
      ) : (
        <>
          {member.role === 'clinician' && (
            <Toggle
              flush
              label="Clinical lead"
              description="Approves instrument definitions for the practice."
              value={member.clinical_lead}
              disabled={disabled}
              onChange={(clinical_lead) => change.mutate({ method: 'patch', path, body: { clinical_lead } })}
            />
          )}
          <Button
            variant="danger"
            label="Deactivate"
            disabled={disabled}
            onPress={() => setDeactivating(true)}
          />
        </>
      )}
    </Dialog>
  );
}
