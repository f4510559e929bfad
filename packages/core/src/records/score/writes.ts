import { z } from 'zod';
import { can } from '../../accounts/permissions';
import type { Instrument } from '../../instruments/definitions/schema';
import { idSchema } from '../../values/fields';
import { derivedId, hashOf } from '../../values/hash';
import { invalid } from '../../values/refusal';
import type { Ledger } from '../ledger/ledger';
import { removeFromDraft } from '../ledger/refile';
import { insertCurrent, latest } from '../ledger/rivals';
import { draft, newInEncounter, noBody, routesOf, rule, type Step } from '../ledger/rule';
import { answersInput, inputsInput, mergedAnswers, rating, refuseBeyondRole } from './answers';
import { citedAfter, citesPhotos, evidenceInput, NOTHING_CITED } from './evidence';
import { instrumentInput, usableInstrument } from './instrument';
import type { ScoreEntry } from './schema';

const routes = routesOf('score_entries');
const contentInput = evidenceInput.extend(answersInput.partial().shape);

type Content = Pick<ScoreEntry, 'inputs' | 'answered_by' | 'evidence_ids' | 'evidence_by_item' | 'tracings'>;

function currentEntry(ledger: Ledger, encounterId: string, code: string): ScoreEntry | undefined {
  return ledger.where(
    'score_entries',
    (row) => row.encounter_id === encounterId && row.instrument_code === code && !row.superseded,
  )[0];
}

function contentAfter(
  step: Step<unknown>,
  instrument: Instrument,
  encounterId: string,
  earlier: Content | undefined,
  sent: z.output<typeof contentInput>,
): Content {
  refuseBeyondRole(step, instrument, sent, citesPhotos(sent));
  return {
    ...mergedAnswers(step, instrument, earlier, sent),
    ...citedAfter(step.ledger, instrument, encounterId, earlier ?? NOTHING_CITED, sent),
  };
}

function sameContent(a: Content, b: Content): boolean {
  const gist = ({ inputs, evidence_ids, evidence_by_item, tracings }: Content): string =>
    hashOf([
      inputs,
      [...evidence_ids].sort(),
      Object.entries(evidence_by_item)
        .flatMap(([item, ids]) => ids.map((id) => item + id))
        .sort(),
      tracings,
    ]);
  return gist(a) === gist(b);
}

/** Staff who change an answer hand the score back to a clinician. Staff who change nothing leave it alone. */
function ratingAfter(
  step: Step<unknown>,
  instrument: Instrument,
  earlier: ScoreEntry | undefined,
  content: Content,
): ReturnType<typeof rating> {
  const stands = earlier && !can(step.actor, 'assess') && sameContent(earlier, content);
  if (!stands) return rating(step, instrument, content);
  const { rated, result, entered_by, entered_by_name, entered_at } = earlier;
  return { rated, result, entered_by, entered_by_name, entered_at };
}

/** Before a change replaces an answer that someone else gave, the entry is kept as it was, as an earlier one. */
function keepIfOverruled({ ledger, actor }: Step<unknown>, entry: ScoreEntry, { inputs }: Content): void {
  const overruled = Object.entries(entry.answered_by).some(
    ([id, { name }]) => name !== actor.name && inputs[id] !== entry.inputs[id],
  );
  if (!overruled) return;
  ledger.insert('score_entries', { ...entry, id: derivedId(entry.id, `${entry.seq}`), superseded: true });
  ledger.update('score_entries', entry, latest(ledger, 'score_entries', entry.encounter_id));
}

/** A score that replaces a signed one, under the same definition. Its photos stay unless others are sent. */
export const correctionInput = evidenceInput.extend({
  id: idSchema,
  /** All its answers: an item left out is blank. */
  inputs: inputsInput,
});

export function correctScore(
  step: Step<unknown>,
  original: ScoreEntry,
  correction: z.output<typeof correctionInput>,
  addendumId: string,
): void {
  const instrument = usableInstrument(step, original);
  const blanks = Object.fromEntries(Object.keys(original.inputs).map((id) => [id, null]));
  const sent = { ...correction, inputs: { ...blanks, ...correction.inputs } };
  const content = contentAfter(step, instrument, original.encounter_id, original, sent);
  if (original.rated && sameContent(original, content))
    throw invalid({
      field: 'correction',
      message: 'A correction must change an answer, a tracing or a photo.',
    });
  // The original is signed, so it is not marked superseded: the addendum alone takes it out of use.
  step.ledger.insert('score_entries', {
    ...original,
    ...content,
    ...rating(step, instrument, content),
    ...latest(step.ledger, 'score_entries', original.encounter_id),
    id: correction.id,
    created_at: step.now,
    addendum_id: addendumId,
  });
}

export const scoreWrites = {
  /**
   * A whole new entry, which replaces the current one; that one is kept. It takes over the current one's answers only
   * if it asks to `merge`, if those await a clinician, or if it comes from staff, who cannot replace a score.
   */
  'score.create': rule({
    ...routes.create,
    permission: 'document',
    body: contentInput.extend({
      ...instrumentInput.shape,
      encounter_id: idSchema,
      inputs: inputsInput,
      merge: z.boolean().optional(),
    }),
    refs: (body) => [{ table: 'encounters', id: body.encounter_id }],
    repeats(step) {
      const { ledger, id, body } = step;
      const entry = ledger.get('score_entries', id);
      if (entry.encounter_id !== body.encounter_id || entry.instrument_code !== body.instrument_code)
        return false;
      const own = Object.keys(entry.inputs).filter(
        (item) => entry.answered_by[item]?.name === step.actor.name,
      );
      if (!body.merge && can(step.actor, 'assess') && own.some((item) => !(item in body.inputs)))
        return false;
      return sameContent(
        entry,
        contentAfter(step, usableInstrument(step, entry), entry.encounter_id, entry, body),
      );
    },
    apply(step) {
      const { ledger, body } = step;
      const encounter = draft(ledger, body.encounter_id);
      const current = currentEntry(ledger, encounter.id, body.instrument_code);
      const earlier = body.merge || !current?.rated || !can(step.actor, 'assess') ? current : undefined;
      const instrument = usableInstrument(step, earlier && !can(step.actor, 'assess') ? earlier : body);
      const content = contentAfter(step, instrument, encounter.id, earlier, body);
      insertCurrent(ledger, 'score_entries', {
        ...newInEncounter(step, encounter),
        ...content,
        ...ratingAfter(step, instrument, earlier, content),
        instrument_code: instrument.code,
        instrument_version: instrument.version,
        addendum_id: null,
      });
    },
  }),

  /** The entry keeps its definition's version. A change to one that has been replaced goes to the current one. */
  'score.update': rule({
    ...routes.update,
    permission: 'document',
    body: contentInput,
    apply(step) {
      const { ledger, id, body } = step;
      const named = ledger.get('score_entries', id);
      const encounter = draft(ledger, named.encounter_id);
      const entry = currentEntry(ledger, encounter.id, named.instrument_code) ?? named;
      const instrument = usableInstrument(step, entry);
      const content = contentAfter(step, instrument, encounter.id, entry, body);
      keepIfOverruled(step, entry, content);
      ledger.update('score_entries', entry, {
        ...content,
        ...(body.inputs && ratingAfter(step, instrument, entry, content)),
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
