import { z } from 'zod';
import { angleCodeSchema, ANGLE_CODES } from '../../values/angles';
import { DAY_MS } from '../../values/dates';
import { calendarDate, freeText, idSchema } from '../../values/fields';
import { LIMITS } from '../../values/limits';
import { invalid, Refusal } from '../../values/refusal';
import { extraLabelInput, slotKey } from '../../values/slots';
import { countOf } from '../../values/wording';
import { addCheckIn, answersInput, hasAnswers } from '../check-in/answers';
import { newDraft } from '../encounter/writes';
import { refuseImpossibleDate } from '../ledger/dates';
import { removeDraft } from '../ledger/refile';
import { insertCurrent } from '../ledger/rivals';
import { newInEncounter, rule, type Step } from '../ledger/rule';
import { awaitingBytes, photoFileInput } from '../photo/file';
import { canTakeBack } from './handling';
import { addHomeSet, homeSetOf } from './sets';

/** The six angles, the labelled photos that a plan can ask for, and one of the patient's own choosing. */
const MOST_PHOTOS = ANGLE_CODES.length + LIMITS.homeLabels + 1;

const submission = {
  table: 'encounters',
  path: '/companion/patients/:patient_id/submissions/:id',
  permission: 'companion',
} as const;

const homePhotoInput = photoFileInput
  .extend({ id: idSchema, angle_code: angleCodeSchema.nullish(), label: extraLabelInput.nullish() })
  .refine((photo) => !photo.angle_code !== !photo.label, 'A photo has either an angle or a label.')
  .transform(({ angle_code = null, label = null, ...file }) => ({ ...file, angle_code, label }));

function refuseStranger({ actor, body, ledger }: Step<{ patient_id: string }>): void {
  if (!actor.companion_of.includes(body.patient_id)) throw ledger.notFound('patients');
}

function refuseOverDailyLimit({ ledger, body, now }: Step<{ patient_id: string; photos: unknown[] }>): void {
  const recent = ledger.where(
    'home_sets',
    (set) => set.patient_id === body.patient_id && Date.parse(now) - Date.parse(set.created_at) < DAY_MS,
  );
  // A check-in with no photo counts as one, so that there is a limit to those too.
  const count = (photos: unknown[]): number => Math.max(photos.length, 1);
  if (recent.reduce((sum, set) => sum + count(set.photo_ids), count(body.photos)) > LIMITS.homePhotosPerDay) {
    throw new Refusal(
      'daily_limit',
      `You can send ${LIMITS.homePhotosPerDay} photos in 24 hours. Please send these tomorrow.`,
    );
  }
}

/** A camera whose clock was never set gives a time that cannot be true. The photo then counts as having none. */
function credibleTime(
  { ledger, body, now }: Step<{ patient_id: string }>,
  time?: string,
): string | undefined {
  const born = ledger.get('patients', body.patient_id).birth_date;
  return time && time >= born && Date.parse(time) <= Date.parse(now) + DAY_MS ? time : undefined;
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
      /** What the photo of the patient's own choosing shows. */
      photo_note: freeText('Note', LIMITS.message).trim().optional(),
      answers: answersInput.optional(),
      photos: z
        .array(homePhotoInput)
        .max(MOST_PHOTOS, `A set has at most ${MOST_PHOTOS} photos.`)
        .refine(
          (photos) => new Set(photos.map(slotKey)).size === photos.length,
          'A set has one photo of each view.',
        )
        .default([]),
    }),
    refs: (body) => [{ table: 'patients', id: body.patient_id }],
    repeats(step) {
      refuseStranger(step);
      const { ledger, id, body } = step;
      const encounter = ledger.get('encounters', id);
      const sent = homeSetOf(ledger, id, body.patient_id)?.photo_ids;
      const same = (photo: (typeof body.photos)[number]): boolean =>
        (ledger.find('global_photos', photo.id) ?? photo).sha256 === photo.sha256;
      return (
        encounter.patient_id === body.patient_id &&
        encounter.patient_note === (body.patient_note ?? '') &&
        sent !== undefined &&
        body.photos.every((photo) => sent.includes(photo.id) && same(photo))
      );
    },
    describe: ({ photos = [], patient_note }) => ({
      title: photos.length > 0 ? `${countOf(photos.length, 'photo')} from home` : 'Check-in from home',
      content: patient_note,
    }),
    apply(step) {
      const { ledger, body, actor, now } = step;
      const { photos, answers = {}, patient_note = '', photo_note = '' } = body;
      refuseStranger(step);
      if (photos.length === 0 && !hasAnswers(answers))
        throw invalid({ field: 'photos', message: 'A set needs at least one photo or answer.' });
      refuseImpossibleDate(step, body.patient_id, 'date', 'Date', body.date);
      refuseOverDailyLimit(step);

      const encounter = { ...newDraft(step), source: 'patient', patient_note } as const;
      const photo_ids = photos.map((photo) => photo.id);
      ledger.insert('encounters', encounter);
      addHomeSet(ledger, encounter, { created_at: now, sent_by: actor.user_id, photo_ids, moved_from: null });
      addCheckIn(step, encounter, answers, photo_note);
      for (const { id, angle_code, label, ...file } of photos) {
        insertCurrent(ledger, 'global_photos', {
          ...newInEncounter(step, encounter),
          ...awaitingBytes({ ...file, captured_at: credibleTime(step, file.captured_at) }, now),
          id,
          angle_code,
          label,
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
      const [set, chart] = [homeSetOf(ledger, id, body.patient_id), ledger.chart(body.patient_id)];
      if (!set || !chart || encounter.patient_id !== body.patient_id) throw ledger.notFound('encounters');
      if (!canTakeBack(chart, set)) {
        throw new Refusal(
          'already_reviewed',
          'The clinic has already looked at these photos, so they stay in your record.',
        );
      }
      removeDraft(ledger, id);
      ledger.remove('home_sets', set.id);
    },
  }),
};
