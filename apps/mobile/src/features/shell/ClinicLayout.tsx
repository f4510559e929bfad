import type { ReactElement } from 'react';
import { WorkspaceStack } from './WorkspaceStack';

export function ClinicLayout(): ReactElement {
  return <WorkspaceStack kind="clinic" />;
}
