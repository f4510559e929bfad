import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { buildApp } from '../app';
import { ok, onPostgres, serverForFile } from '.';

const server = await serverForFile();
const { anonymous, services } = server;
const { staff } = await server.newPractice();

test('health needs no token, an unknown address is a problem document, and nothing is cached', async () => {
  expect(ok(await anonymous.get('/health'))).toEqual({ status: 'ok' });
  expect((await anonymous.get('/nothing')).body).toMatchObject({
    status: 404,
    code: 'not_found',
    title: 'Not Found',
  });
  expect((await staff.get('/patients')).headers).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
  });
});

test('a body that is not JSON is refused with what is wrong', async () => {
  const put = async (body: string, type: string) =>
    (await staff.put(`/patients/${randomUUID()}`, body, { 'content-type': type })).body;
  expect(await put('{"display_name":', 'application/json')).toMatchObject({
    status: 400,
    code: 'bad_request',
  });
  expect(await put('a=b', 'application/x-www-form-urlencoded')).toMatchObject({ status: 415 });
});

test('an oversized body is refused before it is sent', async () => {
  const origin = await server.app.listen({ host: '127.0.0.1', port: 0 });
  const headers = {
    authorization: `Bearer ${staff.user.token}`,
    'content-type': 'application/json',
    'content-length': 2 ** 31,
  };
  const status = await new Promise((resolve, reject) => {
    const call = request(`${origin}/patients/${randomUUID()}`, { method: 'PUT', headers }, (response) => {
      resolve(response.statusCode);
      call.destroy();
    });
    call.on('error', reject).write('{');
  });
  expect(status).toBe(413);
});

test('an error stays short, however much of the request is wrong', async () => {
  const { clinician } = await server.newPractice();
  const encounter = await clinician.addEncounter(await clinician.addPatient());
  const unknown = Object.fromEntries(Array.from({ length: 20_000 }, (_, at) => [`k${at}`, 1]));
  for (const inputs of [unknown, { ['k'.repeat(200_000)]: 1 }, { ['k'.repeat(200_000)]: 'x' }]) {
    const body = { encounter_id: encounter.id, instrument_code: 'SALT', inputs };
    const { status, bytes } = await clinician.put(`/score-entries/${randomUUID()}`, body);
    expect(status).toBe(422);
    expect(bytes.length).toBeLessThan(4000);
  }
});

test('the logs hold no address, query or message of an error', async () => {
  const lines: string[] = [];
  const app = await buildApp(services, { write: (line) => lines.push(line) });
  onTestFinished(() => app.close());
  app.get('/fails/:name', { config: { access: 'public' } }, () =>
    sql`select ${sql.ref('MARKER')} from practices p where p."MARKER\n    at MARKER"`.execute(services.db),
  );
  const answer = await app.inject('/fails/MARKER?q=MARKER');
  await app.inject('/MARKER');

  expect(answer.json()).toMatchObject({ status: 500, code: 'internal' });
  expect(lines.join()).toContain('"route":"/fails/:name"');
  expect(lines.join() + answer.body).not.toContain('MARKER');
});

test('a route that does not say who may call it stops the start', async () => {
  const app = await buildApp(services);
  expect(() => app.get('/open', () => 'hello')).toThrow('must say who may call it');
});

test.skipIf(onPostgres)(
  'a full disk gives a clear error, and the write goes through once there is room',
  async () => {
    const encounter = await staff.addEncounter(await staff.addPatient());
    const notes = 'é'.repeat(20_000);
    const save = () => staff.write('encounter.update', encounter.id, { notes }, 'full-disk');
    // SQLite reports a file that may not grow just as it does a full disk.
    await sql`pragma max_page_count = 1`.execute(services.db);
    expect((await save()).body).toMatchObject({ status: 507, code: 'storage_full' });
    expect(ok(await staff.get(`/encounters/${encounter.id}`)).notes).toBe('');
    // Here SQLite rolls the whole transaction back by itself, as it does when a commit finds no room.
    const fact = { id: 'large', fact: notes.repeat(50) };
    await expect(
      services.db.transaction().execute((db) => db.insertInto('server_facts').values(fact).execute()),
    ).rejects.toMatchObject({ code: 'SQLITE_FULL' });
    await sql`pragma max_page_count = 1000000`.execute(services.db);
    expect(ok(await save()).notes).toBe(notes);
  },
);

describe('the web app', async () => {
  const webRoot = join(server.storage.folder, 'web');
  mkdirSync(join(webRoot, '_expo/static'), { recursive: true });
  writeFileSync(join(webRoot, 'index.html'), '<title>Dermomap</title>');
  writeFileSync(join(webRoot, '_expo/static/[id]-1.js'), 'start()');
  writeFileSync(join(webRoot, '_expo/static/[id]-1.js.gz'), gzipSync('start()'));
  const app = await buildApp({ ...services, config: { ...services.config, webRoot, logLevel: 'silent' } });

  test('is where the root leads, and answers any of its own addresses', async () => {
    expect((await app.inject('/')).headers.location).toBe('/app');
    expect((await app.inject('/app?a=1')).headers.location).toBe('/app/?a=1');
    for (const url of ['/app/', '/app/patients/1/edit']) {
      const { body, headers } = await app.inject(url);
      expect([body, headers['cache-control']]).toEqual(['<title>Dermomap</title>', 'no-cache']);
    }
  });

  test('may show blobs on plain HTTP, and load nothing from elsewhere', async () => {
    const { headers } = await app.inject('/app/');
    expect(headers['content-security-policy']).toMatch(/script-src 'self';.*img-src 'self' blob:/);
    expect(headers['content-security-policy']).not.toMatch(/upgrade-insecure-requests|https?:|\*/);
    expect(headers).not.toHaveProperty('strict-transport-security');
  });

  test('has its scripts sent compressed and cached for good', async () => {
    const { headers, rawPayload } = await app.inject({
      url: '/app/_expo/static/%5Bid%5D-1.js',
      headers: { 'accept-encoding': 'br, gzip' },
    });
    expect(gunzipSync(rawPayload).toString()).toBe('start()');
    expect(headers['content-type']).toContain('javascript');
    expect(headers['cache-control']).toContain('immutable');
  });

  test.each(['/app/missing.js', '/app/..%2Fdata%2Fdermomap.db', '/app/a%00.js'])(
    'has no file %s',
    async (url) => {
      expect((await app.inject(url)).statusCode).toBe(404);
    },
  );
});
