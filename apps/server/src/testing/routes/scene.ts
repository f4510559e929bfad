import { fullRecord, ok, type TestServer } from '..';

export type Caller = 'admin' | 'clinician' | 'lead' | 'staff' | 'patient';

/** A practice with a full record, and an account of each kind. */
export async function newScene(server: TestServer) {
  const practice = await server.newPractice();
  const record = await fullRecord(practice);
  const { admin, staff, clinician: lead } = practice;
  const clinician = await practice.addMember('clinician');
  const callers = { admin, clinician, lead, staff, patient: record.companion };
  return { server, practice, callers, lead, ...record };
}

export type Scene = Awaited<ReturnType<typeof newScene>>;

export const silentMailer = { check: async () => undefined, send: async () => undefined };

export interface Sample {
  url: string;
  body?: unknown;
}

/** Who may call a route, and a call that works for each of them. Each use of `sample` makes what it needs anew. */
export type RouteEntry = [
  allowed: Caller[] | 'anyone',
  sample: (scene: Scene, caller: Caller) => Sample | Promise<Sample>,
  /** For a sample that cannot succeed, such as one with a made-up link: the status that it gets once let in. */
  status?: number,
];

export type Make<Made> = (scene: Scene) => Made | Promise<Made>;

export const at = (url: string) => () => ({ url });
/** A call on a row, whose id takes the place of the `*`. */
export const on = (url: string, row: Make<{ id: string }>, body?: object) => async (s: Scene) => ({
  url: url.replace('*', (await row(s)).id),
  body,
});

export const SIGNED_IN: Caller[] = ['admin', 'clinician', 'lead', 'staff', 'patient'];
export const MEMBERS: Caller[] = ['admin', 'clinician', 'lead', 'staff'];
export const CARE_TEAM: Caller[] = ['clinician', 'lead', 'staff'];
export const CLINICIANS: Caller[] = ['clinician', 'lead'];

/** Every route that the server describes, as `GET /patients/{id}`. */
export async function describedRoutes(server: TestServer) {
  const { paths } = ok(await server.anonymous.get('/openapi.json'));
  return Object.entries<object>(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      name: `${method.toUpperCase()} ${path}`,
      method: method.toUpperCase(),
      path,
      queryNames: (operation.parameters ?? [])
        .filter((it) => it.in === 'query')
        .map((it) => it.name) as string[],
    })),
  );
}
