import { v7 as timeOrderedId } from 'uuid';
import type { Db, Tables } from '../db/schema';

export interface NewAuditEvent {
  action: string;
  entity: string;
  entity_id: string;
  /** Ids, codes and field names only: never a name or clinical text, since an event outlives a purge. */
  detail?: Record<string, unknown>;
}

type Source = Pick<Tables['audit_events'], 'practice_id' | 'actor_id' | 'at'>;

/** For work that has no `Store`, such as a sign-in or the purge. Events of one instant keep their order by id. */
export async function recordEvents(db: Db, source: Source, events: NewAuditEvent[]): Promise<void> {
  if (events.length === 0) return;
  const rows = events.map((event) => ({ id: timeOrderedId(), ...source, detail: {}, ...event }));
  await db.insertInto('audit_events').values(rows).execute();
}
