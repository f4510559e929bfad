type Query = Record<string, string | number | undefined>;

/** Links hold ids and codes only: browsers keep them in their history. */
function link(path: string, query: Query = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

const patient = (patientId: string): string => `/patients/${patientId}`;
const encounter = (patientId: string, encounterId: string): string =>
  `${patient(patientId)}/encounters/${encounterId}`;

/** The address of every screen, for `router.push` and `Redirect`. */
export const routes = {
  start: (): string => '/',
  signIn: (query?: Query): string => link('/sign-in', query),
  setup: (query?: Query): string => link('/setup', query),
  invite: (query?: Query): string => link('/invite', query),
  magic: (query?: Query): string => link('/magic', query),
  confirmEmail: (): string => '/confirm-email',
  stopReminders: (): string => '/stop-reminders',
  switchWorkspace: (): string => '/switch',
  sync: (): string => '/sync',

  patients: (): string => '/patients',
  review: (): string => '/review',
  admin: (): string => '/admin',
  audit: (query?: Query): string => link('/admin/audit', query),
  restore: (): string => '/admin/restore',
  deletedPatients: (): string => '/admin/deleted',
  settings: (): string => '/settings',
  instruments: (): string => '/instruments',
  instrument: (code: string): string => `/instruments/${code}`,

  newPatient: (): string => '/patients/new',
  importPatients: (): string => '/patients/import',
  patient,
  importPhotos: (patientId: string): string => `${patient(patientId)}/old-photos`,
  editPatient: (patientId: string): string => `${patient(patientId)}/edit`,
  site: (patientId: string, siteId: string): string => `${patient(patientId)}/sites/${siteId}`,
  compare: (patientId: string, query?: Query): string => link(`${patient(patientId)}/compare`, query),
  trend: (patientId: string, code: string, query?: Query): string =>
    link(`${patient(patientId)}/trend/${code}`, query),
  report: (patientId: string, query?: Query): string => link(`${patient(patientId)}/report`, query),

  encounter,
  sign: (patientId: string, encounterId: string): string => `${encounter(patientId, encounterId)}/sign`,
  addendum: (patientId: string, encounterId: string, query?: Query): string =>
    link(`${encounter(patientId, encounterId)}/addendum`, query),
  capture: (patientId: string, encounterId: string, angle: string, query?: Query): string =>
    link(`${encounter(patientId, encounterId)}/capture/${angle}`, query),
  map: (patientId: string, encounterId: string, angle: string, query?: Query): string =>
    link(`${encounter(patientId, encounterId)}/map/${angle}`, query),
  newCloseUp: (patientId: string, encounterId: string, query?: Query): string =>
    link(`${encounter(patientId, encounterId)}/close-ups/new`, query),
  closeUp: (patientId: string, encounterId: string, closeUpId: string): string =>
    `${encounter(patientId, encounterId)}/close-ups/${closeUpId}`,
  score: (patientId: string, encounterId: string, code: string, query?: Query): string =>
    link(`${encounter(patientId, encounterId)}/score/${code}`, query),
  release: (patientId: string, encounterId: string): string => `${encounter(patientId, encounterId)}/release`,
  reviewSet: (patientId: string, setId: string): string => `${encounter(patientId, setId)}/review`,

  checkIn: (): string => '/check-in',
  home: (): string => '/home',
  progress: (query?: Query): string => link('/progress', query),
  photos: (): string => '/photos',
  profile: (): string => '/profile',
  visit: (visitId: string): string => `/visits/${visitId}`,
  homeSet: (setId: string): string => `/sets/${setId}`,
  homePhotos: (query?: Query): string => link('/home-photos', query),
};
