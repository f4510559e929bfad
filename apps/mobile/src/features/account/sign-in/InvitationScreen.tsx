import { birthDateSchema, calendarDateOf, COMPANION_CONSENT, type OpenedInvitation } from '@dermomap/core';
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
import { AcceptInvitation } from './AcceptInvitation';

type Offer = Extract<OpenedInvitation, { kind: 'companion' }> & { birth_date: string };

const birthDateInput = z.object({ birth_date: birthDateSchema });

function AskBirthDate({
  token,
  onOpened,
}: {
  token: string;
  onOpened: (offer: Offer) => void;
}): ReactElement {
  const api = useApi();
  const { control, submit, busy, failure } = useServerForm(
    birthDateInput,
    { birth_date: '' },
    async (typed) =>
      onOpened({ ...(await api.post<Offer>('/invitations/open', { token, ...typed })), ...typed }),
  );
  const { field, fieldState } = useController({ control, name: 'birth_date' });
  return (
    <AuthFrame
      title="You are invited"
      message="To keep the record private, first give the patient’s date of birth."
      after={<OpenInApp route={routes.invite} token={token} />}
    >
      <DateField
        label="Date of birth"
        value={field.value}
        onChange={field.onChange}
        max={calendarDateOf(new Date())}
        error={fieldState.error?.message}
      />
      {failure}
      <Button label="Continue" busy={busy} onPress={submit} />
    </AuthFrame>
  );
}

function CompanionInvitation({ token }: { token: string }): ReactElement {
  const [offer, setOffer] = useState<Offer>();
  const [consent, setConsent] = useState(false);
  if (!offer) return <AskBirthDate token={token} onOpened={setOffer} />;

  const { practice_name, patient_name, relation, email, birth_date } = offer;
  const message = `${practice_name} invites you to follow the record of ${patient_name}${relation === 'guardian' ? ', as a guardian' : ''}.`;
  if (consent) {
    return (
      <AuthFrame title="Your account" message={message} after={<DocumentationNote />}>
        <AcceptInvitation claim={{ token, birth_date, consent }} email={email} />
      </AuthFrame>
    );
  }
  return (
    <AuthFrame title="What is shared" message={message} after={<DocumentationNote />}>
      {COMPANION_CONSENT.points.map((point) => (
        <Inline key={point} align="flex-start">
          <Icon name="checkmark-circle-outline" size={20} color="accent" />
          <Text style={{ flex: 1 }}>{point}</Text>
        </Inline>
      ))}
      <Button label="I agree" onPress={() => setConsent(true)} />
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
        title={`Join ${data.practice_name}`}
        message={`You are invited to its team, as ${data.role}.`}
        after={<OpenInApp route={routes.invite} token={token} />}
      >
        <AcceptInvitation claim={{ token }} email={data.email} />
      </AuthFrame>
    );
  }
  if (data) return <CompanionInvitation token={token} />;
  if (error instanceof ApiError && error.status === 422) return <BrokenLink message={error.message} />;
  return (
    <AuthFrame title="Your invitation">
      {error ? <ErrorState error={error} onRetry={open} /> : <Skeleton rows={3} height={50} />}
    </AuthFrame>
  );
}

export function InvitationScreen(): ReactElement {
  return <LinkGate>{(token) => <Invitation token={token} />}</LinkGate>;
}
