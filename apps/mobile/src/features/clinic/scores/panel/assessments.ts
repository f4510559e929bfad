import {
  countOf,
  currentVersions,
  densityLine,
  entrySummary,
  findVersion,
  idsInError,
  isUsable,
  progressOf,
  siteFinder,
  sortedBy,
  type Chart,
  type DensityEntry,
  type Encounter,
  type Instrument,
  type ScoreEntry,
} from '@dermomap/core';
import { readTyped, type Entry } from '@/features/clinic/score-form/entry';

/** One instrument in the panel. */
export interface Assessment {
  instrument: Instrument;
  /** The entry in the record, even one entered in error. */
  entry: ScoreEntry | undefined;
  state: 'unsaved' | 'saved' | 'in_error' | 'blank' | 'unapproved';
  /** Short enough for a tile: "29.6" or "5 of 8". Empty when there is nothing. */
  value: string;
  detail: string;
}

export function assessmentsOf(
  chart: Chart,
  encounter: Encounter,
  instruments: readonly Instrument[],
  drafts: Record<string, Entry>,
): Assessment[] {
  const inError = idsInError(chart);
  const entries = sortedBy(
    chart.score_entries.filter((row) => row.encounter_id === encounter.id),
    ({ seq }) => -seq,
  );
  return currentVersions(instruments).map((current): Assessment => {
    const entry = entries.find((row) => row.instrument_code === current.code);
    const instrument = (entry && findVersion(instruments, current.code, entry.instrument_version)) ?? current;
    const draft = drafts[current.code];
    const open = encounter.state === 'draft';
    if (draft && (open || !entry)) {
      const value = progressOf(instrument, readTyped(instrument, draft.typed).inputs);
      return { instrument, entry, state: 'unsaved', value, detail: 'Not saved' };
    }
    if (!entry) {
      const blocked = open && !isUsable(instrument);
      return {
        instrument,
        entry,
        state: blocked ? 'unapproved' : 'blank',
        value: '',
        detail: blocked ? 'Locked' : 'None',
      };
    }
    const value =
      entry.result === null ? progressOf(instrument, entry.inputs) : entrySummary(instrument, entry.inputs);
    if (inError.has(entry.id) || inError.has(encounter.id))
      return { instrument, entry, state: 'in_error', value, detail: 'In error' };
    const photos =
      entry.evidence_ids.length === 0 ? 'No photos' : countOf(entry.evidence_ids.length, 'photo');
    const detail = entry.result !== null ? photos : instrument.has_total ? 'Incomplete' : 'Measured';
    return { instrument, entry, state: 'saved', value, detail };
  });
}

export interface DensityLine {
  entry: DensityEntry;
  site: string;
  values: string;
  inError: boolean;
}

export function densityLinesOf(chart: Chart, encounterId: string): DensityLine[] {
  const siteOf = siteFinder(chart.sites);
  const inError = idsInError(chart);
  const lines = chart.density_entries.flatMap((entry) => {
    const closeUp =
      entry.encounter_id === encounterId &&
      !entry.superseded &&
      chart.close_ups.find(({ id }) => id === entry.closeup_id);
    if (!closeUp || closeUp.superseded) return [];
    const site = closeUp.signed_label ?? siteOf(closeUp.site_id)?.label ?? '';
    return { entry, site, values: densityLine(entry), inError: inError.has(closeUp.id) };
  });
  return sortedBy(lines, ({ site }) => site);
}
