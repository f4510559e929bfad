import { describe, expect, test } from 'vitest';
import { ok, type Client } from '../../testing';
import { newEmail, outcome, serverWithInbox, tokenOf } from '../accounts/testing/server';

const { server, accept } = await serverWithInbox();

const membershipOf = async (admin: Client, { user }: Client) =>
  ok(await admin.get('/memberships')).items.find(({ user_id }) => user_id === user.id);
const deactivate = async (admin: Client, member: Client) =>
  ok(await admin.post(`/memberships/${(await membershipOf(admin, member)).id}/deactivate`));
const open = async (token: string) => outcome(await server.anonymous.post('/invitations/open', { token }));

describe('deactivation', () => {
  test('ends an open invitation to that member, and no other', async () => {
    const { admin, staff } = await server.newPractice();
    const invite = async (email: string) =>
      tokenOf(await admin.post('/memberships', { email, role: 'admin', in_person: true }));
    const [theirs, another] = [await invite(staff.user.email), await invite(newEmail())];
    await deactivate(admin, staff);
    expect([await open(theirs), await open(another)]).toEqual(['422 link_invalid', '200']);
  });

  test('ends the invitations that they sent, and so does the loss of the role', async () => {
    const { admin, staff, addMember } = await server.newPractice();
    const [gone, demoted] = [await addMember('admin'), await addMember('admin')];
    const tokens = [
      tokenOf(await gone.post('/memberships', { role: 'admin' })),
      tokenOf(await demoted.post('/memberships', { role: 'admin' })),
      tokenOf(await staff.post('/companion-links', { patient_id: (await staff.addPatient()).id })),
    ];
    for (const member of [gone, staff]) await deactivate(admin, member);
    ok(await admin.patch(`/memberships/${(await membershipOf(admin, demoted)).id}`, { role: 'staff' }));
    for (const token of tokens) expect(await open(token)).toBe('422 link_invalid');
    expect(ok(await admin.get('/audit-events?action=end_invitation')).items).toHaveLength(3);
  });

  test("keeps that account from using anyone's earlier link, but not a later one", async () => {
    const [{ admin, staff }, elsewhere] = [await server.newPractice(), await server.newPractice()];
    await elsewhere.addMember('staff', { as: staff });
    const link = async () => ({ token: tokenOf(await admin.post('/memberships', { role: 'admin' })) });
    const earlier = await link();
    server.advance(1000);
    await deactivate(admin, staff);
    expect(outcome(await staff.post('/invitations/attach', earlier))).toBe('422 link_invalid');
    ok(await accept(earlier.token));
    ok(await staff.post('/invitations/attach', await link()));
  });
});

describe('guardians', async () => {
  const { staff } = await server.newPractice();
  const child = () => staff.addPatient({ birth_date: `${new Date().getFullYear() - 10}-01-01` });
  const invite = (patient, fields = {}) =>
    staff.post('/companion-links', { patient_id: patient.id, ...fields });
  const join = async (patient, invitation) =>
    ok(await accept(tokenOf(invitation), { birth_date: patient.birth_date, consent: true }));
  const links = async (patient) => ok(await staff.get(`/companion-links?patient_id=${patient.id}`)).items;

  test("a child's invitation is a guardian's unless staff say otherwise, and an adult's is their own", async () => {
    expect(ok(await invite(await child())).relation).toBe('guardian');
    expect(ok(await invite(await child(), { relation: 'self' })).relation).toBe('self');
    expect(ok(await invite(await staff.addPatient())).relation).toBe('self');
  });

  test('two can each hold an open QR code, and neither is mailed until they confirm', async () => {
    const patient = await child();
    for (const invitation of [await invite(patient), await invite(patient)]) await join(patient, invitation);
    expect(await links(patient)).toMatchObject(Array(2).fill({ status: 'active', email_verified: false }));
  });

  test("the relation can be changed, and the patient's own account follows it", async () => {
    const patient = await child();
    const invitation = await invite(patient, { relation: 'self' });
    const { user } = await join(patient, invitation);
    const own = async () => ok(await staff.get(`/patients/${patient.id}`)).companion_user_id;
    expect(await own()).toBe(user.id);
    expect(
      ok(await staff.patch(`/companion-links/${invitation.body.id}`, { relation: 'guardian' })).relation,
    ).toBe('guardian');
    expect(await own()).toBeNull();
  });

  test('one whose access is revoked cannot come back by the other open code', async () => {
    const [patient, sibling] = [await child(), await child()];
    const [first, second] = [await invite(patient), await invite(patient)];
    const { user } = await join(patient, first);
    const claim = { name: undefined, email: user.email, birth_date: patient.birth_date, consent: true };
    ok(await accept(tokenOf(await invite(sibling)), claim));
    ok(await staff.delete(`/companion-links/${first.body.id}`));
    expect(outcome(await accept(tokenOf(second), claim))).toBe('422 link_invalid');
  });

  test('are up for review from the 18th birthday, until the clinic keeps or revokes them', async () => {
    const patient = await child();
    const [kept, revoked] = [await invite(patient), await invite(patient)];
    for (const invitation of [kept, revoked]) await join(patient, invitation);
    const reviews = async () => ok(await staff.get('/guardian-reviews')).items;
    expect(await reviews()).toEqual([]);

    // Nine years pass.
    const { db } = server.services;
    const year = new Date().getFullYear();
    await db
      .updateTable('patients')
      .set({ birth_date: `${year - 19}-01-01` })
      .where('id', '=', patient.id)
      .execute();
    await db
      .updateTable('companion_links')
      .set({ created_at: `${year - 9}-01-01T00:00:00.000Z` })
      .where('patient_id', '=', patient.id)
      .execute();
    expect(await reviews()).toMatchObject([
      { patient_id: patient.id, guardians: ['Test Invitee', 'Test Invitee'] },
    ]);
    ok(await staff.patch(`/companion-links/${kept.body.id}`, { relation: 'guardian' }));
    expect((await links(patient)).filter((link) => link.needs_review)).toMatchObject([
      { id: revoked.body.id },
    ]);
    ok(await staff.delete(`/companion-links/${revoked.body.id}`));
    expect(await reviews()).toEqual([]);
  });
});
