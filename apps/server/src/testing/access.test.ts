import { describe, expect, test } from 'vitest';
import { allRows, deactivate, ok, serverForFile, type Client } from '.';
import { ROUTE_TABLE } from './routes/table';
import { describedRoutes, newScene, silentMailer, SIGNED_IN, type Caller } from './routes/scene';

const server = await serverForFile({ mailer: silentMailer });
const [ours, theirs] = [await newScene(server), await newScene(server)];

/** Once held every role here. */
const former = await ours.practice.addMember('clinician', { clinical_lead: true });
await ours.practice.addMember('admin', { as: former });
await deactivate(server.services, former.user.id, ours.practice.id);

test('every route has an entry in the table', async () => {
  const names = (await describedRoutes(server)).map((route) => route.name);
  expect(names.sort()).toEqual(Object.keys(ROUTE_TABLE).sort());
});

test.each(Object.entries(ROUTE_TABLE))('%s admits only those that it should', async (name, entry) => {
  const [allowed, sample, success] = entry;
  const method = name.split(' ')[0]!;
  const admitted: Caller[] = allowed === 'anyone' ? ['patient'] : allowed;

  if (allowed !== 'anyone') {
    const { url, body } = await sample(ours, admitted[0]!);
    const call = (client: Client) => client.send(method, url, body);
    expect((await call(server.anonymous)).body).toMatchObject({ status: 401, code: 'unauthenticated' });
    expect((await call(former)).body).toMatchObject({ status: 401, code: 'deactivated' });
    for (const caller of SIGNED_IN.filter((it) => !admitted.includes(it))) {
      expect((await call(ours.callers[caller])).body, caller).toMatchObject({
        status: 403,
        code: 'forbidden',
      });
    }

    // The same role in another practice finds none of our records, and is sent none of them.
    const outsider = theirs.callers[admitted[0]!];
    const answer = await call(outsider);
    const namesOurs =
      /id}|{key}/.test(name) ||
      body instanceof FormData ||
      JSON.stringify([url, body]).includes(ours.patient.id);
    if (namesOurs && name !== 'PUT /patients/{id}') expect(answer.status).toBe(404);
    // Their own audit log rightly holds the ids that they asked for.
    const asked = name === 'GET /audit-events' ? [] : [ours.practice.id, ours.patient.id];
    for (const id of [...asked, ours.lead.user.id]) expect(answer.bytes.includes(id)).toBe(false);
    if (admitted !== SIGNED_IN) {
      expect((await call(outsider.with({ 'x-practice-id': ours.practice.id }))).status).toBe(404);
    }
  }

  for (const caller of admitted) {
    const { url, body } = await sample(ours, caller);
    const answer = await (allowed === 'anyone' ? server.anonymous : ours.callers[caller]).send(
      method,
      url,
      body,
    );
    expect(success ? [success] : [200, 201, 202, 204], `${caller}: ${answer.body?.detail}`).toContain(
      answer.status,
    );
  }
});

describe('an account in two practices', async () => {
  const both = await ours.practice.addMember('staff');
  await theirs.practice.addMember('admin', { as: both });
  const [asStaff, asAdmin] = [ours, theirs].map(({ practice }) =>
    both.with({ 'x-practice-id': practice.id }),
  );

  test('must say which, and has only its role there', async () => {
    expect((await both.get('/patients')).body).toMatchObject({ status: 400, code: 'practice_required' });
    expect(ok(await asStaff!.get(`/patients/${ours.patient.id}/chart`)).patient.id).toBe(ours.patient.id);
    expect((await asAdmin!.get(`/patients/${theirs.patient.id}/chart`)).status).toBe(403);
    expect((await asAdmin!.get(`/patients/${ours.patient.id}`)).status).toBe(404);
  });

  test('is deactivated in one and not the other, and its records remain', async () => {
    const encounter = await asStaff!.addEncounter(ours.patient);
    await deactivate(server.services, both.user.id, ours.practice.id);
    expect((await asStaff!.get('/patients')).body).toMatchObject({ status: 401, code: 'deactivated' });
    expect((await asAdmin!.get('/patients')).status).toBe(200);
    expect((await allRows(server.services)).encounters!.join()).toContain(encounter.id);
  });
});
