import { randomUUID } from 'node:crypto';
import { date, person, deleted, create, patient } from './records';
import { at, CARE_TEAM, MEMBERS, on, SIGNED_IN, type RouteEntry } from './scene';

// prettier-ignore
export const ROUTES: Record<string, RouteEntry> = {
  'GET /angles': [SIGNED_IN, at('/angles')],
  'GET /roster': [MEMBERS, at('/roster')],
  'GET /patients': [MEMBERS, at('/patients')],
  'GET /patients/{id}': [MEMBERS, on('/patients/*', patient)],
  'GET /patients/{id}/chart': [CARE_TEAM, on('/patients/*/chart', patient)],
  'GET /patients/{id}/chart/changes': [CARE_TEAM, on('/patients/*/chart/changes?since=0', patient)],
  'PUT /patients/{id}': [MEMBERS, create('patients', () => ({ display_name: 'Test', chart_no: randomUUID(), birth_date: date, sex: 'male' }))],
  'PATCH /patients/{id}': [MEMBERS, on('/patients/*', patient, { sex: 'other' })],
  'DELETE /patients/{id}': [['admin'], on('/patients/*', person)],
  'POST /patients/{id}/restore': [['admin'], on('/patients/*/restore', deleted)],
};
