import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fullRecord, serverForFile, type Answer } from '.';
import { ROUTE_TABLE } from './routes/table';
import { describedRoutes, newScene, silentMailer, type Caller } from './routes/scene';

const RUNS = Number(process.env.BAD_INPUT_RUNS ?? 15);

const server = await serverForFile({ mailer: silentMailer });
const scene = await newScene(server);

/** Real ids in the wrong places. Some calls with them succeed, so the samples do not rest on these. */
const spare = await fullRecord(scene.practice);

const awkwardText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '%',
    "'",
    '../..',
    '__proto__',
    'constructor',
    'x'.repeat(30_000),
  ),
  fc.constantFrom(
    '-1',
    '1e999',
    '99999999999999999999',
    'NaN',
    '0000-00-00',
    '9999-12-31',
    '9999-12-31T23:59:59-23:59',
  ),
  fc.constantFrom(
    spare.draft.photo.id,
    spare.released.encounter.id,
    spare.draft.score.id,
    spare.draft.site.id,
  ),
);
const awkwardValue = fc.oneof(
  awkwardText,
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(null, undefined, -1, 0.5, 5e-324, 2 ** 31, 2 ** 53, 1e308, [], [[]], { constructor: 1 }),
  fc.dictionary(awkwardText, awkwardText, { maxKeys: 2 }),
);

/** The same body with one value, at any depth, replaced. */
function spoil(body: unknown, route: number[], value: unknown): unknown {
  const [step, ...rest] = route;
  if (step === undefined || typeof body !== 'object' || body === null) return value;
  const keys = Object.keys(body);
  const key = keys[step % keys.length] ?? 'digest';
  return Object.assign(structuredClone(body), { [key]: spoil(body[key], rest, value) });
}

const encoded = (text: string) => encodeURIComponent(text.toWellFormed().slice(0, 300));

function expectHandled({ status, headers }: Answer) {
  expect(status, server.logs.filter((line) => line.includes('"err"')).at(-1)).toBeLessThan(500);
  if (status >= 400) expect(headers['content-type']).toContain('application/problem+json');
}

test.each(await describedRoutes(server))('bad input to $name never gives a 500', async (route) => {
  const { name, method, path, queryNames } = route;
  const [allowed, sample] = ROUTE_TABLE[name]!;
  const caller: Caller = allowed === 'anyone' ? 'patient' : allowed[0]!;
  const client = allowed === 'anyone' ? server.anonymous : scene.callers[caller];
  const { url, body } = await sample(scene, caller);
  const depth = fc.array(fc.nat(20), { minLength: 1, maxLength: 3 });

  await fc.assert(
    fc.asyncProperty(awkwardText, awkwardValue, depth, async (text, value, steps) => {
      if (path.includes('{')) {
        expectHandled(await client.send(method, path.replace(/{\w+}/g, encoded(text)), body));
      }
      for (const query of queryNames)
        expectHandled(await client.send(method, `${url.split('?')[0]}?${query}=${encoded(text)}`));
      if (method === 'GET' || method === 'DELETE') return;
      const json = { 'content-type': 'application/json' };
      const spoilt = body instanceof FormData ? value : spoil(body ?? {}, steps, value);
      expectHandled(await client.send(method, url, JSON.stringify(spoilt), json));
    }),
    { seed: Number(process.env.BAD_INPUT_SEED ?? name.length), numRuns: RUNS, endOnFailure: true },
  );

  if (method === 'GET') return;
  for (const type of ['application/json', 'text/plain', 'multipart/form-data; boundary=x', 'nonsense']) {
    for (const raw of ['{"a":', '[]', '--x\r\n']) {
      expectHandled(await client.send(method, url, raw, { 'content-type': type }));
    }
  }
});
