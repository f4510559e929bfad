import { loginInput, newPasswordSchema, personNameSchema, type Account } from '@dermomap/core';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { Button, Choice, FormField, messageOf, Notice } from '@/components/ui';
import { routes } from '@/constants';
import { EMAIL, NEW_PASSWORD, OWN_NAME, PASSWORD } from '@/components/forms/accountFields';
import { useEnter } from './useEnter';
import { useServerForm } from '@/components/forms/useServerForm';
import { useApi, useSession } from '@/state';

interface AcceptInvitationProps {
  claim: { token: string; birth_date?: string; consent?: boolean };
  /** The address that was invited, as a suggestion. */
  email: string | null;
}

const newAccountInput = loginInput.extend({ name: personNameSchema, password: newPasswordSchema });
const knownAccountInput = loginInput.extend({ name: z.string().transform(() => undefined) });
const KINDS = [
  { value: true, label: 'I am new' },
  { value: false, label: 'I have an account' },
];

function WithCredentials({ claim, email }: AcceptInvitationProps): ReactElement {
  const enter = useEnter();
  const [isNew, setNew] = useState(true);
  const schema: z.ZodType<object, z.input<typeof newAccountInput>> = isNew
    ? newAccountInput
    : knownAccountInput;
  const { control, submit, busy, failure } = useServerForm(
    schema,
    { name: '', email: email ?? '', password: '' },
    (typed) => enter('/invitations/accept', { ...claim, ...typed }),
  );
  return (
    <>
      <Choice hideLabel label="Account" options={KINDS} value={isNew} onChange={setNew} />
      {isNew && <FormField control={control} name="name" {...OWN_NAME} />}
      <FormField control={control} name="email" {...EMAIL} />
      <FormField
        control={control}
        name="password"
        {...(isNew ? NEW_PASSWORD : PASSWORD)}
        label="Password"
        onSubmitEditing={submit}
      />
      {failure}
      <Button label="Accept invitation" busy={busy} onPress={submit} />
    </>
  );
}

/** The last step: the account that gets the access. */
export function AcceptInvitation(props: AcceptInvitationProps): ReactElement {
  const api = useApi();
  const { session, refreshAccount, chooseWorkspace, workspaces } = useSession();
  const [asOther, setAsOther] = useState(!session);
  const attach = useMutation({
    async mutationFn() {
      const { memberships, companions } = await api.post<Account>('/invitations/attach', props.claim);
      await refreshAccount();
      const ids = [
        ...memberships.map((held) => held.practice_id),
        ...companions.map((link) => link.patient_id),
      ];
      const added = ids.find((id) => !workspaces.some((known) => known.id === id));
      if (added) await chooseWorkspace(added);
      router.replace(routes.start());
    },
  });

  if (asOther || !session) return <WithCredentials {...props} />;
  return (
    <>
      <Notice message={`You are signed in as ${session.user.name} (${session.user.email}).`} />
      {attach.error && <Notice tone="error" message={messageOf(attach.error)} />}
      <Button label="Add to my account" busy={attach.isPending} onPress={() => attach.mutate()} />
      <Button variant="secondary" label="Use another account" onPress={() => setAsOther(true)} />
    </>
  );
}
