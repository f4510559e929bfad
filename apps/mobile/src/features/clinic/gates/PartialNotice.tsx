import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';

export function PartialNotice(): ReactElement {
  return (
    <Notice
      tone="waiting"
      title="Earlier visits are not on this device"
      message="You can record a visit now. Earlier photos, sites and scores appear once you are online."
    />
  );
}
