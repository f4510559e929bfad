import { z } from 'zod';
import { calendarDate, line } from '../../values/fields';
import { LIMITS } from '../../values/limits';
import { DAY_MS } from '../../values/dates';
import { invalid } from '../../values/refusal';
import type { Ledger } from '../ledger/ledger';
import { sexSchema, type Patient } from './schema';
import { chartNumberKey } from '../../values/search';
import { noBody, refuseFuture, routesOf, rule } from '../ledger/rule';

const routes = routesOf('patients');

export const patientInput = z.object({
  display_name: line('Name', LIMITS.shortText),
  chart_no: line('Chart number', 40).refine(
    (chartNo) => chartNo === '' || chartNumberKey(chartNo) !== '',
    'Chart number needs a letter or a digit.',
  ),
  birth_date: calendarDate('Date of birth'),
  sex: sexSchema,
});

function nameAndNumber({ display_name, chart_no }: Partial<z.output<typeof patientInput>>): string {
  return [display_name, chart_no].filter(Boolean).join(', ');
}

/** A date that is already before the birth does not count: it must not block a correction that it is no part of. */
function refuseBirthAfterRecord(ledger: Ledger, patient: Patient, born: string): void {
  const struck = new Set(ledger.where('addenda', () => true).map((addendum) => addendum.in_error_id));
  const precedes = (date: string, birth: string): boolean => Date.parse(date) < Date.parse(birth) - DAY_MS;
  const overtaken = ledger.chartTables
    .flatMap((table) => ledger.where(table, (row) => row.patient_id === patient.id && !struck.has(row.id)))
    .flatMap((row) => Object.entries(row).filter(([field]) => field === 'date' || field === 'start_date'))
    .some(([, date]) => precedes(String(date), born) && !precedes(String(date), patient.birth_date));
  // It names no date, since an admin may edit a patient and sees nothing clinical.
  const message = 'Date of birth cannot be after a visit or anything else in this record.';
  if (overtaken) throw invalid({ field: 'birth_date', message });
}

export const patientWrites = {
  'patient.create': rule({
    ...routes.create,
    permission: 'demographics',
    body: patientInput,
    describe: (body) => ({ title: 'New patient', content: nameAndNumber(body) }),
    apply({ ledger, id, body, actor, now }) {
      refuseFuture('birth_date', 'Date of birth', body.birth_date, now);
      ledger.insert('patients', {
        ...body,
        id,
        practice_id: actor.practice_id,
        created_at: now,
        companion_user_id: null,
        home_interval_days: null,
        home_angles: [],
        deleted_at: null,
      });
    },
  }),

  'patient.update': rule({
    ...routes.update,
    permission: 'demographics',
    body: patientInput.partial(),
    describe: (body) => ({ title: 'Patient details', content: nameAndNumber(body) }),
    apply({ ledger, id, body, now }) {
      refuseFuture('birth_date', 'Date of birth', body.birth_date, now);
      const patient = ledger.get('patients', id);
      if (body.birth_date) refuseBirthAfterRecord(ledger, patient, body.birth_date);
      ledger.update('patients', patient, body);
    },
  }),

  'patient.delete': rule({
    ...routes.remove,
    permission: 'administer',
    body: noBody,
    apply: ({ ledger, id, now }) =>
      ledger.update('patients', ledger.get('patients', id), { deleted_at: now }),
  }),

  'patient.restore': rule({
    ...routes.act('restore'),
    permission: 'administer',
    body: noBody,
    apply({ ledger, id }) {
      const patient = ledger.find('patients', id);
      if (!patient) throw ledger.notFound('patients');
      ledger.update('patients', patient, { deleted_at: null });
    },
  }),
};
