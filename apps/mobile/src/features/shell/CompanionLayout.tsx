import type { ReactElement } from 'react';
import { WorkspaceStack } from './WorkspaceStack';

export function CompanionLayout(): ReactElement {
  return <WorkspaceStack kind="companion" />;
}
