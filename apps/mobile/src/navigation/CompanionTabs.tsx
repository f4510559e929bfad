import type { ReactElement } from 'react';
import type { TabItem } from '@/components/ui';
import { TabsLayout } from './TabsLayout';

const TABS: TabItem[] = [
  { name: 'home', label: 'Home', icon: 'home' },
  { name: 'progress', label: 'Progress', icon: 'trending-up' },
  { name: 'photos', label: 'Photos', icon: 'camera' },
  { name: 'profile', label: 'Profile', icon: 'person-circle' },
];

export function CompanionTabs(): ReactElement {
  return <TabsLayout tabs={TABS} />;
}
