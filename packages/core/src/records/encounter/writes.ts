import { z } from 'zod';
import { calendarDate, freeText, idSchema } from '../../values/fields';
import { LIMITS } from '../../values/limits';
import type { Encounter } from './schema';
import { Refusal } from '../../values/refusal';
import { digestOf } from './digest';
import { encounterTables, removeFromDraft } from '../ledger/refile';
import type { Ledger } from '../ledger/ledger';
import { draft, newInChart, noBody, refuseFuture, routesOf, rule, signed, type Step } from '../ledger/rule';

const routes = routesOf('encounters');
const notes = freeText('Notes', LIMITS.notes);
const date = calendarDate('Date');

export function newDraft(step: Step<{ patient_id: string; date: string }>): Encounter {
  return {
    ...newInChart(step, step.body.patient_id),
    date: step.body.date,
    clinician_id: null,
    source: 'clinic',
    state: 'draft',
    signed_at: null,
    signed_by_name: null,
    released: false,
    release_message: '',
    notes: '',
    overwritten_notes: [],
    patient_note: '',
    reviewed_at: null,
    retake_angles: [],
    retake_reason: '',
  };
}

export function removeDraft(ledger: Ledger, id: string): void {
  draft(ledger, id);
  for (const table of encounterTables(ledger)) {
    for (const row of ledger.where(table, (one) => one.encounter_id === id))
      removeFromDraft(ledger, table, row.id);
  }
  ledger.remove('encounters', id);
}

function refuseIfUploading(ledger: Ledger, encounterId: string): void {
  const waiting = (['global_photos', 'close_ups'] as const).flatMap((table) =>
    ledger.where(table, (photo) => photo.encounter_id === encounterId && photo.upload_state === 'queued'),
  );
  // A photo whose device is lost would otherwise hold the release for ever.
  const struck = ledger.where('addenda', () => true).map((addendum) => addendum.in_error_id);
  if (waiting.some((photo) => !struck.includes(photo.id))) {
    throw new Refusal('uploads_pending', 'This encounter can be released once all its photos have uploaded.');
  }
}

export const encounterWrites = {
  'encounter.create': rule({
    ...routes.create,
    permission: 'document',
    body: z.object({ patient_id: idSchema, date, notes: notes.optional() }),
    refs: (body) => [{ table: 'patients', id: body.patient_id }],
    describe: (body) => ({ title: 'New encounter', content: body.notes }),
    apply(step) {
      const clinician_id = step.actor.roles.includes('clinician') ? step.actor.user_id : null;
      step.ledger.insert('encounters', { ...newDraft(step), clinician_id, notes: step.body.notes ?? '' });
    },
  }),

  'encounter.update': rule({
    ...routes.update,
    permission: 'document',
    /** `seen_notes` is the text that the writer started from; anything else that it replaces is kept. */
    body: z.object({ date, notes, seen_notes: notes }).partial(),
    describe: (body) => ({
      title: 'notes' in body ? 'Encounter notes' : 'Encounter date',
      content: body.notes,
    }),
    apply({ ledger, id, body: { seen_notes, ...fields }, now }) {
      const encounter = draft(ledger, id);
      // Only a typed date: a new encounter's comes from the device's clock, which must not cost it the visit.
      refuseFuture('date', 'Date', fields.date, now);
      const accountedFor = ['', seen_notes, fields.notes, ...encounter.overwritten_notes];
      const unseen =
        fields.notes !== undefined && seen_notes !== undefined && !accountedFor.includes(encounter.notes);
      const overwritten_notes = unseen ? [...encounter.overwritten_notes, encounter.notes] : undefined;
      ledger.update('encounters', encounter, { ...fields, overwritten_notes });
    },
  }),

  'encounter.discard': rule({
    ...routes.remove,
    permission: 'curate',
    body: noBody,
    apply: ({ ledger, id }) => removeDraft(ledger, id),
  }),

  'encounter.sign': rule({
    ...routes.act('sign'),
    permission: 'assess',
    body: z.object({ digest: z.string().max(128).optional() }),
    describe: () => ({ title: 'Signature' }),
    apply({ ledger, id, body, actor, now }) {
      const encounter = draft(ledger, id);
      const chart = ledger.chart(encounter.patient_id);
      if (!chart) throw ledger.notFound('patients');
      if (body.digest !== undefined && body.digest !== digestOf(ledger.kinds, chart, id)) {
        throw new Refusal(
          'changed_since_review',
          'This encounter changed after you reviewed it. Look again, then sign.',
        );
      }
      for (const closeUp of chart.close_ups.filter((row) => row.encounter_id === id)) {
        const site = ledger.get('sites', closeUp.site_id);
        ledger.update('close_ups', closeUp, {
          signed_label: ledger.get('sites', site.merged_into ?? site.id).label,
        });
      }
      ledger.update('encounters', encounter, {
        state: 'signed',
        signed_at: now,
        clinician_id: actor.user_id,
        signed_by_name: actor.name,
        reviewed_at: encounter.source === 'patient' ? (encounter.reviewed_at ?? now) : null,
      });
    },
  }),

  'encounter.release': rule({
    ...routes.act('release'),
    permission: 'assess',
    body: z.object({ message: freeText('Message', LIMITS.message).trim().optional() }),
    describe: (body) => ({ title: 'Release to the companion', content: body.message }),
    apply({ ledger, id, body, side }) {
      const encounter = signed(ledger, id);
      if (ledger.where('addenda', (addendum) => addendum.in_error_id === id).length > 0) {
        throw new Refusal(
          'entered_in_error',
          'This encounter was entered in error, so it cannot be released.',
        );
      }
      if (side === 'server') refuseIfUploading(ledger, id);
      ledger.update('encounters', encounter, { released: true, release_message: body.message ?? '' });
    },
  }),

  'encounter.withdraw': rule({
    ...routes.act('withdraw'),
    permission: 'assess',
    body: noBody,
    describe: () => ({ title: 'Withdrawal from the companion' }),
    apply: ({ ledger, id }) => ledger.update('encounters', signed(ledger, id), { released: false }),
  }),
};
