import type { CompanionInvitation } from '@dermomap/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { messageOf, useToast } from '@/components/ui';
import { isUnanswered } from '@/services/api';
import { useApi, useChart, useOnline } from '@/state';
import { HandOver } from '@/components/invitations/HandOver';
import { useWaitingInvitations, type WaitingInvitation } from './waitingInvitations';

interface SendingProps {
  patientId: string;
  invitation: WaitingInvitation;
  onShow: (invitation: CompanionInvitation) => void;
}

function Sending({ patientId, invitation: { email, relation }, onShow }: SendingProps): null {
  const api = useApi();
  const toast = useToast();
  const { set } = useWaitingInvitations();
  const { chart, pendingIds, notFound } = useChart(patientId);

  function fail(failure: string): Promise<void> {
    toast('An invitation was not sent. See the patient’s page.', { tone: 'error' });
    return set(patientId, { email, relation, failure });
  }
  const { mutate } = useMutation({
    mutationFn: () =>
      api.post<CompanionInvitation>('/companion-links', { patient_id: patientId, email, relation }),
    // Without an answer the device counts as offline, and this is tried again when it is back.
    onError: (error) => isUnanswered(error) || fail(messageOf(error)),
    onSuccess(invitation) {
      if (invitation.link) {
        toast('The invitation was not mailed.', {
          tone: 'info',
          action: { label: 'Show QR code', onPress: () => onShow(invitation) },
        });
        return set(patientId, { email, unmailed: invitation });
      }
      toast('Invitation sent');
      return set(patientId);
    },
  });

  const ready = notFound || (chart !== undefined && !pendingIds.has(patientId));
  useEffect(() => {
    if (ready) mutate();
  }, [ready, mutate]);
  return null;
}

/** Sends each waiting invitation once the server has its patient. The clinic's layout renders it. */
export function InvitationSender(): ReactElement {
  const online = useOnline();
  const { waiting, set } = useWaitingInvitations();
  const [shown, setShown] = useState<CompanionInvitation>();
  return (
    <>
      {Object.entries(waiting).map(
        ([id, invitation]) =>
          online &&
          invitation &&
          !invitation.failure &&
          !invitation.unmailed && (
            <Sending key={id} patientId={id} invitation={invitation} onShow={setShown} />
          ),
      )}
      {shown && (
        <HandOver
          invitation={shown}
          onClose={() => {
            setShown(undefined);
            void set(shown.patient_id);
          }}
        />
      )}
    </>
  );
}
