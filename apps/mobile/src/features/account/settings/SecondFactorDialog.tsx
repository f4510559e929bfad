import {
  bothFactorsInput,
  challengeInput,
  checkPasswordInput,
  i18n,
  secondFactorRequired,
  type Challenge,
  type RecoveryCodes,
} from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { codeField, passwordField } from '@/components/forms/accountFields';
import { useServerForm } from '@/components/forms/useServerForm';
import { Button, Choice, Dialog, FormField, Notice, useToast } from '@/components/ui';
import { useApi, useSession } from '@/state';
import { AuthenticatorSetup, RecoveryCodeList } from '../sign-in/Authenticator';

interface StepProps {
  onCodes: (codes: RecoveryCodes) => void;
  onClose: () => void;
}

const typedInput = challengeInput.pick({ code: true });

function Add({ onCodes, onClose }: StepProps): ReactElement {
  const api = useApi();
  const [offer, setOffer] = useState<Challenge>();
  const start = useServerForm(checkPasswordInput, { password: '' }, async (body) =>
    setOffer(await api.post('/auth/authenticator', body)),
  );
  const finish = useServerForm(typedInput, { code: '' }, async ({ code }) =>
    onCodes(await api.post('/auth/authenticator/confirm', { challenge: offer?.challenge, code })),
  );
  if (offer?.setup) {
    return (
      <Dialog
        key="scan"
        title="Scan the code"
        message="Scan this with an authenticator app, then type the 6 digits that it shows. Your other devices will be signed out."
        onClose={onClose}
        actions={<Button label="Turn on" busy={finish.busy} onPress={finish.submit} />}
      >
        <AuthenticatorSetup {...offer.setup} />
        <FormField control={finish.control} name="code" {...codeField()} onSubmitEditing={finish.submit} />
        {finish.failure}
      </Dialog>
    );
  }
  return (
    <Dialog
      title="Add a second factor"
      message="Signing in will also ask for a code from an authenticator app on your phone, so a stolen password or mailbox is not enough."
      onClose={onClose}
      actions={<Button label="Continue" busy={start.busy} onPress={start.submit} />}
    >
      <FormField
        control={start.control}
        name="password"
        {...passwordField()}
        onSubmitEditing={start.submit}
      />
      {start.failure}
    </Dialog>
  );
}

function Manage({ onCodes, onClose }: StepProps): ReactElement {
  const api = useApi();
  const toast = useToast();
  const { session } = useSession();
  const required = session !== undefined && secondFactorRequired(session);
  const [removing, setRemoving] = useState(false);
  const { control, submit, busy, failure } = useServerForm(
    bothFactorsInput,
    { password: '', code: '' },
    async (body) => {
      if (!removing) return onCodes(await api.post('/auth/recovery-codes', body));
      await api.post('/auth/authenticator/remove', body);
      onClose();
      toast(i18n.t('Second factor removed'));
    },
  );
  const remove = required ? i18n.t('Move to another phone') : i18n.t('Turn off');
  const renew = i18n.t('New recovery codes');
  return (
    <Dialog
      title={i18n.t('Second factor')}
      onClose={onClose}
      actions={
        <Button
          variant={removing ? 'danger' : 'primary'}
          label={i18n.t('Continue')}
          busy={busy}
          onPress={submit}
        />
      }
    >
      <Choice
        hideLabel
        label={i18n.t('Second factor')}
        options={[
          { value: false, label: renew },
          { value: true, label: remove },
        ]}
        value={removing}
        onChange={setRemoving}
      />
      {removing && required && (
        <Notice
          message={i18n.t(
            'Your practice requires a second factor. You will be signed out, and set up a new one as you sign in.',
          )}
        />
      )}
      <FormField control={control} name="password" {...passwordField()} />
      <FormField
        control={control}
        name="code"
        {...codeField()}
        inputMode="text"
        hint={i18n.t('From your app, or a recovery code.')}
        onSubmitEditing={submit}
      />
      {failure}
    </Dialog>
  );
}

export function SecondFactorDialog({ onClose }: { onClose: () => void }): ReactElement {
  const [hadOne] = useState(useSession().session?.user.second_factor);
  const [codes, setCodes] = useState<RecoveryCodes>();
  const Step = hadOne ? Manage : Add;
  if (!codes) return <Step onCodes={setCodes} onClose={onClose} />;
  return (
    <Dialog
      title={i18n.t('Your recovery codes')}
      onClose={onClose}
      actions={<Button label={i18n.t('I have kept them')} onPress={onClose} />}
    >
      <RecoveryCodeList codes={codes.recovery_codes} />
    </Dialog>
  );
}
