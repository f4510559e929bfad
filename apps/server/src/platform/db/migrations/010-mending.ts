import { sql } from 'kysely';
import { addColumn, makeNullable, type Dialect, type MigrationDb } from './steps';

interface Author {
  author_id: string | null;
  author_name: string | null;
}

/**
 * Level 2 stored no author with notes, but its audit log names who changed which fields. Each event that changed
 * `overwritten_notes` added one text to it: that of whoever wrote the notes before.
 */
async function authorsOf(
  db: MigrationDb,
  practiceId: string,
  id: string,
): Promise<{ last?: Author; replaced: (Author | undefined)[] }> {
  const { rows } = await sql<Author & { action: string; detail: string }>`
    select actor_id as author_id, users.name as author_name, action, detail
    from audit_events left join users on users.id = actor_id
    where practice_id = ${practiceId} and entity_id = ${id} and action in ('create', 'update')
    order by at, audit_events.id`.execute(db);
  let last: Author | undefined;
  const replaced = [];
  for (const { action, detail, ...author } of rows) {
    const { fields = [] } = JSON.parse(detail) as { fields?: string[] };
    if (fields.includes('overwritten_notes')) replaced.push(last);
    if (action === 'create' || fields.includes('notes')) last = author;
  }
  return { last, replaced };
}

export async function up(db: MigrationDb, dialect: Dialect): Promise<void> {
  await makeNullable(db, 'global_photos', 'angle_code');
  await addColumn(db, dialect, 'global_photos', 'label', 'text?');
  for (const table of ['global_photos', 'close_ups']) {
    await addColumn(db, dialect, table, 'undated', 'boolean', false);
    await addColumn(db, dialect, table, 'moved_from', 'text?');
  }
  await addColumn(db, dialect, 'sites', 'former_sites', 'json', []);
  await addColumn(db, dialect, 'encounters', 'shared_shot_ids', 'json', []);
  for (const column of ['signed_device_at', 'released_at', 'notes_author_id', 'notes_author_name']) {
    await addColumn(db, dialect, 'encounters', column, 'text?');
  }

  const { rows } = await sql<{ id: string; practice_id: string; overwritten_notes: string }>`
    select id, practice_id, overwritten_notes from encounters
    where overwritten_notes <> '[]' or (state = 'draft' and notes <> '')`.execute(db);
  for (const { id, practice_id, overwritten_notes } of rows) {
    const { last, replaced } = await authorsOf(db, practice_id, id);
    const texts = JSON.parse(overwritten_notes) as string[];
    await db
      .updateTable('encounters')
      .set({
        notes_author_id: last?.author_id ?? null,
        notes_author_name: last?.author_name ?? null,
        overwritten_notes: JSON.stringify(
          texts.map((text, at) => ({ text, author_id: null, author_name: null, ...replaced[at] })),
        ),
      })
      .where('id', '=', id)
      .execute();
  }
}
