import { verificationLine, type Instrument } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Badge, Inline } from '@/components/ui';

/** Whether a version can be used, and how far its points have been checked. */
export function StatusBadges({ instrument }: { instrument: Instrument }): ReactElement {
  const { needs_approval, approved_at, verification } = instrument;
  return (
    <Inline wrap gap={6} style={{ marginTop: 4 }}>
      {!needs_approval ? (
        <Badge tone="done" icon="checkmark" label="Ready to use" />
      ) : approved_at ? (
        <Badge tone="done" icon="checkmark" label="Approved" />
      ) : (
        <Badge tone="waiting" icon="lock-closed-outline" label="Needs approval" />
      )}
      <Badge
        tone={verification === 'unverified' ? 'waiting' : 'secondary'}
        label={verificationLine(instrument)}
      />
    </Inline>
  );
}
