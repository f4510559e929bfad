import { randomUUID } from 'node:crypto';
import {
  HEADERS,
  PROTOCOL,
  signingDigest,
  type AngleCode,
  type Write,
  type WriteBody,
  type WriteKind,
} from '@dermomap/core';
import { Device, type Platform } from '@/services/device/device';
import type { LocalPhoto } from '@/services/sync/photos/photoStore';
import { asAddenda } from '@/services/sync/held/addenda';
import { fileWork } from '@/services/sync/held/filing';
import { noticesOf } from '@/services/sync/outbox/notices';
import { viewOf } from '@/services/sync/replica/view';
import type { Cipher, Disk, Keychain } from '@/services/vault/ports';
import { generateWebKey, webCipher } from '@/services/vault/webCipher';
import { startSession } from '../../apps/server/src/resources/accounts/sessions';
import { sha256Of, tinyJpeg, type Client } from '../../apps/server/src/testing/client';
import type { TestServer } from '../../apps/server/src/testing/server';

export interface Sent {
  method: string;
  url: string;
  headers: Record<string, string>;
}

/** Stands between a device and the server. `pass` delivers the request, each time it is called. */
export type Network = (request: Sent, pass: () => Promise<Response>) => Promise<Response>;

export const online: Network = (_request, pass) => pass();
export const offline: Network = () => Promise.reject(new TypeError('Network request failed'));

export function problem(status: number, code: string) {
  return Response.json(
    { type: 'about:blank', title: code, status, code, detail: `Test ${code}.` },
    { status, headers: { [HEADERS.protocol]: String(PROTOCOL) } },
  );
}

function bytesIn(...maps: Map<string, Uint8Array>[]) {
  return maps.flatMap((map) => [...map.values()]).reduce((sum, bytes) => sum + bytes.length, 0);
}

function memoryDisk(
  rows: Map<string, Uint8Array>,
  files: Map<string, Uint8Array>,
  quota: () => number,
): Disk {
  const makeRoom = (bytes: number) => {
    if (bytes > 0 && bytesIn(rows, files) + bytes > quota()) throw new Error('ENOSPC');
  };
  const names = (map: typeof rows, prefix: string) =>
    [...map.keys()].filter((name) => name.startsWith(prefix)).sort();
  return {
    rows: async (prefix) => names(rows, prefix).map((name) => [name, rows.get(name)!]),
    names: async (prefix) => names(rows, prefix),
    async commit(changes) {
      makeRoom(changes.reduce((sum, [, value]) => sum + (value?.length ?? 0), 0));
      for (const [name, value] of changes) {
        if (value) rows.set(name, value);
        else rows.delete(name);
      }
    },
    files: async (prefix) => names(files, prefix),
    readFile: async (name) => files.get(name),
    async writeFile(name, bytes) {
      makeRoom(bytes.length);
      files.set(name, bytes);
    },
    removeFile: async (name) => void files.delete(name),
  };
}

/** The app's real engine and encryption, on storage in memory, with timers that the test moves. */
export class TestDevice {
  readonly rows = new Map<string, Uint8Array>();
  readonly files = new Map<string, Uint8Array>();
  quota = Infinity;
  readonly disk = memoryDisk(this.rows, this.files, () => this.quota);
  readonly secrets: { key?: Cipher; tokens?: string } = {};
  readonly keychain: Keychain = {
    loadKey: async () => this.secrets.key,
    createKey: async () => (this.secrets.key = webCipher(await generateWebKey())),
    loadTokens: async () => this.secrets.tokens,
    saveTokens: async (tokens) => void (this.secrets.tokens = tokens),
  };
  readonly sent: Sent[] = [];
  network = online;
  clockError = 0;
  elapsed = 0;
  device!: Device;
  private timers = new Set<{ at: number; task: () => void }>();

  constructor(
    public server: TestServer,
    private readonly options: Partial<Platform> = {},
  ) {}

  static async signedIn(server: TestServer, client: Client, options?: Partial<Platform>) {
    const phone = new TestDevice(server, options);
    await phone.launch();
    await phone.signIn(client);
    return phone;
  }

  /** Opens the app, first closing it without warning if it is running. */
  async launch() {
    this.device?.stop();
    const timers = (this.timers = new Set());
    this.device = new Device({
      openDisk: async () => this.disk,
      keychain: this.keychain,
      newId: randomUUID,
      server: 'http://clinic.test',
      photoCacheBytes: 1_000_000,
      sentPhotoBytes: 1_000_000,
      mostCharts: 100,
      fetch: (url, init) => this.fetch(url.replace('http://clinic.test', ''), init),
      clock: () => Date.now() + this.clockError,
      schedule: (task, delayMs) => {
        const timer = { at: this.elapsed + delayMs, task };
        timers.add(timer);
        return () => void timers.delete(timer);
      },
      ...this.options,
    });
    await this.device.start();
  }

  async signIn({ user }: Client) {
    await this.device.startSession(await startSession(this.server.services, user.id));
  }

  get state() {
    return this.device.state.getState();
  }

  get engine() {
    return this.state.chosen!;
  }

  get items() {
    return this.engine.store.held.items;
  }

  get notices() {
    return noticesOf(this.items);
  }

  /** Files the first notice, under its own patient or another. */
  file(patientId?: string, notice = this.notices[0]!) {
    return fileWork(
      { ...this.engine, now: () => new Date().toISOString(), newId: randomUUID },
      notice,
      patientId,
    );
  }

  addendaFor(notice = this.notices[0]!) {
    return asAddenda(this.engine.store.held, notice, new Date().toISOString(), randomUUID);
  }

  /** Leaves this many bytes free. */
  fill(spare = 0) {
    this.quota = bytesIn(this.rows, this.files) + spare;
  }

  view(patientId: string) {
    return viewOf(this.engine.store.held, patientId)!;
  }

  /** What opening a patient's screen fetches. */
  async open(patientId: string) {
    if (this.engine.workspace.kind === 'clinic') await this.engine.fetcher.instruments();
    await this.engine.fetcher.patient(patientId);
    return this.view(patientId);
  }

  /** Lets time pass, running each timer as it falls due and sending what it makes due. */
  async wait(milliseconds: number) {
    const end = this.elapsed + milliseconds;
    for (;;) {
      await this.state.chosen?.outbox.send();
      const [next] = [...this.timers].sort((a, b) => a.at - b.at);
      if (!next || next.at > end) break;
      this.timers.delete(next);
      this.elapsed = next.at;
      next.task();
    }
    this.elapsed = end;
  }

  async reconnect() {
    this.network = online;
    await this.device.resume();
  }

  async write<Kind extends WriteKind>(
    kind: Kind,
    id: string,
    body = {} as WriteBody<Kind>,
    photos?: LocalPhoto[],
  ) {
    await this.engine.outbox.submit([{ kind, id, body } as Write], photos);
    return id;
  }

  add<Kind extends WriteKind>(kind: Kind, body: WriteBody<Kind>) {
    return this.write(kind, randomUUID(), body);
  }

  addPatient(chart_no = randomUUID().slice(0, 13), display_name = 'Test Patient') {
    return this.add('patient.create', { display_name, chart_no, birth_date: '1980-05-17', sex: 'female' });
  }

  async addPhoto(encounter_id: string, angle_code: AngleCode = 'vertex', file?: Buffer) {
    const [id, bytes] = [randomUUID(), file ?? (await tinyJpeg())];
    const body = { encounter_id, angle_code, sha256: sha256Of(bytes) };
    return this.write('global_photo.create', id, body, [{ id, bytes, preview: bytes }]);
  }

  async addCloseUp(encounter_id: string, global_photo_id: string, angle_code: AngleCode = 'vertex') {
    const [id, site_id, bytes] = [randomUUID(), randomUUID(), await tinyJpeg()];
    const body = { encounter_id, site_id, global_photo_id, x: 0.4, y: 0.6, sha256: sha256Of(bytes) };
    const new_site = { angle_code, label: 'Crown 1' };
    await this.write('close_up.create', id, { ...body, new_site }, [{ id, bytes, preview: bytes }]);
    return id;
  }

  addScore(encounter_id: string, evidence_ids: string[] = []) {
    const inputs = { vertex: 50, right: 20, left: 20, posterior: 10 };
    return this.add('score.create', { encounter_id, instrument_code: 'SALT', inputs, evidence_ids });
  }

  sign(patientId: string, encounterId: string) {
    return this.write('encounter.sign', encounterId, {
      digest: signingDigest(this.view(patientId).chart, encounterId),
    });
  }

  private fetch(url: string, { method = 'GET', headers, body }: RequestInit) {
    const request = { method, url, headers: (headers ?? {}) as Sent['headers'] };
    this.sent.push(request);
    return this.network(request, async () => {
      const payload = body instanceof Uint8Array ? Buffer.from(body) : (body as string | undefined);
      const { status, headers, bytes } = await this.server.transport({ ...request, payload });
      return new Response(status === 204 ? null : new Uint8Array(bytes), {
        status,
        headers: headers as Sent['headers'],
      });
    });
  }
}

/** A device that is signed in as the clinician and has a draft open, in a new practice. */
export async function clinicWithDraft(server: TestServer, options?: Partial<Platform>) {
  const practice = await server.newPractice();
  const { clinician } = practice;
  const patient = await clinician.addPatient();
  const draft = await clinician.addEncounter(patient);
  const phone = await TestDevice.signedIn(server, clinician, options);
  await phone.open(patient.id);
  return { practice, clinician, patient, draft, phone };
}

/** Holds back the reply to the first request that matches, until `release` is called. */
export function delayed(matches: (request: Sent) => boolean, rest = online) {
  let release!: () => void;
  let arrive!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  const arrived = new Promise<void>((resolve) => (arrive = resolve));
  let caught = false;
  const network: Network = async (request, pass) => {
    if (caught || !matches(request)) return rest(request, pass);
    caught = true;
    const response = await pass();
    arrive();
    return released.then(() => response);
  };
  return { network, arrived, release };
}
