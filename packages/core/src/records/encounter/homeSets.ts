import { z } from 'zod';
import { angleCodeSchema } from '../../values/angles';
import { countOf } from '../../values/wording';
import { DAY_MS } from '../../values/dates';
import { calendarDate, freeText, idSchema } from '../../values/fields';
import { LIMITS } from '../../values/limits';
import { invalid, Refusal } from '../../values/refusal';
import { awaitingBytes, photoFileInput } from '../photo/file';
import { newInEncounter, routesOf, rule, type Step } from '../ledger/rule';
import { insertCurrent } from '../ledger/rivals';
import { removeDraft } from '../ledger/refile';
import { newDraft } from './writes';

const submission = {
  table: 'encounters',
  path: '/companion/patients/:patient_id/submissions/:id',
  permission: 'companion',
} as const;

function refuseStranger({ ledger, actor, body }: Step<{ patient_id: string }>): void {
  if (!actor.companion_of.includes(body.patient_id)) throw ledger.notFound('patients');
}

function refuseOverDailyLimit({ ledger, body, now }: Step<{ patient_id: string; photos: unknown[] }>): void {
  const recent = ledger.where(
    'global_photos',
    (photo) =>
      photo.patient_id === body.patient_id &&
      photo.origin === 'patient' &&
      Date.parse(now) - Date.parse(photo.created_at) < DAY_MS,
  );
  if (recent.length + body.photos.length > LIMITS.homePhotosPerDay) {
    throw new Refusal(
      'daily_limit',
      `You can send ${LIMITS.homePhotosPerDay} photos in 24 hours. Please send these tomorrow.`,
    );
  }
}

export const homeSetWrites = {
  /** One write for the whole set, so that the clinic never sees half of one. */
  'home_set.send': rule({
    ...submission,
    method: 'PUT',
    action: 'create',
    body: z.object({
      patient_id: idSchema,
      date: calendarDate('Date'),
      patient_note: freeText('Note', LIMITS.message).trim().optional(),
      photos: z
        .array(photoFileInput.extend({ id: idSchema, angle_code: angleCodeSchema }))
        .min(1, 'A set needs at least one photo.')
        .max(6, 'A set has at most six photos.')
        .refine(
          (photos) => new Set(photos.map((photo) => photo.angle_code)).size === photos.length,
          'A set has one photo of each view.',
        ),
    }),
    refs: (body) => [{ table: 'patients', id: body.patient_id }],
    repeats(step) {
      refuseStranger(step);
      const { ledger, id, body } = step;
      const encounter = ledger.get('encounters', id);
      const sent = ledger.where(
        'global_photos',
        (photo) => photo.encounter_id === id && photo.origin === 'patient',
      );
      return (
        encounter.patient_id === body.patient_id &&
        encounter.patient_note === (body.patient_note ?? '') &&
        body.photos.every((photo) => sent.some((row) => row.id === photo.id && row.sha256 === photo.sha256))
      );
    },
    describe: (body) => ({
      title: `${countOf(body.photos.length, 'photo')} from home`,
      content: body.patient_note,
    }),
    apply(step) {
      const { ledger, body, now } = step;
      refuseStranger(step);
      refuseOverDailyLimit(step);
      const encounter = {
        ...newDraft(step),
        source: 'patient',
        patient_note: body.patient_note ?? '',
      } as const;
      ledger.insert('encounters', encounter);
      for (const photo of body.photos) {
        insertCurrent(ledger, 'global_photos', {
          ...newInEncounter(step, encounter),
          ...awaitingBytes(photo, now),
          id: photo.id,
          angle_code: photo.angle_code,
          label: null,
          origin: 'patient',
        });
      }
    },
  }),

  'home_set.take_back': rule({
    ...submission,
    method: 'DELETE',
    action: 'delete',
    body: z.object({ patient_id: idSchema }),
    describe: () => ({ title: 'Taking back home photos' }),
    apply(step) {
      const { ledger, id, body } = step;
      refuseStranger(step);
      const encounter = ledger.get('encounters', id);
      if (encounter.source !== 'patient' || encounter.patient_id !== body.patient_id)
        throw ledger.notFound('encounters');
      const clinicHasAdded =
        encounter.notes !== '' ||
        ledger.where('close_ups', (row) => row.encounter_id === id).length > 0 ||
        ledger.where('global_photos', (row) => row.encounter_id === id && row.origin === 'clinic').length > 0;
      if (encounter.reviewed_at || clinicHasAdded) {
        throw new Refusal(
          'already_reviewed',
          'The clinic has already looked at these photos, so they stay in your record.',
        );
      }
      removeDraft(ledger, id);
    },
  }),

  /** Like a release, a review stands outside the signed lock. */
  'home_set.review': rule({
    ...routesOf('encounters').act('review'),
    permission: 'assess',
    body: z
      .object({
        retake_angles: z.array(angleCodeSchema).max(6),
        retake_reason: freeText('Reason', LIMITS.message).trim(),
      })
      .partial(),
    describe: (body) => ({ title: 'Review of home photos', content: body.retake_reason }),
    apply({ ledger, id, body: { retake_angles = [], retake_reason = '' }, now }) {
      const encounter = ledger.get('encounters', id);
      if (encounter.source !== 'patient')
        throw invalid({ field: 'id', message: 'Only a home set can be reviewed.' });
      if (retake_angles.length > 0 && retake_reason === '') {
        throw invalid({
          field: 'retake_reason',
          message: 'Reason is required, so the patient knows what to change.',
        });
      }
      ledger.update('encounters', encounter, {
        reviewed_at: now,
        retake_angles: [...new Set(retake_angles)],
        retake_reason: retake_angles.length > 0 ? retake_reason : '',
      });
    },
  }),
};
