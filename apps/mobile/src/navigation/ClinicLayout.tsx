import type { ReactElement } from 'react';
import { InvitationSender } from '@/features/clinic/companion-links/InvitationSender';
import { WorkspaceStack } from './WorkspaceStack';

export function ClinicLayout(): ReactElement {
  return (
    <WorkspaceStack>
      <InvitationSender />
    </WorkspaceStack>
  );
}
