// The real server with one practice, in its own process, for tests that drive whole screens.
// It sends its parent a description of what it holds, and ends when the parent lets go.
import { hashPassword } from '../../../server/src/resources/accounts/passwords';
import { startTestServer } from '../../../server/src/testing/server';

const password = 'test-password-1';
const server = await startTestServer();
const { admin, clinician, staff, addCompanion } = await server.newPractice();
const patient = await staff.addPatient({ display_name: 'Test Patient', chart_no: '1042' });
const companion = await addCompanion(patient);

for (const date of ['2026-03-02', '2026-09-07']) {
  const encounter = await clinician.addEncounter(patient, { date });
  const photo = await clinician.addPhoto(encounter);
  await clinician.addCloseUp(photo, { site_id: (await clinician.chart(patient)).sites[0]?.id });
  await clinician.addScore(encounter, { evidence_ids: [photo.id] });
  await clinician.signAndRelease(encounter);
}
const draft = await clinician.addEncounter(patient, { date: '2026-12-14' });
await clinician.addPhoto(draft);
await companion.addHomeSet(patient);

await server.services.db
  .updateTable('users')
  .set({ password_hash: await hashPassword(password) })
  .execute();
const emails = Object.fromEntries(
  Object.entries({ admin, clinician, staff, companion }).map(([role, client]) => [role, client.user.email]),
);

process.once('disconnect', () => {
  void server.close();
  server.app.server.closeAllConnections();
});
process.send({
  origin: await server.app.listen({ host: '127.0.0.1', port: 0 }),
  password,
  emails,
  patientId: patient.id,
  draftId: draft.id,
});
