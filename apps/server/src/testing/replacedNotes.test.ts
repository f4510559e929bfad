import { expect, test } from 'vitest';
import { signInToV1, upgradedServer, V1_ROWS } from './released';

test('notes that 0.1.0 replaced get their author from the audit log', async () => {
  const old = V1_ROWS.encounters.find(({ overwritten_notes }) => overwritten_notes.length > 0);
  const lead = await signInToV1(await upgradedServer(), 'lead');
  const { encounters } = await lead.chart({ id: old.patient_id });
  const nurse = V1_ROWS.users.find(({ email }) => email.startsWith('nurse'));
  expect(encounters.find(({ id }) => id === old.id)).toMatchObject({
    notes: old.notes,
    overwritten_notes: [{ text: 'Allergic to minoxidil', author_id: nurse.id, author_name: nurse.name }],
  });
});
