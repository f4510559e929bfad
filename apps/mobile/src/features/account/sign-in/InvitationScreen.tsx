import {
  i18n,
  birthDateSchema,
  calendarDateOf,
  COMPANION_CONSENT,
  isolated,
  type OpenedInvitation,
} from '@dermomap/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import {
  Button,
  DateField,
  DocumentationNote,
  ErrorState,
  Icon,
  Inline,
  messageOf,
  Skeleton,
  Text,
} from '@/components/ui';
import { routes } from '@/constants';
import { AuthFrame } from './AuthFrame';
import { BrokenLink } from './BrokenLink';
import { LinkGate } from './LinkGate';
import { OpenInApp } from './OpenInApp';
import { useServerForm } from '@/components/forms/useServerForm';
import { ApiError, useApi } from '@/state';
import { useLanguage } from '@/state/language';
import { Entering } from './Entering';
import { AcceptInvitation } from './AcceptInvitation';

type Offer = Extract<OpenedInvitation, { kind: 'companion' }> & { birth_date: string };

const birthDateInput = z.object({
  birth_date: z.string().min(1, /* i18n */ 'Date of birth is required.').pipe(birthDateSchema),
});

function AskBirthDate({
  token,
  onOpened,
}: {
  token: string;
  onOpened: (offer: Offer) => void;
}): ReactElement {
  const api = useApi();
  const language = useLanguage();
  const { control, submit, busy, failure } = useServerForm(
    birthDateInput,
    { birth_date: '' },
    async (typed) =>
      onOpened({ ...(await api.post<Offer>('/invitations/open', { token, language, ...typed })), ...typed }),
  );
  const { field, fieldState } = useController({ control, name: 'birth_date' });
  return (
    <AuthFrame
      title={i18n.t('You are invited')}
      message={i18n.t('To keep the record private, first give the patient’s date of birth.')}
      after={<OpenInApp route={routes.invite} token={token} />}
    >
      <DateField
        label={i18n.t('Date of birth')}
        value={field.value}
        onChange={field.onChange}
        max={calendarDateOf(new Date())}
        error={fieldState.error?.message}
      />
      {failure}
      <Button label={i18n.t('Continue')} busy={busy} onPress={submit} />
    </AuthFrame>
  );
}

function CompanionInvitation({ token }: { token: string }): ReactElement {
  const [offer, setOffer] = useState<Offer>();
  const [consent, setConsent] = useState(false);
  if (!offer) return <AskBirthDate token={token} onOpened={setOffer} />;

  const { practice_name, patient_name, relation, email, invited_by, birth_date } = offer;
  const names = { practice: isolated(practice_name), patient: isolated(patient_name) };
  const message =
    relation === 'guardian'
      ? i18n.t('{practice} invites you to follow the record of {patient}, as a guardian.', names)
      : i18n.t('{practice} invites you to follow the record of {patient}.', names);
  if (consent) {
    return (
      <AuthFrame title={i18n.t('Your account')} message={message} after={<DocumentationNote />}>
        <AcceptInvitation claim={{ token, birth_date, consent }} email={email} invitedBy={invited_by} />
      </AuthFrame>
    );
  }
  return (
    <AuthFrame title={i18n.t('What is shared')} message={message} after={<DocumentationNote />}>
      {COMPANION_CONSENT.points.map((point) => (
        <Inline key={point} align="flex-start">
          <Icon name="checkmark-circle-outline" size={20} color="accent" />
          <Text style={{ flex: 1 }}>{i18n.t(point)}</Text>
        </Inline>
      ))}
      <Button label={i18n.t('I agree')} onPress={() => setConsent(true)} />
    </AuthFrame>
  );
}

function Invitation({ token }: { token: string }): ReactElement {
  const api = useApi();
  // Not a query, which would be read again once the link is spent, and is cleared when the workspace changes.
  const {
    data,
    error,
    mutate: open,
  } = useMutation({
    mutationFn: () => api.post<OpenedInvitation>('/invitations/open', { token }),
  });
  useEffect(() => open(), [open]);

  if (data?.kind === 'member') {
    return (
      <AuthFrame
        title={i18n.t('Join {practice}', { practice: isolated(data.practice_name) })}
        message={i18n.t(
          'You are invited to its team, as {role, select, admin {admin} clinician {clinician} other {staff}}.',
          { role: data.role },
        )}
        after={<OpenInApp route={routes.invite} token={token} />}
      >
        <AcceptInvitation claim={{ token }} email={data.email} invitedBy={data.invited_by} />
      </AuthFrame>
    );
  }
  if (data) return <CompanionInvitation token={token} />;
  if (error instanceof ApiError && error.status === 422) return <BrokenLink message={messageOf(error)} />;
  return (
    <AuthFrame title={i18n.t('Your invitation')}>
      {error ? <ErrorState error={error} onRetry={open} /> : <Skeleton rows={3} height={50} />}
    </AuthFrame>
  );
}

export function InvitationScreen(): ReactElement {
  return (
    <LinkGate>
      {(token) => (
        <Entering spent>
          <Invitation token={token} />
        </Entering>
      )}
    </LinkGate>
  );
}
