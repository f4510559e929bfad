import { isolated, slotName, type Slot } from '@dermomap/core';

export function namesOf(views: readonly Slot[]): string {
  return views.map((view) => isolated(slotName(view))).join(', ');
}
