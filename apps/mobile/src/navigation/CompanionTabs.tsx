import type { ReactElement } from 'react';
import type { TabItem } from '@/components/ui';
import { TabsLayout } from './TabsLayout';

const TABS: TabItem[] = [
  { name: 'home', label: /* i18n */ 'Home', icon: 'home' },
  { name: 'progress', label: /* i18n */ 'Progress', icon: 'trending-up' },
  { name: 'photos', label: /* i18n */ 'Photos', icon: 'camera' },
  { name: 'profile', label: /* i18n */ 'Profile', icon: 'person-circle' },
];

export function CompanionTabs(): ReactElement {
  return <TabsLayout tabs={TABS} />;
}
