import type { Db } from './schema';

export interface Restore {
  /** New at every restore, also of the same backup. */
  id: string;
  /** The moment that the data went back to. */
  backup_at: string;
  restored_at: string;
}

/** Null unless this data came from a backup. */
export async function lastRestore(db: Db): Promise<Restore | null> {
  return (
    (await db.selectFrom('restores').select(['id', 'backup_at', 'restored_at']).executeTakeFirst()) ?? null
  );
}
