import { z } from 'zod';
import { idSchema } from '../../values/fields';
import { hashOf } from '../../values/hash';
import { currentVersion, findVersion, isUsable, type Instrument } from '../../instruments/definitions/schema';
import { readInputs, resultOf } from '../../instruments/engine';
import type { ScoreEntry } from './schema';
import { invalid, Refusal } from '../../values/refusal';
import { draft, newInEncounter, noBody, routesOf, rule, type Step, type WriteContext } from '../ledger/rule';
import { removeFromDraft } from '../ledger/refile';
import { insertCurrent } from '../ledger/rivals';

const routes = routesOf('score_entries');
const name = z.string().max(60);
const photoIds = z.array(idSchema).max(250);

/** Values are checked against the definition, so that each refusal carries the item's name. */
export const inputsInput = z.record(name, z.unknown(), 'Inputs must be an object of item ids and values.');
export const instrumentInput = z.object({ instrument_code: name, instrument_version: name.optional() });

const evidenceInput = z
  .object({ evidence_ids: photoIds, evidence_by_item: z.record(name, photoIds) })
  .partial();
type Evidence = Pick<ScoreEntry, 'evidence_ids' | 'evidence_by_item'>;

export function usableInstrument(
  { instruments }: WriteContext,
  named: z.infer<typeof instrumentInput>,
): Instrument {
  const { instrument_code: code, instrument_version: version } = named;
  const instrument = version ? findVersion(instruments, code, version) : currentVersion(instruments, code);
  if (!instrument) {
    const wanted = version ? `${code} version ${version}` : code;
    throw invalid({ field: 'instrument_code', message: `This practice has no instrument ${wanted}.` });
  }
  if (!isUsable(instrument)) {
    throw new Refusal(
      'instrument_not_approved',
      `${instrument.name} needs the clinical lead's approval first.`,
    );
  }
  return instrument;
}

type Rating = Pick<ScoreEntry, 'inputs' | 'result' | 'entered_by' | 'entered_by_name' | 'entered_at'>;

/** The inputs, the result worked out from them, and who answers for it. */
export function rating(
  { actor, now }: WriteContext,
  instrument: Instrument,
  typed: Record<string, unknown>,
): Rating {
  const inputs = readInputs(instrument, typed);
  const result = resultOf(instrument, inputs);
  return { inputs, result, entered_by: actor.user_id, entered_by_name: actor.name, entered_at: now };
}

function checkedEvidence(
  { ledger }: Step<unknown>,
  instrument: Instrument,
  encounterId: string,
  sent: Partial<Evidence>,
): Evidence {
  const byItem = Object.entries(sent.evidence_by_item ?? {}).filter(([, ids]) => ids.length > 0);
  for (const [itemId] of byItem) {
    if (!instrument.items.some((item) => item.id === itemId)) {
      throw invalid({
        field: `evidence_by_item.${itemId}`,
        message: `${instrument.name} has no item "${itemId}".`,
      });
    }
  }
  const evidence_ids = [...new Set([...(sent.evidence_ids ?? []), ...byItem.flatMap(([, ids]) => ids)])];
  for (const id of evidence_ids) {
    const photo = ledger.find('global_photos', id) ?? ledger.find('close_ups', id);
    if (photo?.encounter_id !== encounterId) {
      throw invalid({ field: 'evidence_ids', message: 'A supporting photo is not in this encounter.' });
    }
    if (photo.upload_state === 'failed') {
      throw invalid({
        field: 'evidence_ids',
        message: 'A photo whose file was refused cannot support a score.',
      });
    }
  }
  return { evidence_ids, evidence_by_item: Object.fromEntries(byItem) };
}

/** Sending only `evidence_ids` keeps each remaining photo's items. */
function evidenceAfterEdit(entry: ScoreEntry, sent: Partial<Evidence>): Evidence {
  const evidence_ids = sent.evidence_ids ?? entry.evidence_ids;
  const kept = Object.entries(entry.evidence_by_item).map(([item, ids]) => [
    item,
    ids.filter((id) => evidence_ids.includes(id)),
  ]);
  return { evidence_ids, evidence_by_item: sent.evidence_by_item ?? Object.fromEntries(kept) };
}

export const scoreWrites = {
  'score.create': rule({
    ...routes.create,
    permission: 'assess',
    body: instrumentInput.extend({ encounter_id: idSchema, inputs: inputsInput, ...evidenceInput.shape }),
    refs: (body) => [{ table: 'encounters', id: body.encounter_id }],
    repeats(step) {
      const { ledger, id, body } = step;
      const entry = ledger.get('score_entries', id);
      if (entry.encounter_id !== body.encounter_id || entry.instrument_code !== body.instrument_code)
        return false;
      const instrument = usableInstrument(step, entry);
      const evidence = checkedEvidence(step, instrument, entry.encounter_id, body);
      return hashOf({ ...entry, ...evidence, inputs: readInputs(instrument, body.inputs) }) === hashOf(entry);
    },
    apply(step) {
      const { ledger, body, now } = step;
      const encounter = draft(ledger, body.encounter_id);
      const instrument = usableInstrument(step, body);
      insertCurrent(ledger, 'score_entries', {
        ...newInEncounter(step, encounter),
        ...rating(step, instrument, body.inputs),
        ...checkedEvidence(step, instrument, encounter.id, body),
        instrument_code: instrument.code,
        instrument_version: instrument.version,
        addendum_id: null,
      });
      if (encounter.source === 'patient') {
        ledger.update('encounters', encounter, { reviewed_at: encounter.reviewed_at ?? now });
      }
    },
  }),

  /** `inputs` replaces all the entry's inputs. The entry keeps its definition's version. */
  'score.update': rule({
    ...routes.update,
    permission: 'assess',
    body: evidenceInput.extend({ inputs: inputsInput.optional() }),
    apply(step) {
      const { ledger, id, body } = step;
      const entry = ledger.get('score_entries', id);
      draft(ledger, entry.encounter_id);
      const instrument = usableInstrument(step, entry);
      ledger.update('score_entries', entry, {
        ...(body.inputs && rating(step, instrument, body.inputs)),
        ...((body.evidence_ids ?? body.evidence_by_item) &&
          checkedEvidence(step, instrument, entry.encounter_id, evidenceAfterEdit(entry, body))),
      });
    },
  }),

  'score.delete': rule({
    ...routes.remove,
    permission: 'curate',
    body: noBody,
    apply: ({ ledger, id }) => removeFromDraft(ledger, 'score_entries', id),
  }),
};
