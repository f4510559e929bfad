import { emailSchema, relationSchema, usualRelation, type CompanionInvitation } from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { Button, Choice, Dialog, FormField, Notice, Text } from '@/components/ui';
import { emailField } from '@/components/forms/accountFields';
import { useServerForm } from '@/components/forms/useServerForm';
import { RelationChoice } from '@/components/invitations/RelationChoice';
import { today, useApi, useChart, useOnline } from '@/state';

const WAYS = [
  { value: true, label: 'By e-mail', icon: 'mail-outline' },
  { value: false, label: 'By QR code', icon: 'qr-code-outline' },
] as const;

interface InviteCompanionDialogProps {
  patientId: string;
  onSent: (invitation: CompanionInvitation) => void;
  onClose: () => void;
}

export function InviteCompanionDialog({
  patientId,
  onSent,
  onClose,
}: InviteCompanionDialogProps): ReactElement {
  const api = useApi();
  const online = useOnline();
  const born = useChart(patientId).chart?.patient.birth_date ?? '';
  const [byMail, setByMail] = useState(true);
  const schema = z.object({
    relation: relationSchema,
    email: byMail ? emailSchema : z.string().transform(() => undefined),
  });
  const { control, submit, busy, failure } = useServerForm(
    schema,
    { relation: usualRelation(born, today()), email: '' },
    async (typed) => onSent(await api.post('/companion-links', { patient_id: patientId, ...typed })),
  );
  const relation = useController({ control, name: 'relation' }).field;
  return (
    <Dialog
      title="Invite to companion"
      message="They confirm the patient’s date of birth, and then see only the visits that are released."
      onClose={onClose}
      actions={<Button label={byMail ? 'Send invitation' : 'Show QR code'} busy={busy} onPress={submit} />}
    >
      <RelationChoice value={relation.value} onChange={relation.onChange} />
      <Choice label="How" options={WAYS} value={byMail} onChange={setByMail} />
      {byMail && (
        <FormField
          control={control}
          name="email"
          {...emailField()}
          autoComplete="off"
          onSubmitEditing={submit}
        />
      )}
      {!byMail && (
        <Text variant="caption">No address is needed. They give theirs as they join, and confirm it.</Text>
      )}
      {online ? (
        failure
      ) : (
        <Notice tone="waiting" message="You are offline. An invitation needs a connection." />
      )}
    </Dialog>
  );
}
