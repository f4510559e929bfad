import { randomUUID } from 'node:crypto';
import { at, MEMBERS, type RouteEntry } from './scene';

// prettier-ignore
export const ROUTES: Record<string, RouteEntry> = {
  'POST /patient-imports/preview': [MEMBERS, at('/patient-imports/preview'), 415],
  'POST /patient-imports': [MEMBERS, () => ({
    url: '/patient-imports',
    body: { items: [{ display_name: 'Imported', chart_no: randomUUID(), birth_date: '1980-05-17', sex: 'male' }] },
  })],
};
