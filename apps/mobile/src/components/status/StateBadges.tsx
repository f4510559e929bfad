import type { Encounter } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui';
import { PendingIcon } from './PendingIcon';

interface StateBadgesProps {
  encounter: Encounter;
  pending: boolean;
  inError: boolean;
}

export function StateBadges({ encounter, pending, inError }: StateBadgesProps): ReactElement {
  if (inError) return <Badge label="Entered in error" tone="error" />;
  return (
    <>
      {encounter.source === 'patient' && <Badge label="Patient-submitted" tone="secondary" />}
      {encounter.state === 'draft' ? (
        <Badge label="Draft" />
      ) : (
        <Badge
          label={pending ? 'Signed, pending' : 'Signed'}
          icon="lock-closed"
          tone={pending ? 'waiting' : 'done'}
        />
      )}
      {encounter.released && <Badge label="Released" tone="secondary" />}
      <PendingIcon pending={pending && encounter.state === 'draft'} />
    </>
  );
}
