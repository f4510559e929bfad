import { z } from 'zod';
import { calendarDate, freeText, idSchema } from '../../values/fields';
import { LIMITS } from '../../values/limits';
import type { Encounter } from './schema';
import { Refusal } from '../../values/refusal';
import { digestOf } from './digest';
import { refileDraft, removeDraft } from '../ledger/refile';
import { refuseImpossibleDate } from '../ledger/dates';
import { utcInstant } from '../photo/file';
import { movingSites } from '../site/move';
import { mayDropNote, withNotes } from './notes';
import type { Ledger } from '../ledger/ledger';
import { draft, newInChart, noBody, routesOf, rule, signed, type Step } from '../ledger/rule';

const routes = routesOf('encounters');
const notes = freeText('Notes', LIMITS.notes);
const date = calendarDate('Date');

export function newDraft(step: Step<{ patient_id: string; date: string }>): Encounter {
  return blankDraft(newInChart(step, step.body.patient_id), step.body.date);
}

export function blankDraft(row: ReturnType<typeof newInChart>, date: string): Encounter {
  return {
    ...row,
    date,
    clinician_id: null,
    source: 'clinic',
    state: 'draft',
    signed_at: null,
    signed_device_at: null,
    signed_by_name: null,
    released: false,
    released_at: null,
    release_message: '',
    shared_shot_ids: [],
    notes: '',
    notes_author_id: null,
    notes_author_name: null,
    overwritten_notes: [],
    patient_note: '',
  };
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
      const { ledger, body, actor } = step;
      const encounter = {
        ...newDraft(step),
        clinician_id: actor.roles.includes('clinician') ? actor.user_id : null,
      };
      refuseImpossibleDate(step, body.patient_id, 'date', 'Date', body.date);
      ledger.insert('encounters', { ...encounter, ...withNotes(encounter, body.notes ?? '', '', actor) });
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
    apply(step) {
      const { ledger, id, body, actor } = step;
      const encounter = draft(ledger, id);
      refuseImpossibleDate(step, encounter.patient_id, 'date', 'Date', body.date);
      const written = body.notes !== undefined && withNotes(encounter, body.notes, body.seen_notes, actor);
      ledger.update('encounters', encounter, { date: body.date, ...written });
    },
  }),

  'encounter.drop_note': rule({
    ...routes.act('drop-note'),
    permission: 'document',
    body: z.object({ text: notes }),
    describe: () => ({ title: 'Removal of replaced notes' }),
    apply({ ledger, id, body, actor }) {
      const encounter = draft(ledger, id);
      const note = encounter.overwritten_notes.find(({ text }) => text === body.text);
      if (note && !mayDropNote(note, actor))
        throw new Refusal('forbidden', 'Only their author can remove replaced notes.');
      ledger.update('encounters', encounter, {
        overwritten_notes: encounter.overwritten_notes.filter((one) => one !== note),
      });
    },
  }),

  /** Moves a whole draft to another patient. */
  'encounter.refile': rule({
    ...routes.act('refile'),
    permission: 'document',
    body: z.object({ patient_id: idSchema }),
    refs: (body) => [{ table: 'patients', id: body.patient_id }],
    describe: () => ({ title: 'Refiled encounter' }),
    apply(step) {
      const { ledger, id, body, now } = step;
      const encounter = draft(ledger, id);
      if (body.patient_id === encounter.patient_id) return;
      refuseImpossibleDate(step, body.patient_id, 'patient_id', "The encounter's date", encounter.date);
      movingSites(ledger, () => refileDraft(ledger, encounter, body.patient_id, now));
    },
  }),

  'encounter.discard': rule({
    ...routes.remove,
    permission: 'curate',
    body: noBody,
    apply: ({ ledger, id, now }) => removeDraft(ledger, id, now),
  }),

  'encounter.sign': rule({
    ...routes.act('sign'),
    permission: 'assess',
    body: z.object({
      digest: z.string().max(128).optional(),
      device_time: utcInstant.optional(),
    }),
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
        ledger.update('sites', site, { former_sites: [] });
        ledger.update('close_ups', closeUp, {
          signed_label: ledger.get('sites', site.merged_into ?? site.id).label,
        });
      }
      ledger.update('encounters', encounter, {
        state: 'signed',
        signed_at: now,
        signed_device_at: body.device_time ?? null,
        clinician_id: actor.user_id,
        signed_by_name: actor.name,
      });
    },
  }),

  'encounter.release': rule({
    ...routes.act('release'),
    permission: 'assess',
    body: z.object({
      message: freeText('Message', LIMITS.message).trim().optional(),
      shared_shot_ids: z.array(idSchema).max(250).optional(),
    }),
    describe: (body) => ({ title: 'Release to the companion', content: body.message }),
    apply({ ledger, id, body: { message = '', shared_shot_ids = [] }, side, now }) {
      const encounter = signed(ledger, id);
      if (ledger.where('addenda', (addendum) => addendum.in_error_id === id).length > 0) {
        throw new Refusal(
          'entered_in_error',
          'This encounter was entered in error, so it cannot be released.',
        );
      }
      if (side === 'server') refuseIfUploading(ledger, id);
      ledger.update('encounters', encounter, {
        released: true,
        released_at: encounter.released && message === encounter.release_message ? undefined : now,
        release_message: message,
        shared_shot_ids,
      });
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
