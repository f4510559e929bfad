import type { Role } from '@dermomap/core';
import { buildApp } from '../app';
import { readConfig } from '../platform/settings/config';
import { openServices, type Replacements, type Services } from '../platform/store/services';
import { insertLink, insertMembership, insertPractice, insertUser } from './accounts';
import { Client, type Transport } from './client';
import { newStorage, type Storage } from './storage';

/** A practice with a signed-in account of each role. Its clinician is the clinical lead. */
export async function newPractice(services: Services, transport: Transport, name?: string) {
  const id = await insertPractice(services, name);

  /** A new account with this role; or, given a client, one more membership for that account. */
  async function addMember(
    role: Role,
    options: { name?: string; clinical_lead?: boolean; as?: Client } = {},
  ) {
    const user = options.as?.user ?? (await insertUser(services, options.name ?? `Test ${role}`));
    const { clinical_lead = false } = options;
    await insertMembership(services, { practice_id: id, user_id: user.id, role, clinical_lead });
    return new Client(transport, user);
  }

  /** A new account linked to this patient; or, given a client, one more link for that account. */
  async function addCompanion(patient: { id: string }, as?: Client) {
    const user = as?.user ?? (await insertUser(services, 'Test companion'));
    await insertLink(services, { practice_id: id, user_id: user.id, patient_id: patient.id });
    return new Client(transport, user);
  }

  return {
    id,
    admin: await addMember('admin'),
    clinician: await addMember('clinician', { clinical_lead: true }),
    staff: await addMember('staff'),
    addMember,
    addCompanion,
  };
}

export interface TestServerOptions extends Replacements {
  /** More settings. */
  env?: Record<string, string>;
  /** Storage that the test made and will remove, for a restart or a second server. */
  storage?: Storage;
}

/** The real app on a real database and photo store, called without a socket. For one, use `app.listen`. */
export async function startTestServer({ env, storage: given, ...replacements }: TestServerOptions = {}) {
  const storage = given ?? (await newStorage());
  const logs: string[] = [];
  let ahead = 0;
  const services = await openServices(readConfig({ ...storage.env, LOG_LEVEL: 'info', ...env }), {
    clock: () => new Date(Date.now() + ahead),
    ...replacements,
  });
  const app = await buildApp(services, { write: (line) => logs.push(line) });
  await app.ready();

  const transport: Transport = async (call) => {
    const response = await app.inject({ ...call, method: call.method as 'GET' });
    return { status: response.statusCode, headers: response.headers, bytes: response.rawPayload };
  };

  return {
    app,
    services,
    storage,
    logs,
    transport,
    anonymous: new Client(transport),
    newPractice: (name?: string) => newPractice(services, transport, name),
    /** Moves the server's clock on. Tokens expire with it. */
    advance: (milliseconds: number) => void (ahead += milliseconds),
    async close() {
      await app.close();
      await services.photos.settled();
      await services.db.destroy();
      if (!given) await storage.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestPractice = Awaited<ReturnType<typeof newPractice>>;
