import type { ReactElement } from 'react';
import { Reminders } from '@/features/companion/Reminders';
import { WorkspaceStack } from './WorkspaceStack';

export function CompanionLayout(): ReactElement {
  return (
    <WorkspaceStack kind="companion">
      <Reminders />
    </WorkspaceStack>
  );
}
