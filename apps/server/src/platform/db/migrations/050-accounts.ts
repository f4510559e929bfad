import { domainToUnicode } from 'node:url';
import { sql } from 'kysely';
import { addColumn, changeRows, createTable, type Dialect, type MigrationDb } from './steps';

export async function up(db: MigrationDb, dialect: Dialect): Promise<void> {
  // Reports were printed on A4, with times in UTC.
  await addColumn(db, dialect, 'practices', 'paper', 'text', 'a4');
  await addColumn(db, dialect, 'practices', 'time_zone', 'text', 'UTC');
  await addColumn(db, dialect, 'practices', 'lock_minutes', 'integer', 15);
  await addColumn(db, dialect, 'practices', 'second_factor_required', 'boolean', false);
  await addColumn(db, dialect, 'practices', 'unused_instruments', 'json', []);
  await addColumn(db, dialect, 'users', 'language', 'text?');
  await addColumn(db, dialect, 'passes', 'pending', 'json?');
  await addColumn(db, dialect, 'companion_links', 'reviewed_at', 'text?');
  await addColumn(db, dialect, 'invitations', 'invited_by', 'text?');
  await createTable(db, dialect, 'second_factors', {
    columns: { user_id: 'text', seed: 'text', last_step: 'integer' },
    primaryKey: ['user_id'],
    references: { user_id: 'users' },
  });
  await createTable(db, dialect, 'recovery_codes', {
    columns: { id: 'text', user_id: 'text' },
    references: { user_id: 'users' },
  });

  await sql`update invitations set invited_by = (
    select actor_id from audit_events as event
    where event.practice_id = invitations.practice_id and event.entity_id = invitations.id
      and action in ('invite', 'resend_invitation')
    order by at desc, event.id desc limit 1
  )`.execute(db);
  // An invitation lasts only while its sender may still send it.
  await sql`update invitations set expires_at = ${new Date(0).toISOString()}
    where invited_by is not null and not exists (
      select 1 from memberships as held
      where held.practice_id = invitations.practice_id and held.user_id = invitations.invited_by
        and held.status = 'active' and (held.role = 'admin') = (invitations.patient_id is null)
    )`.execute(db);

  // An accented domain could only be typed in its xn-- form. It is now kept as people write it.
  for (const table of ['users', 'invitations']) {
    await changeRows<{ email: string | null }>(db, table, ({ email }) => {
      const [local, domain = ''] = email?.split('@') ?? [];
      return domain.includes('xn--') ? { email: `${local}@${domainToUnicode(domain) || domain}` } : undefined;
    });
  }
}
