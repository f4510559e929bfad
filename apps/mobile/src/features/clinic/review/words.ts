import { isolated, slotName, type Receipt, type Slot } from '@dermomap/core';
import type { BadgeProps } from '@/components/ui';

export const SET_STATES: Record<Receipt['status'], Pick<BadgeProps, 'label' | 'tone'>> = {
  waiting: { label: 'Still arriving', tone: 'waiting' },
  received: { label: 'To review', tone: 'waiting' },
  reviewed: { label: 'Reviewed', tone: 'done' },
  failed: { label: 'Files refused', tone: 'error' },
  moved: { label: 'Moved to another patient', tone: 'secondary' },
  removed: { label: 'Removed', tone: 'secondary' },
};

export function namesOf(views: readonly Slot[]): string {
  return views.map((view) => isolated(slotName(view))).join(', ');
}
