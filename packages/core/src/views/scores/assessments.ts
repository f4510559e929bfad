import {
  currentVersions,
  entrySummary,
  findVersion,
  isGrade,
  isUsable,
  progressOf,
  readTyped,
  type Instrument,
} from '../../instruments';
import type { Chart, Encounter, ScoreEntry } from '../../records';
import { countOf, sortedBy } from '../../values';
import { idsInError } from '../visits';
import { draftKey, typedIn, type ScoreDraft } from './entry';

/** One instrument in an encounter's panel. */
export interface Assessment {
  instrument: Instrument;
  /** The entry in the record, even one entered in error. */
  entry: ScoreEntry | undefined;
  state: 'unsaved' | 'unrated' | 'saved' | 'in_error' | 'blank' | 'unapproved';
  /** Short enough for a tile: "29.6" or "5 of 8". Empty when there is nothing. */
  value: string;
  detail: string;
}

function savedAssessment(instrument: Instrument, entry: ScoreEntry, inError: boolean): Assessment {
  const { rated, result, inputs, evidence_ids } = entry;
  const single = result !== null || (isGrade(instrument) && instrument.items.length === 1);
  const value = single ? entrySummary(instrument, inputs) : progressOf(instrument, inputs);
  if (inError) return { instrument, entry, state: 'in_error', value, detail: 'In error' };
  if (!rated) return { instrument, entry, state: 'unrated', value, detail: 'From staff' };
  const photos = evidence_ids.length === 0 ? 'No photos' : countOf(evidence_ids.length, 'photo');
  const partial = instrument.has_total ? 'Incomplete' : isGrade(instrument) ? 'Graded' : 'Measured';
  return { instrument, entry, state: 'saved', value, detail: single ? photos : partial };
}

/**
 * The instruments that this patient has had, then the others that the practice uses, then those that await
 * approval. One that the practice has stopped using shows only where the encounter holds something of it.
 */
export function assessmentsOf(
  chart: Chart,
  encounter: Encounter,
  instruments: readonly Instrument[],
  drafts: Record<string, ScoreDraft>,
  unusedCodes: readonly string[],
): Assessment[] {
  const inError = idsInError(chart);
  const open = encounter.state === 'draft';
  const entries = sortedBy(
    chart.score_entries.filter((row) => row.encounter_id === encounter.id),
    ({ seq }) => -seq,
  );
  // An open draft's own entries do not count, or a tile would jump from under the hand as it is saved.
  const earlier = chart.score_entries.filter(
    (row) => !inError.has(row.id) && !(open && row.encounter_id === encounter.id),
  );
  const had = new Set([...earlier, ...chart.outside_scores].map((row) => row.instrument_code));

  const assessments = currentVersions(instruments).flatMap((current): Assessment[] => {
    const entry = entries.find((row) => row.instrument_code === current.code);
    const instrument = (entry && findVersion(instruments, current.code, entry.instrument_version)) ?? current;
    const draft = drafts[current.code];
    if (draft && (open || !entry)) {
      const value = progressOf(instrument, readTyped(instrument, typedIn(entry, draft)).inputs);
      return [{ instrument, entry, state: 'unsaved', value, detail: 'Not saved' }];
    }
    if (entry) {
      const saved = savedAssessment(instrument, entry, inError.has(entry.id) || inError.has(encounter.id));
      return [
        (draft ?? drafts[draftKey(current.code, entry.id)]) ? { ...saved, detail: 'Unsaved edit' } : saved,
      ];
    }
    if (unusedCodes.includes(current.code)) return [];
    const locked = open && !isUsable(instrument);
    return [
      {
        instrument,
        entry,
        state: locked ? 'unapproved' : 'blank',
        value: '',
        detail: locked ? 'Locked' : 'None',
      },
    ];
  });
  return sortedBy(assessments, ({ instrument, state }) =>
    !open && state !== 'blank' ? 0 : had.has(instrument.code) ? 1 : state === 'unapproved' ? 3 : 2,
  );
}

/** A signed score can be corrected once, struck or not. After that it is the correction that can be. */
export function isCorrectable(chart: Chart, entry: ScoreEntry): boolean {
  const signed = chart.encounters.some(({ id, state }) => id === entry.encounter_id && state === 'signed');
  const marks = chart.addenda.filter(({ in_error_id }) => in_error_id === entry.id);
  const corrected = chart.score_entries.some(({ addendum_id }) => marks.some(({ id }) => id === addendum_id));
  return signed && !entry.superseded && !corrected && !idsInError(chart).has(entry.encounter_id);
}
