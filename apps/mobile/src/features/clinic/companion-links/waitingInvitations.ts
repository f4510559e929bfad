import type { CompanionInvitation, Relation } from '@dermomap/core';
import { useLocalDraft } from '@/state';

export interface WaitingInvitation {
  email: string;
  /** Without it, the patient's age decides. */
  relation?: Relation;
  /** Why it did not go. It is then left for the user to send another way. */
  failure?: string;
  /** The server made the invitation but did not mail it, so it waits to be handed over. */
  unmailed?: CompanionInvitation;
}

interface WaitingInvitations {
  /** By patient id. */
  waiting: Record<string, WaitingInvitation | undefined>;
  set(patientId: string, invitation?: WaitingInvitation): Promise<void>;
}

/** Addresses typed into the patient form, kept on this device until the server has the patient. */
export function useWaitingInvitations(): WaitingInvitations {
  const { draft: waiting = {}, save } = useLocalDraft<WaitingInvitations['waiting']>('companion-invitations');
  return {
    waiting,
    set(patientId, invitation) {
      const { [patientId]: replaced, ...others } = waiting;
      return save(invitation ? { ...others, [patientId]: invitation } : others);
    },
  };
}

/** Call it after submitting the patient. It does not wait for the network: `InvitationSender` sends the mail. */
export function useInviteCompanion(): (
  patientId: string,
  email: string,
  relation?: Relation,
) => Promise<void> {
  const { set } = useWaitingInvitations();
  return (patientId, email, relation) => set(patientId, { email, relation });
}
