import {
  i18n,
  isolated,
  loginInput,
  newPasswordSchema,
  personNameSchema,
  type Account,
} from '@dermomap/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { Button, Choice, FormField, messageOf, Notice } from '@/components/ui';
import { routes } from '@/constants';
import { emailField, newPasswordField, ownNameField, passwordField } from '@/components/forms/accountFields';
import { useEnter } from './Entering';
import { useServerForm } from '@/components/forms/useServerForm';
import { useSingleMutation } from '@/components/forms/useSingleMutation';
import { useApi, useSession } from '@/state';

interface AcceptInvitationProps {
  claim: { token: string; birth_date?: string; consent?: boolean };
  /** The address that was invited, as a suggestion. */
  email: string | null;
  invitedBy: string | null;
}

const newAccountInput = loginInput.extend({ name: personNameSchema, password: newPasswordSchema });
const knownAccountInput = loginInput.extend({ name: z.string().transform(() => undefined) });

function WithCredentials({ claim, email }: AcceptInvitationProps): ReactElement {
  const enter = useEnter();
  const [isNew, setNew] = useState(true);
  const schema: z.ZodType<{ password: string }, z.input<typeof newAccountInput>> = isNew
    ? newAccountInput
    : knownAccountInput;
  const { control, submit, busy, failure } = useServerForm(
    schema,
    { name: '', email: email ?? '', password: '' },
    (typed) => enter('/invitations/accept', { ...claim, ...typed }),
  );
  return (
    <>
      <Choice
        hideLabel
        label={i18n.t('Account')}
        options={[
          { value: true, label: i18n.t('I am new') },
          { value: false, label: i18n.t('I have an account') },
        ]}
        value={isNew}
        onChange={setNew}
      />
      {isNew && <FormField control={control} name="name" {...ownNameField()} />}
      <FormField control={control} name="email" {...emailField()} />
      <FormField
        control={control}
        name="password"
        {...(isNew ? newPasswordField() : passwordField())}
        label={i18n.t('Password')}
        onSubmitEditing={submit}
      />
      {failure}
      <Button label={i18n.t('Accept invitation')} busy={busy} onPress={submit} />
    </>
  );
}

/** The last step: the account that gets the access. */
export function AcceptInvitation(props: AcceptInvitationProps): ReactElement {
  const api = useApi();
  const { session, refreshAccount, chooseWorkspace, workspaces } = useSession();
  const [asOther, setAsOther] = useState(!session);
  const attach = useSingleMutation(async () => {
    const { memberships, companions } = await api.post<Account>('/invitations/attach', props.claim);
    // The link is spent either way. If this practice wants a second factor, signing in again comes next.
    await refreshAccount().catch(() => undefined);
    const ids = [
      ...memberships.map((held) => held.practice_id),
      ...companions.map((link) => link.patient_id),
    ];
    const added = ids.find((id) => !workspaces.some((known) => known.id === id));
    if (added) await chooseWorkspace(added);
    router.replace(routes.start());
  });

  if (asOther || !session) return <WithCredentials {...props} />;
  const { id, name, email } = session.user;
  const sender = props.invitedBy === id;
  return (
    <>
      {sender ? (
        <>
          <Notice
            tone="waiting"
            icon="alert-circle-outline"
            title={i18n.t('You sent this invitation')}
            message={i18n.t(
              'It works once. If you add it to your own account, the person whom you invited cannot use it.',
            )}
          />
          <Button label={i18n.t('Leave it for them')} onPress={() => router.replace(routes.start())} />
        </>
      ) : (
        <Notice message={i18n.t('You are signed in as {name} ({email}).', { name: isolated(name), email })} />
      )}
      {attach.error && <Notice tone="error" message={messageOf(attach.error)} />}
      <Button
        variant={sender ? 'secondary' : 'primary'}
        label={sender ? i18n.t('Add to my account anyway') : i18n.t('Add to my account')}
        busy={attach.isPending}
        onPress={() => attach.mutate()}
      />
      <Button variant="secondary" label={i18n.t('Use another account')} onPress={() => setAsOther(true)} />
    </>
  );
}
