import type { Encounter, Receipt } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Badge, type BadgeProps } from '@/components/ui';
import { PendingIcon } from './PendingIcon';

export const SET_STATES: Record<Receipt['status'], Pick<BadgeProps, 'label' | 'tone'>> = {
  waiting: { label: 'Still arriving', tone: 'waiting' },
  received: { label: 'To review', tone: 'waiting' },
  reviewed: { label: 'Reviewed', tone: 'done' },
  failed: { label: 'Files refused', tone: 'error' },
  moved: { label: 'Moved to another patient', tone: 'secondary' },
  removed: { label: 'Removed', tone: 'secondary' },
};

interface StateBadgesProps {
  encounter: Encounter;
  /** With it, an unsigned home set says how its review stands, in place of "Draft". */
  homeSet?: Receipt;
  pending: boolean;
  inError: boolean;
}

export function StateBadges({ encounter, homeSet, pending, inError }: StateBadgesProps): ReactElement {
  if (inError) return <Badge label="Entered in error" tone="error" />;
  return (
    <>
      {encounter.source === 'patient' && <Badge label="Patient-submitted" tone="secondary" />}
      {encounter.state === 'draft' ? (
        <Badge {...(homeSet ? SET_STATES[homeSet.status] : { label: 'Draft' })} />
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
