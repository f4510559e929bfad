import { z } from 'zod';
import { angleCodeSchema } from '../../values/angles';
import { idSchema } from '../../values/fields';
import { invalid } from '../../values/refusal';
import { extraLabelInput, slotKey, type Slot } from '../../values/slots';
import { closeUpsMovingWith } from '../close-up/moving';
import type { Move, Refiling } from '../ledger/kind';
import type { Ledger } from '../ledger/ledger';
import { moving, refile, removeFromDraft, type Moving } from '../ledger/refile';
import { insertCurrent, makingCurrent } from '../ledger/rivals';
import { draft, newInEncounter, noBody, routesOf, rule } from '../ledger/rule';
import { awaitingBytes, photoFileInput } from '../photo/file';
import { shotsToMove, whereabouts, withIdsInput } from '../photo/shots';
import { movingSites } from '../site/move';
import type { GlobalPhoto } from './schema';

const routes = routesOf('global_photos');
const slotInput = z.object({ angle_code: angleCodeSchema.nullish(), label: extraLabelInput.nullish() });

/** The slot that a body names, or else `unchanged`. */
function slotIn({ angle_code, label }: z.output<typeof slotInput>, unchanged?: Slot): Required<Slot> {
  const slot = angle_code || label ? { angle_code, label } : unchanged;
  if (!slot || (angle_code && label)) {
    throw invalid({ field: 'angle_code', message: 'A photo needs an angle or a label, and not both.' });
  }
  return { angle_code: slot.angle_code ?? null, label: slot.label ?? null };
}

function shotsBeside(ledger: Ledger, photo: GlobalPhoto): GlobalPhoto[] {
  const key = slotKey(photo);
  return ledger.where(
    'global_photos',
    (row) => row.encounter_id === photo.encounter_id && slotKey(row) === key,
  );
}

/** Shots of one slot, and their close-ups. */
function withCloseUps(ledger: Ledger, photo: GlobalPhoto, going: GlobalPhoto[], move: Move): Moving[] {
  const chart = ledger.chart(photo.patient_id);
  const closeUps = chart
    ? closeUpsMovingWith(chart, going, move.target, (move.slot ?? photo).angle_code)
    : [];
  return [...moving('global_photos', going, move), ...moving('close_ups', closeUps, move)];
}

function diverted(...asked: Parameters<Required<Refiling<object>>['divert']>): Move['target'] | undefined {
  const [{ chartTables, kinds }] = asked;
  return chartTables.flatMap((table) => kinds[table].refiling.divert?.(...asked) ?? [])[0];
}

export const globalPhotoWrites = {
  'global_photo.create': rule({
    ...routes.create,
    permission: 'document',
    body: photoFileInput.extend({ encounter_id: idSchema, ...slotInput.shape }),
    refs: (body) => [{ table: 'encounters', id: body.encounter_id }],
    apply(step) {
      const { ledger, body, now } = step;
      insertCurrent(ledger, 'global_photos', {
        ...newInEncounter(step, draft(ledger, body.encounter_id)),
        ...awaitingBytes(body, now),
        ...slotIn(body),
        origin: 'clinic',
      });
    },
  }),

  /** Moves a photo, with its other shots and close-ups, to another slot or draft, which may be another patient's. */
  'global_photo.refile': rule({
    ...routes.update,
    permission: 'document',
    body: slotInput.extend({ encounter_id: idSchema.optional(), with_ids: withIdsInput }),
    refs: (body) => (body.encounter_id ? [{ table: 'encounters', id: body.encounter_id }] : []),
    describe: () => ({ title: 'Refiled photo' }),
    apply({ ledger, id, body, now }) {
      const photo = ledger.get('global_photos', id);
      draft(ledger, photo.encounter_id);
      const named = draft(ledger, body.encounter_id ?? photo.encounter_id);
      const slot = slotIn(body, photo);
      const leaves = named.id !== photo.encounter_id;
      const turns = slotKey(slot) !== slotKey(photo);
      if (!leaves && !turns) return;
      const goingTo = ({ id }: Move['target']): GlobalPhoto[] =>
        shotsToMove(photo, shotsBeside(ledger, photo), whereabouts(id, slotKey(slot)), body.with_ids);
      const fromHome = leaves ? goingTo(named).find(({ origin }) => origin === 'patient') : undefined;
      const target = (fromHome && diverted(ledger, fromHome, named, now)) ?? named;
      const move = { target, slot: turns ? slot : undefined, leaves, now };
      movingSites(ledger, () => refile(ledger, withCloseUps(ledger, photo, goingTo(target), move)));
    },
  }),

  /** Two slots of one draft change places, each with all its shots and close-ups. */
  'global_photo.swap': rule({
    ...routes.act('swap'),
    permission: 'document',
    /** `to` is where the photo ends up, so that two people who mend one mistake do not undo each other. */
    body: z.object({ with_id: idSchema, to: slotInput.optional() }),
    refs: (body) => [{ table: 'global_photos', id: body.with_id }],
    describe: () => ({ title: 'Swapped photos' }),
    apply({ ledger, id, body, now }) {
      const [one, other] = [ledger.get('global_photos', id), ledger.get('global_photos', body.with_id)];
      const target = draft(ledger, one.encounter_id);
      if (other.encounter_id !== target.id || slotKey(one) === slotKey(other)) {
        throw invalid({
          field: 'with_id',
          message: 'A photo swaps only with one of another angle in its encounter.',
        });
      }
      if (body.to && slotKey(slotIn(body.to)) === slotKey(one)) return;
      const crossing = (from: GlobalPhoto, to: GlobalPhoto): Moving[] =>
        withCloseUps(ledger, from, shotsBeside(ledger, from), {
          target,
          slot: slotIn(to),
          leaves: false,
          now,
        });
      movingSites(ledger, () => refile(ledger, [...crossing(one, other), ...crossing(other, one)]));
    },
  }),

  'global_photo.make_current': makingCurrent('global_photos'),

  'global_photo.delete': rule({
    ...routes.remove,
    permission: 'curate',
    body: noBody,
    apply: ({ ledger, id }) => removeFromDraft(ledger, 'global_photos', id),
  }),
};
