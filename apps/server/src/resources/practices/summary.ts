import type { PracticeSummary } from '@dermomap/core';
import { listMemberships } from './memberQueries';
import type { Store } from '../../platform/store/store';

export async function practiceSummary(store: Store): Promise<PracticeSummary> {
  const clinicians = (await listMemberships(store)).filter(({ role }) => role === 'clinician');
  return {
    ...(await store.practice()),
    seats_used: clinicians.filter(({ status }) => status === 'active').length,
    seats_invited: clinicians.filter(({ invitation }) => invitation === 'open').length,
  };
}
