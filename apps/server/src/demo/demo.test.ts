import { existsSync } from 'node:fs';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { databaseFile } from '../platform/db/open';
import { openServices } from '../platform/store/services';
import { Client, newStorage, ok, startTestServer } from '../testing';
import { DEMO_PASSWORD } from './accounts';
import { demoConfig, openDemo } from './run';

// Drawing takes nearly all the time of a first start, and has tests of its own.
vi.mock('./studio', async () => {
  const { tinyJpeg } = await import('../testing/client');
  return { openStudio: () => ({ drawScalp: tinyJpeg, drawCloseUp: tinyJpeg, close: vi.fn() }) };
});

const storage = await newStorage({ embedded: true });
const config = demoConfig(storage.env);
afterAll(storage.remove);

const startAndStop = async (progress = vi.fn()) => (await openDemo(config, progress)).db.destroy();

test('an interrupted first start leaves no demo, and the next makes a whole one, once', async () => {
  const interrupt = vi
    .fn()
    .mockReturnValueOnce(undefined)
    .mockImplementation(() => expect.unreachable());
  await expect(startAndStop(interrupt)).rejects.toThrow();
  expect(existsSync(databaseFile(config))).toBe(false);

  await startAndStop();
  const progress = vi.fn();
  await startAndStop(progress);
  expect(progress).not.toHaveBeenCalled();
});

test('each account signs in to its one role, and finds what the demo promises', async () => {
  await startAndStop();
  const server = await startTestServer({ storage });
  onTestFinished(server.close);
  async function signIn(email: string, roles: string[]) {
    const session = ok(await server.anonymous.post('/auth/login', { email, password: DEMO_PASSWORD }));
    expect(session.memberships.map(({ role }) => role)).toEqual(roles);
    return Object.assign(new Client(server.transport, { ...session.user, token: session.token }), {
      session,
    });
  }
  const approvals = async (client: Client) =>
    ok(await client.get('/instruments')).items.flatMap((item) =>
      item.needs_approval ? [!!item.approved_at] : [],
    );

  await signIn('admin@demo.example', ['admin']);
  await signIn('staff@demo.example', ['staff']);
  await signIn('admin@other.example', ['admin']);
  const clinician = await signIn('clinician@demo.example', ['clinician']);
  expect(await approvals(clinician)).toEqual(Array(6).fill(true));
  expect(await approvals(await signIn('clinician@other.example', ['clinician']))).toEqual(
    Array(6).fill(false),
  );

  const charts = await Promise.all(
    ok(await clinician.get('/patients')).items.map((row) => clinician.chart(row)),
  );
  const scores = charts.flatMap((chart) => chart.score_entries);
  expect(charts).toHaveLength(7);
  expect(new Set(scores.map((score) => score.instrument_code))).toEqual(
    new Set(['SALT', 'LPPAI', 'FFASS', 'HAIRLINE', 'NORWOOD']),
  );
  expect(scores.filter((score) => score.evidence_ids.length === 0)).toEqual([]);
  const alex = charts.find(({ patient }) => patient.display_name === 'Alex Demo');
  expect(alex.score_entries.map(({ tracings }) => Object.keys(tracings).length)).toEqual([4, 4, 4, 4, 4]);
  expect(alex.treatments).toHaveLength(1);
  expect(
    charts.flatMap((chart) => chart.global_photos).filter(({ label }) => label === 'Eyebrows'),
  ).toHaveLength(3);
  expect((await signIn('guardian@demo.example', [])).session.companions).toHaveLength(2);

  const patient = await signIn('patient@demo.example', []);
  const record = ok(await patient.get(`/companion/patients/${patient.session.companions[0].patient_id}`));
  expect(record.visits).toHaveLength(4);
  expect(record.receipts).toMatchObject([{ status: 'reviewed' }, { status: 'received' }]);
  expect((await patient.get(`/media/${record.visits[0].photos[0].media_key}?size=thumb`)).status).toBe(200);
});

test("a real server's data is refused", async () => {
  const real = await newStorage({ embedded: true });
  onTestFinished(real.remove);
  await (await openServices(demoConfig(real.env))).db.destroy();
  await expect(openDemo(demoConfig(real.env), vi.fn())).rejects.toThrow("not the demo's");
});

test('settings that could expose the demo or reach a real service are ignored', () => {
  const settings = {
    HOST: '0.0.0.0',
    DATABASE_URL: 'postgres://127.0.0.1/real',
    SMTP_URL: 'smtp://127.0.0.1',
  };
  expect(demoConfig({ ...settings, PORT: '4999' })).toMatchObject({
    host: '127.0.0.1',
    port: 4999,
    databaseUrl: undefined,
    smtpUrl: undefined,
  });
});
