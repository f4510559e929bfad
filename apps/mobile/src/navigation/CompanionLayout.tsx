import type { ReactElement } from 'react';
import { PhotoVeil } from '@/components/photo/veil';
import { MailLanguage } from '@/features/account/settings/MailLanguage';
import { CompanionErrands } from '@/features/companion/record/Errands';
import { usePreferences } from '@/state/preferences';
import { WorkspaceStack } from './WorkspaceStack';

export function CompanionLayout(): ReactElement {
  const hidden = usePreferences((preferences) => preferences.hidePhotos);
  return (
    <PhotoVeil on={hidden}>
      <WorkspaceStack>
        <MailLanguage />
        <CompanionErrands />
      </WorkspaceStack>
    </PhotoVeil>
  );
}
