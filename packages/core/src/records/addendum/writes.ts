import { z } from 'zod';
import { freeText, idSchema } from '../../values/fields';
import { LIMITS } from '../../values/limits';
import { invalid, Refusal } from '../../values/refusal';
import type { Ledger } from '../ledger/ledger';
import { encounterTables } from '../ledger/refile';
import { newInEncounter, routesOf, rule, signed } from '../ledger/rule';
import { correctionInput, correctScore } from '../score/writes';

export const addendumTextInput = freeText('Addendum', LIMITS.notes)
  .trim()
  .min(1, 'Addendum needs some text.');

function refuseStrayTarget(ledger: Ledger, encounterId: string, id: string): void {
  const inside = encounterTables(ledger).some(
    (table) => ledger.kinds[table].strikable && ledger.find(table, id)?.encounter_id === encounterId,
  );
  if (id !== encounterId && !inside) {
    throw invalid({
      field: 'in_error_id',
      message: 'What is marked as entered in error is not in this encounter.',
    });
  }
}

export const addendumWrites = {
  'addendum.create': rule({
    ...routesOf('addenda').create,
    permission: 'assess',
    body: z.object({
      encounter_id: idSchema,
      text: addendumTextInput,
      in_error_id: idSchema.nullish(),
      correction: correctionInput.optional(),
    }),
    refs: (body) => [{ table: 'encounters', id: body.encounter_id }],
    apply(step) {
      const { ledger, id, body, actor } = step;
      const encounter = signed(ledger, body.encounter_id);
      const in_error_id = body.in_error_id ?? null;
      if (in_error_id) refuseStrayTarget(ledger, encounter.id, in_error_id);
      const author = { author_id: actor.user_id, author_name: actor.name };
      ledger.insert('addenda', {
        ...newInEncounter(step, encounter),
        ...author,
        text: body.text,
        in_error_id,
      });
      if (!body.correction) return;

      const original = in_error_id && ledger.find('score_entries', in_error_id);
      if (!original || original.superseded) {
        throw invalid({
          field: 'correction',
          message: 'A correction needs the score that was entered in error.',
        });
      }
      const earlier = ledger.where('addenda', (row) => row.in_error_id === in_error_id).map((row) => row.id);
      if (ledger.where('score_entries', (row) => earlier.some((by) => by === row.addendum_id)).length > 0) {
        throw new Refusal(
          'entered_in_error',
          'That score already has a correction. Correct that one instead.',
        );
      }
      correctScore(step, original, body.correction, id);
    },
  }),
};
