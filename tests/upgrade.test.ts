import 'fake-indexeddb/auto';
import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { CHART_TABLES, chartSchema, HEADERS, PROTOCOL, receiptsOf, type Chart } from '@dermomap/core';
import { clear, createStore, setMany } from 'idb-keyval';
import { describe, expect, onTestFinished, test } from 'vitest';
import type { Item } from '@/services/sync/queue/items';
import { openDisk } from '@/services/vault/disk.web';
import { keychain } from '@/services/vault/keychain.web';
import { Vault } from '@/services/vault/vault';
import { Client, ok, serverForFile } from '../apps/server/src/testing';
import { startTestServer } from '../apps/server/src/testing/server';
import { newStorage } from '../apps/server/src/testing/storage';
import { clinicWithDraft, offline, online, TestDevice, type Network } from './testing/device';

const V1 = join(import.meta.dirname, 'fixtures/v1/device');
const [browser, content] = ['browser.json', 'content.json'].map((name) =>
  JSON.parse(readFileSync(join(V1, name), 'utf8')),
);
const { ids } = content;
const bytesOf = (base64: string) => new Uint8Array(Buffer.from(base64, 'base64'));
const queued = Object.entries<Item>(content.rows).flatMap(([name, item]) =>
  name.includes('.outbox.') ? item : [],
);

async function fillBrowser() {
  for (const name of ['keys', 'rows', 'files']) {
    const store = createStore(`dermomap-${name}`, name);
    await clear(store);
    await setMany(
      Object.entries<string>(browser[name]).map(([key, value]) => [key, bytesOf(value)]),
      store,
    );
  }
  const key = await crypto.subtle.importKey('raw', bytesOf(browser.key), 'AES-GCM', false, [
    'encrypt',
    'decrypt',
  ]);
  await setMany([['key', key]], createStore('dermomap-keys', 'keys'));
}

/** Today's app on the browser that 0.1.0 left, still offline, and today's server on the data that it worked with. */
async function upgraded() {
  await fillBrowser();
  const storage = await newStorage({ embedded: true });
  cpSync(join(V1, 'server'), storage.folder, { recursive: true });
  // The day that the fixture was written, when its tokens were good.
  const written = Date.parse(queued[0]!.queued_at);
  const started = Date.now();
  const server = await startTestServer({ storage, clock: () => new Date(written + Date.now() - started) });
  const phone = new TestDevice(server, { openDisk, keychain });
  onTestFinished(async () => {
    phone.device.stop();
    await server.close();
    await storage.remove();
  });
  phone.network = offline;
  await phone.launch();
  const client = new Client(server.transport, {
    id: ids.user,
    name: '',
    email: '',
    token: JSON.parse(content.tokens).token,
  });
  const items = () => phone.state.engines.flatMap((engine) => engine.store.held.items);
  return { phone, client, items, chartOf: (id: string): Promise<Chart> => client.chart({ id }) };
}

/** Only the server's audit log can say who wrote notes in 0.1.0. */
const withoutAuthors = (chart: Chart) =>
  JSON.parse(
    JSON.stringify(chart, (field, value) => (/^(notes_)?author_(id|name)$/.test(field) ? null : value)),
  );

describe('a device that 0.1.0 left', () => {
  test("has every row and file readable through the browser's adapter", async () => {
    await fillBrowser();
    const vault = await Vault.open(await openDisk(), keychain);
    expect(Object.fromEntries(await vault.entries(''))).toEqual(content.rows);
    expect(await vault.files('')).toEqual(Object.keys(content.files).sort());
    for (const [name, bytes] of Object.entries<string>(content.files))
      expect(await vault.readFile(name)).toEqual(bytesOf(bytes));
  });

  test('opens offline with every write, photo and draft, and shows its charts as the server does', async () => {
    const { phone, items, chartOf } = await upgraded();
    for (const { key, write, hold, photo_ids, patient_ids } of queued) {
      const item = items().find((one) => one.key === key);
      const { digest, ...body } = write.body as Record<string, unknown>;
      if (write.kind === 'site.create') {
        const { label, angle_code } = write.body;
        expect(items().map((one) => one.write.body)).toContainEqual(
          expect.objectContaining({ site_id: write.id, new_site: { label, angle_code } }),
        );
        continue;
      }
      expect(item).toMatchObject({ write: { ...write, body }, photo_ids, patient_ids });
      expect([item!.hold, item!.earlier_digest]).toEqual([hold, digest]);
      const { photos } = phone.state.engines.find((engine) => engine.store.held.items.includes(item!))!;
      for (const id of photo_ids) expect(await photos.original(id)).toBeDefined();
    }
    expect(phone.view(ids.ada).chart.encounters).toContainEqual(
      expect.objectContaining({ id: ids.visit, state: 'signed', notes: 'Regrowth at the crown' }),
    );
    const { roster, instruments } = phone.engine.store.held;
    expect([roster.size, instruments?.length]).toEqual([5, 4]);
    const shown = chartSchema.parse(phone.view(ids.ben).chart);
    const served = withoutAuthors(await chartOf(ids.ben));
    for (const table of CHART_TABLES) expect(new Set(shown[table]), table).toEqual(new Set(served[table]));

    expect(receiptsOf(phone.view(ids.cai).chart)).toMatchObject([
      { patient_note: 'Itchy', status: 'reviewed' },
      { status: 'received' },
    ]);

    const { drafts } = phone.engine;
    expect(await drafts.read(`scores ${ids.open}`)).toMatchObject({
      SALT: { typed: { vertex: '45', right: '1.' } },
    });
    expect(await drafts.read(`notes ${ids.open}`)).toMatchObject({ text: 'Half a sent' });
    expect(
      drafts.unsaved
        .getState()
        .map(({ title, patient_id }) => [title, patient_id])
        .sort(),
    ).toEqual([
      ['Notes', ids.ben],
      ['Score answers', ids.ben],
    ]);
    await phone.device.chooseWorkspace(ids.cai);
    expect(await phone.engine.drafts.read('home-photos')).toMatchObject({
      note: 'Not sent yet',
      slots: { vertex: { shots: [{ bytes: expect.any(Uint8Array) }] } },
    });
  });

  test('sends all its unsent work, signatures included, and what it held can still be filed', async () => {
    const { phone, items, chartOf } = await upgraded();
    await phone.reconnect();
    const keysOf = (list: Item[]) =>
      list.map(({ key, write, hold }) => `${key} ${write.kind} ${hold?.code}`).sort();
    expect(keysOf(items())).toEqual(keysOf(queued.filter(({ hold }) => hold)));

    const ada = await chartOf(ids.ada);
    const inVisit = <Row extends { encounter_id: string }>(rows: Row[]) =>
      rows.filter((row) => row.encounter_id === ids.visit);
    const signature = queued.find(({ write }) => write.kind === 'encounter.sign' && write.id === ids.visit)!;
    expect(ada.patient).toMatchObject({ display_name: 'Ada Fixture-Smith', home_interval_days: 28 });
    expect(ada.encounters.toSorted((a, b) => a.date.localeCompare(b.date))).toMatchObject([
      { released: false },
      {
        state: 'signed',
        signed_device_at: signature.queued_at,
        released: true,
        release_message: 'See you in June',
      },
    ]);
    expect(
      inVisit(ada.global_photos)
        .map((row) => `${row.angle_code} ${row.upload_state}`)
        .sort(),
    ).toEqual(['posterior stored', 'right stored', 'vertex stored']);
    expect(inVisit(ada.close_ups)).toMatchObject([{ x: 0.41, magnification: 20, upload_state: 'stored' }]);
    expect(inVisit(ada.density_entries)).toMatchObject([{ hairs_per_cm2: 150, thin_pct: 12 }]);
    expect(inVisit(ada.score_entries).map(({ inputs }) => inputs)).toEqual([
      { vertex: 30, right: 20, left: 20 },
    ]);
    expect(ada.baselines).toMatchObject([
      { score_id: ada.score_entries.find(({ result }) => result === 31.6)!.id },
    ]);
    expect(ada.trend_labels).toMatchObject([{ text: 'New label' }]);
    expect((await chartOf(ids.gus)).encounters).toMatchObject([{ notes: 'New patient' }]);
    expect((await chartOf(ids.cai)).encounters.map((set) => set.patient_note).sort()).toEqual([
      'From home',
      'Itchy',
    ]);

    await phone.open(ids.ben);
    const notice = (kind: string) => phone.notices.find((one) => one.kind === kind);
    expect(phone.addendaFor(notice('signed'))?.text).toMatch(
      /Written offline.*88\shairs.*Total 33\.6.*Vertex 65/s,
    );
    const drafts = [
      await phone.file(ids.ben, notice('signed')),
      await phone.file(ids.ben, notice('deleted')),
    ];
    await phone.wait(0);
    const ben = await chartOf(ids.ben);
    const filed = [...ben.global_photos, ...ben.close_ups].filter((row) => drafts.includes(row.encounter_id));
    expect(filed.map((row) => row.upload_state)).toEqual(Array(4).fill('stored'));
    expect(ben.score_entries).toContainEqual(
      expect.objectContaining({ encounter_id: drafts[0], result: 33.6 }),
    );
  });

  test('does not carry a signature over to an encounter that has changed since', async () => {
    const { phone, client, chartOf } = await upgraded();
    await client.addPhoto({ id: ids.visit }, { angle: 'midline_part' });
    await phone.reconnect();
    expect((await chartOf(ids.ada)).encounters).toContainEqual(
      expect.objectContaining({ id: ids.visit, state: 'draft' }),
    );
    expect(phone.notices).toContainEqual(
      expect.objectContaining({ kind: 'review', id: expect.stringContaining(ids.visit) }),
    );
  });
});

const server = await serverForFile();

describe('versions', () => {
  const rootOf = (phone: TestDevice) => Vault.open(phone.disk, phone.keychain);

  test('a store that a newer app wrote is left as it is', async () => {
    const { phone } = await clinicWithDraft(server);
    await (await rootOf(phone)).commit({ 'store-version': { version: 99 } });
    const before = new Map(phone.rows);
    await phone.launch();
    expect([phone.state.status, phone.rows]).toEqual(['too_new', before]);
  });

  test.each(['table', 'field'])(
    'a copy from before a new %s needs no migration, and the outbox drains',
    async (added) => {
      const { phone, clinician, patient, draft } = await clinicWithDraft(server);
      phone.network = offline;
      await phone.write('encounter.update', draft.id, { notes: 'Unsent' });
      const { chart } = structuredClone(phone.engine.store.held.copies.get(patient.id)!);
      if (added === 'table') Object.assign(chart, { addenda: undefined });
      else Object.assign(chart.encounters[0]!, { released: undefined });
      await phone.engine.vault.commit({ [`copy.${patient.id}`]: { chart, amended: false } });
      const root = await rootOf(phone);
      await root.commit({
        'store-version': { ...(await root.read<object>('store-version')), shape: 'earlier' },
      });
      await phone.launch();
      await phone.reconnect();
      expect(phone.items).toEqual([]);
      expect((await phone.open(patient.id)).chart).toEqual(await clinician.chart(patient));
    },
  );

  const naming =
    (version: number): Network =>
    (request, pass) => {
      request.headers[HEADERS.protocol] = String(version);
      return pass();
    };
  const firstRelease: Network = async (_request, pass) => {
    const response = await pass();
    response.headers.delete(HEADERS.protocol);
    return response;
  };

  test.each([
    ['app_too_old', naming(PROTOCOL - 1)],
    ['app_too_new', naming(PROTOCOL + 1)],
    ['app_too_new', firstRelease],
  ])('an app that is told %s keeps its work, and sends it after the update', async (code, network) => {
    const { phone, clinician, patient, draft } = await clinicWithDraft(server);
    phone.network = network;
    await phone.launch();
    await phone.engine.store.load([patient.id]);
    await phone.write('encounter.update', draft.id, { notes: 'Kept' });
    await phone.wait(60_000);
    await expect(phone.open(patient.id)).rejects.toMatchObject({ code });
    expect(phone.device.connection.state.getState()).toMatchObject({ online: true, mismatch: { code } });
    expect(phone.items.map(({ hold }) => hold)).toEqual([undefined]);
    expect(ok(await clinician.get(`/encounters/${draft.id}`)).notes).toBe('');

    phone.network = online;
    await phone.wait(10_000);
    await expect.poll(() => phone.items).toEqual([]);
    expect(phone.device.connection.state.getState().mismatch).toBeUndefined();
  });
});
