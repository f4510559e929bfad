import { randomUUID } from 'node:crypto';
import { invalid, localSettings, USUAL_LOCK_MINUTES, type newPracticeInput, type Role } from '@dermomap/core';
import type { z } from 'zod';
import { atomically, saveUser, type User } from '../accounts/accounts';
import { fromNow } from '../accounts/tokens';
import type { Tables } from '../../platform/db/schema';
import type { Services } from '../../platform/store/services';
import { recordEvents } from '../../platform/store/audit';

export type NewPractice = z.output<typeof newPracticeInput>;
type Details = Omit<NewPractice, 'name' | 'email' | 'password'>;

function auditCreation(
  services: Services,
  practice_id: string,
  entity: string,
  entity_id: string,
  detail = {},
) {
  return recordEvents(services.db, { practice_id, actor_id: null, at: fromNow(services) }, [
    { action: 'create', entity, entity_id, detail },
  ]);
}

/** A practice with no members yet. Unless told otherwise, it is where the server is. */
export async function createPractice(services: Services, details: Details): Promise<string> {
  const { practice_name: name, phone, billing_contact, seat_count } = details;
  const id = randomUUID();
  const settings = {
    paper: details.paper ?? localSettings().paper,
    time_zone: details.time_zone ?? localSettings().time_zone,
    lock_minutes: USUAL_LOCK_MINUTES,
    second_factor_required: false,
    unused_instruments: [],
  };
  await services.db
    .insertInto('practices')
    .values({ id, name, phone, billing_contact, seat_count, ...settings, created_at: fromNow(services) })
    .execute();
  await auditCreation(services, id, 'practice', id);
  return id;
}

/** An active membership with no invitation: for a practice's first user, and for the demo. */
export async function addMember(
  services: Services,
  held: Pick<Tables['memberships'], 'practice_id' | 'clinical_lead'> & { user_id: string; role: Role },
): Promise<void> {
  const id = randomUUID();
  const row = { id, ...held, status: 'active', invited_at: fromNow(services) } as const;
  await services.db.insertInto('memberships').values(row).execute();
  await auditCreation(services, held.practice_id, 'membership', id, { role: held.role });
}

/** A practice whose first user is admin, clinician and clinical lead. `founder` is a draft, or an account's id. */
export function foundPractice(services: Services, details: Details, founder: User | string): Promise<string> {
  return atomically(services, async (inside) => {
    if (typeof founder !== 'string' && !(await saveUser(inside, founder))) {
      throw invalid({ field: 'email', message: 'E-mail already has an account.' });
    }
    const held = {
      practice_id: await createPractice(inside, details),
      user_id: typeof founder === 'string' ? founder : founder.id,
    };
    await addMember(inside, { ...held, role: 'admin', clinical_lead: false });
    await addMember(inside, { ...held, role: 'clinician', clinical_lead: true });
    return held.practice_id;
  });
}
