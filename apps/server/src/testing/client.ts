import { createHash, randomUUID } from 'node:crypto';
import { requestFor, type AngleCode, type Write, type WriteBody, type WriteKind } from '@dermomap/core';
import sharp from 'sharp';

export interface Call {
  method: string;
  url: string;
  headers: Record<string, string>;
  payload?: string | Buffer | FormData;
}

export interface Answer {
  status: number;
  headers: Record<string, unknown>;
  bytes: Buffer;
  /** The parsed JSON, if it is JSON. */
  body: ReturnType<typeof JSON.parse>;
}

export type Transport = (call: Call) => Promise<Omit<Answer, 'body'>>;
type Headers = Call['headers'];

export function overHttp(origin: string): Transport {
  return async ({ url, payload, ...call }) => {
    const response = await fetch(origin + url, { ...call, body: payload as BodyInit, redirect: 'manual' });
    const bytes = Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: Object.fromEntries(response.headers), bytes };
  };
}

export const sha256Of = (bytes: Buffer) => createHash('sha256').update(bytes).digest('hex');

let made = 0;

/** A small JPEG, unlike any other that this process makes. */
export function tinyJpeg() {
  made += 1;
  const background = { r: (made * 37) % 256, g: (made * 11) % 256, b: (made >> 5) % 256 };
  return sharp({ create: { width: 48, height: 32, channels: 3, background } })
    .jpeg({ quality: 95 })
    .toBuffer();
}

export function uploadForm(photoId: string, bytes: Buffer) {
  const form = new FormData();
  form.set('photo_id', photoId);
  form.set('file', new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

/** The answer's body, when the test only needs the call to have worked. */
export function ok(answer: Answer) {
  if (answer.status >= 300) throw new Error(`Expected success, got ${answer.status}: ${answer.bytes}`);
  return answer.body;
}

/** Calls the API as one account. The plain methods give any answer; the `add` ones throw unless they succeed. */
export class Client {
  constructor(
    readonly transport: Transport,
    readonly user = { id: '', name: '', email: '', token: '' },
    readonly headers: Headers = {},
  ) {}

  /** The same account, sending these headers with every call. */
  with(headers: Headers) {
    return new Client(this.transport, this.user, { ...this.headers, ...headers });
  }

  /** A string, Buffer or FormData is sent as it is, and anything else as JSON. */
  async send(method: string, url: string, body?: unknown, headers: Headers = {}): Promise<Answer> {
    const raw =
      body === undefined || typeof body === 'string' || Buffer.isBuffer(body) || body instanceof FormData;
    const answer = await this.transport({
      method,
      url,
      payload: raw ? body : JSON.stringify(body),
      headers: {
        ...(this.user.token && { authorization: `Bearer ${this.user.token}` }),
        ...(!raw && { 'content-type': 'application/json' }),
        ...this.headers,
        ...headers,
      },
    });
    const isJson = String(answer.headers['content-type']).includes('json');
    return { ...answer, body: isJson ? JSON.parse(answer.bytes.toString()) : undefined };
  }

  get = (url: string, headers?: Headers) => this.send('GET', url, undefined, headers);
  delete = (url: string, headers?: Headers) => this.send('DELETE', url, undefined, headers);
  put = (url: string, body?: unknown, headers?: Headers) => this.send('PUT', url, body, headers);
  patch = (url: string, body?: unknown, headers?: Headers) => this.send('PATCH', url, body, headers);
  post = (url: string, body?: unknown, headers?: Headers) => this.send('POST', url, body, headers);

  write<Kind extends WriteKind>(kind: Kind, id: string, body = {} as WriteBody<Kind>, key?: string) {
    const call = requestFor({ kind, id, body } as Write);
    return this.send(call.method, call.path, call.body, key ? { 'idempotency-key': key } : {});
  }

  async add<Kind extends WriteKind>(kind: Kind, body: WriteBody<Kind>) {
    return ok(await this.write(kind, randomUUID(), body));
  }

  upload(photoId: string, bytes: Buffer, url = '/media') {
    return this.post(url, uploadForm(photoId, bytes));
  }

  addPatient(fields: Partial<WriteBody<'patient.create'>> = {}) {
    const usual = { display_name: 'Test Patient', birth_date: '1980-05-17', sex: 'female' } as const;
    return this.add('patient.create', { ...usual, chart_no: randomUUID().slice(0, 13), ...fields });
  }

  addEncounter(patient: { id: string }, fields: Partial<WriteBody<'encounter.create'>> = {}) {
    return this.add('encounter.create', { patient_id: patient.id, date: '2026-03-02', ...fields });
  }

  /** Uploads the bytes too, unless `upload` is false. The record comes back with its `bytes`. */
  async addPhoto(encounter: { id: string }, options: PhotoOptions & { angle?: AngleCode } = {}) {
    const { angle = 'vertex', bytes = await tinyJpeg(), upload } = options;
    const body = { encounter_id: encounter.id, angle_code: angle, sha256: sha256Of(bytes) };
    return this.filled(await this.add('global_photo.create', body), bytes, upload);
  }

  /** Pins a close-up to a global photo, at a new site unless one is given. */
  async addCloseUp(
    photo: { id: string; patient_id: string; encounter_id: string; angle_code: AngleCode },
    options: PhotoOptions & { site_id?: string } = {},
  ) {
    const { id, patient_id, encounter_id, angle_code } = photo;
    const { bytes = await tinyJpeg(), upload } = options;
    const site_id =
      options.site_id ?? (await this.add('site.create', { patient_id, angle_code, label: 'Crown 1' })).id;
    const body = { encounter_id, site_id, global_photo_id: id, x: 0.4, y: 0.6, sha256: sha256Of(bytes) };
    return this.filled(await this.add('close_up.create', body), bytes, upload);
  }

  /** SALT 29.6. */
  addScore(encounter: { id: string }, fields: Partial<WriteBody<'score.create'>> = {}) {
    const inputs = { vertex: 50, right: 20, left: 20, posterior: 10 };
    return this.add('score.create', {
      encounter_id: encounter.id,
      instrument_code: 'SALT',
      inputs,
      ...fields,
    });
  }

  /** As a patient: a set of one photo. Returns the receipt, and the photo with its `bytes`. */
  async addHomeSet(patient: { id: string }, options: PhotoOptions & { patient_note?: string } = {}) {
    const { bytes = await tinyJpeg(), upload, patient_note } = options;
    const photos = [{ id: randomUUID(), angle_code: 'vertex' as const, sha256: sha256Of(bytes) }];
    const set = await this.add('home_set.send', {
      patient_id: patient.id,
      date: '2026-04-01',
      patient_note,
      photos,
    });
    const url = `/companion/patients/${patient.id}/submissions/${set.id}/media`;
    return { ...set, photo: await this.filled(set.photos[0], bytes, upload, url) };
  }

  async sign(encounter: { id: string }) {
    return ok(await this.write('encounter.sign', encounter.id));
  }

  async signAndRelease(encounter: { id: string }, message?: string) {
    await this.sign(encounter);
    return ok(await this.write('encounter.release', encounter.id, { message }));
  }

  async chart(patient: { id: string }) {
    return ok(await this.get(`/patients/${patient.id}/chart`));
  }

  private async filled(record: Answer['body'], bytes: Buffer, upload = true, url?: string) {
    if (!upload) return { ...record, bytes };
    return { ...record, ...ok(await this.upload(record.id, bytes, url)), upload_state: 'stored', bytes };
  }
}

interface PhotoOptions {
  bytes?: Buffer;
  upload?: boolean;
}
