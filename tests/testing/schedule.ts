import { Refusal, signingDigest, sortedBy, type Chart, type Write } from '@dermomap/core';
import { expect } from 'vitest';
import { NotSaved } from '@/services/vault/vault';
import { seeded } from '../../apps/server/src/demo/drawing/random';
import { deactivate, reactivate, type TestPractice, type TestServer } from '../../apps/server/src/testing';
import { offline, problem, TestDevice, type Network } from './device';
import type { RestorableServer } from './restorable';

const STEPS = 24;

/** What a signature fixes: the reviewed content, and which rows are in the encounter. */
function signedContent(chart: Chart, id: string) {
  const { global_photos, close_ups, density_entries, score_entries } = chart;
  const rows = [...global_photos, ...close_ups, ...density_entries, ...score_entries];
  return [signingDigest(chart, id), rows.flatMap((row) => (row.encounter_id === id ? row.id : [])).sort()];
}

function inOrder(chart: Chart) {
  return Object.entries(chart)
    .map(([name, rows]) => [
      name,
      Array.isArray(rows) ? sortedBy<{ id: string }>(rows, ({ id }) => id) : rows,
    ])
    .sort();
}

/** One thing that a user does with the chart as their device shows it. Returns nothing when it does not apply. */
function act(phone: TestDevice, patient_id: string, random: () => number, label: string) {
  const pick = <Item>(items: Item[]) => items[Math.floor(random() * items.length)];
  const chart = phone.view(patient_id)?.chart;
  if (!chart) return undefined;
  const draft = pick(chart.encounters.filter(({ state }) => state === 'draft'));
  const signed = pick(chart.encounters.filter(({ state }) => state === 'signed'));
  const newEncounter = () => phone.add('encounter.create', { patient_id, date: '2026-03-02' });
  if (!draft) return newEncounter();
  const photo = pick(chart.global_photos.filter((row) => row.encounter_id === draft.id));
  const closeUp = pick(chart.close_ups.filter((row) => row.encounter_id === draft.id));
  const notes = () => phone.write('encounter.update', draft.id, { notes: label, seen_notes: draft.notes });
  const capture = () => phone.addPhoto(draft.id, pick(['vertex', 'left'] as const));
  return pick<() => Promise<unknown> | undefined>([
    newEncounter,
    notes,
    notes,
    capture,
    () => (photo ? phone.addCloseUp(draft.id, photo.id, photo.angle_code) : capture()),
    () => closeUp && phone.add('density.create', { closeup_id: closeUp.id, hairs_per_cm2: 100 }),
    () => phone.addScore(draft.id, photo && [photo.id]),
    () => phone.sign(patient_id, draft.id),
    () => phone.sign(patient_id, draft.id).then(() => phone.write('encounter.release', draft.id)),
    () => signed && phone.add('addendum.create', { encounter_id: signed.id, text: label }),
  ])!();
}

/**
 * Three devices work on one patient through a bad network. Afterwards nothing may be lost, doubled or in dispute.
 * A server that can be restored goes back to a backup on the way. Disks then stay roomy and nobody is deactivated,
 * since a device keeps no sent work in either case.
 */
export async function runSchedule(
  server: TestServer | RestorableServer,
  practice: TestPractice,
  seed: number,
) {
  const random = seeded(seed);
  const { clinician, staff } = practice;
  const patient = await clinician.addPatient();
  await clinician.addEncounter(patient);
  const users = [clinician, clinician, staff];
  const phones = await Promise.all(users.map((user) => TestDevice.signedIn(server, user)));
  const queued = new Map<string, Write>();
  const atSigning = new Map<string, unknown>();
  const echoes: (() => Promise<unknown>)[] = [];

  const watched: Network = async ({ url }, pass) => {
    const response = await pass();
    const id = /^\/encounters\/(.+)\/sign$/.exec(url)?.[1];
    if (id && response.ok && !atSigning.has(id)) {
      const chart = await clinician.chart(patient);
      if (chart.encounters.some((row) => row.id === id && row.state === 'signed'))
        atSigning.set(id, signedContent(chart, id));
    }
    return response;
  };
  const flaky =
    (chance: () => number): Network =>
    async (request, direct) => {
      const pass = () => watched(request, direct);
      const roll = chance();
      if (roll < 0.1) return offline(request, pass);
      if (roll < 0.2) return pass().then(() => offline(request, pass));
      if (roll < 0.25) return problem(503, 'busy');
      if (roll < 0.3) return pass().then(() => problem(502, 'bad_gateway'));
      if (roll > 0.96 && request.headers.authorization) return problem(401, 'token_expired');
      if (roll < 0.35) await pass();
      else if (roll < 0.4) echoes.push(pass);
      return pass();
    };

  const networks = phones.map((_, index) => flaky(seeded(seed * 4 + index + 1)));
  for (const [index, phone] of phones.entries()) {
    await phone.open(patient.id);
    phone.network = networks[index]!;
  }
  const watch = (phone: TestDevice) =>
    phone.engine.store.state.subscribe(({ items }) => {
      for (const { lane, key, write, hold } of items) {
        if (lane === 'record') queued.set(key, write);
        // Signing again takes the place of a refused signature and of the release behind it.
        if (hold && ['encounter.sign', 'encounter.release'].includes(write.kind)) queued.delete(key);
      }
    });
  phones.forEach(watch);

  /** Deactivates the staff member until their device has noticed. */
  async function suspend(phone: TestDevice) {
    const { network } = phone;
    await deactivate(server.services, staff.user.id, practice.id);
    phone.network = watched;
    // A request can join a refresh that the bad network is about to lose, so one may not be enough.
    const ask = () => phone.device.refreshAccount().catch(() => undefined);
    await expect
      .poll(() => ask().then(() => phone.state.ended), { interval: 1, timeout: 20_000 })
      .toBe('deactivated');
    await reactivate(server.services, staff.user.id, practice.id);
    phone.network = network;
  }

  const restores = 'restore' in server;
  const backUpAt = Math.floor(random() * 8);
  const restoreAt = backUpAt + 8 + Math.floor(random() * 8);
  /** The devices that have been offline since the restore. */
  const unaware = new Set<TestDevice>();

  /** The restore ends a sign-in whose tokens are newer than the backup. */
  async function meetRestoredServer(phone: TestDevice) {
    const index = phones.indexOf(phone);
    unaware.delete(phone);
    phone.network = watched;
    const settled = async () =>
      phone.state.status === 'signed_out' || phone.engine.api.get('/auth/me').then(Boolean, () => false);
    await expect.poll(settled, { interval: 1, timeout: 20_000 }).toBe(true);
    if (phone.state.status === 'signed_out') await phone.signIn(users[index]!);
    watch(phone);
    await phone.open(patient.id);
    phone.network = networks[index]!;
  }

  for (let step = 0; step < STEPS; step++) {
    if (restores && step === backUpAt) await server.backUp();
    if (restores && step === restoreAt) {
      for (const phone of phones) unaware.add(Object.assign(phone, { network: offline }));
      await server.restore();
      atSigning.clear();
    }
    const index = Math.floor(random() * phones.length);
    const [phone, roll] = [phones[index]!, random()];
    if (unaware.has(phone) && roll > 0.3) await meetRestoredServer(phone);
    if (roll < 0.58) {
      await act(phone, patient.id, random, `Step ${step}`)?.catch((error: unknown) => {
        if (!(error instanceof Refusal || error instanceof NotSaved)) throw error;
      });
    } else if (roll < 0.66) phone.network = phone.network === offline ? networks[index]! : offline;
    else if (roll < 0.75) await phone.wait(35_000);
    else if (roll < 0.83) await phone.open(patient.id).catch(() => undefined);
    else if (roll < 0.87) await echoes.shift()?.();
    else if (roll < 0.89) {
      if (phone.quota === Infinity && !restores) phone.fill(random() * 4_000);
      else phone.quota = Infinity;
    } else {
      phone.quota = Infinity;
      if (roll < 0.93) phone.secrets.tokens = undefined;
      else if (roll < 0.97 && users[index] === staff && !restores) await suspend(phone);
      await phone.launch();
      const cleared = phone.state.status === 'signed_out';
      if (cleared) await phone.signIn(users[index]!);
      watch(phone);
      await (cleared ? phone.open(patient.id).catch(() => undefined) : phone.engine.store.load([patient.id]));
    }
  }

  // Work on one device may wait for work on another, hence several rounds.
  for (const phone of unaware) await meetRestoredServer(phone);
  for (const phone of phones) Object.assign(phone, { network: watched, quota: Infinity });
  for (let before = '', now = 'start'; before !== now;) {
    for (const phone of phones) await phone.device.resume().then(() => phone.wait(0));
    [before, now] = [
      now,
      `${(await clinician.chart(patient)).revision} ${phones.map(({ items }) => items.length)}`,
    ];
  }
  for (const echo of echoes) await echo();
  const chart: Chart = await clinician.chart(patient);
  const left = phones.flatMap((phone) => phone.items);
  expect(left.filter((item) => !item.hold || item.lane === 'file')).toEqual([]);

  // The audit log says how often each write took effect. A release of what is released changes nothing.
  const stored = [...queued].flatMap(([key, write]) => (left.some((item) => item.key === key) ? [] : write));
  const events = await server.services.db
    .selectFrom('audit_events')
    .selectAll()
    .where('entity_id', 'in', [patient.id, ...[...queued.values()].map(({ id }) => id)])
    .execute();
  for (const { kind, id } of queued.values()) {
    const verb = kind.split('.')[1];
    const wanted = stored.filter((write) => write.kind === kind && write.id === id).length;
    const found = events.filter((event) => event.entity_id === id && event.action === verb).length;
    if (verb === 'release' && restores) continue;
    expect(found, `${kind} ${id}`).toBe(verb === 'release' ? Math.min(wanted, 1) : wanted);
  }
  expect(events.filter(({ action, detail }) => action === 'release' && detail.resent)).toEqual([]);

  // Notes may give way only to notes whose writer had seen them.
  const notes = stored.flatMap((write) => (write.kind === 'encounter.update' ? write.body : []));
  const readable = chart.encounters.flatMap((row) => [
    row.notes,
    ...row.overwritten_notes.map(({ text }) => text),
  ]);
  const accountedFor = [...readable, ...notes.map(({ seen_notes }) => seen_notes)];
  expect(notes.filter(({ notes: text }) => !accountedFor.includes(text))).toEqual([]);
  expect(
    [...chart.global_photos, ...chart.close_ups].filter((photo) => photo.upload_state !== 'stored'),
  ).toEqual([]);
  for (const { photo_ids, key } of left) {
    const { photos } = phones.find((phone) => phone.items.some((item) => item.key === key))!.engine;
    for (const id of photo_ids) expect(await photos.original(id), 'a held photo').toBeDefined();
  }
  for (const [id, content] of atSigning) expect(signedContent(chart, id)).toEqual(content);
  for (const phone of phones) {
    await phone.engine.fetcher.patient(patient.id);
    expect(inOrder(phone.view(patient.id).chart)).toEqual(inOrder(chart));
    phone.device.stop();
  }
  server.logs.length = 0;
  return {
    stored: stored.length,
    held: left.length,
    signed: atSigning.size,
    resent: events.filter(({ detail }) => detail.resent).length,
    replaced: readable.length - chart.encounters.length,
  };
}
