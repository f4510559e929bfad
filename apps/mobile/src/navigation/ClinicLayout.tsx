import { router, useSegments } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TabBar, useWide } from '@/components/ui';
import { InvitationSender } from '@/features/clinic/companion-links/InvitationSender';
import { useCalibrations } from '@/state/calibrations';
import { useClinicTabs } from './ClinicTabs';
import { WorkspaceStack } from './WorkspaceStack';

/** The tabs, beside the screens that open over them. */
function Rail({ section }: { section: string | undefined }): ReactElement {
  const current = section === 'instruments' ? 'settings' : section;
  return (
    <TabBar rail tabs={useClinicTabs()} current={current} onSelect={(name) => router.dismissTo(`/${name}`)} />
  );
}

export function ClinicLayout(): ReactElement {
  // So that the device has them before it goes offline.
  useCalibrations();
  const wide = useWide();
  const [, section]: string[] = useSegments();
  return (
    <View style={{ flex: 1, flexDirection: 'row' }}>
      {wide && section !== '(tabs)' && <Rail section={section} />}
      <WorkspaceStack>
        <InvitationSender />
      </WorkspaceStack>
    </View>
  );
}
