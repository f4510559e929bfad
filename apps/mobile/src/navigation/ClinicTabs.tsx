import { can, type Permission } from '@dermomap/core';
import type { ReactElement } from 'react';
import type { TabItem } from '@/components/ui';
import { useReviewCount } from '@/features/clinic/review/useReviewCount';
import { useActor } from '@/state';
import { TabsLayout } from './TabsLayout';

export function useClinicTabs(): TabItem[] {
  const actor = useActor();
  const count = useReviewCount();
  const tabs: (TabItem & { needs?: Permission })[] = [
    { name: 'patients', label: 'Patients', icon: 'people' },
    { name: 'review', label: 'Review', icon: 'file-tray', needs: 'assess', count },
    { name: 'admin', label: 'Admin', icon: 'business', needs: 'administer' },
    { name: 'settings', label: 'Settings', icon: 'settings' },
  ];
  return tabs.filter(({ needs }) => !needs || can(actor, needs));
}

export function ClinicTabs(): ReactElement {
  return <TabsLayout tabs={useClinicTabs()} />;
}
