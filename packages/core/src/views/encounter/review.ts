import { findVersion, type Instrument } from '../../instruments/definitions/schema';
import { blankItems } from '../../instruments/engine';
import { replacedNotesOf } from '../../records/encounter/notes';
import type { Chart } from '../../records/ledger/rows';
import { slotName } from '../../values/slots';
import { isolated } from '../../values/text';
import { countOf } from '../../values/wording';
import { pinsOf } from '../map/pins';
import { visitsOf } from '../visits/visits';

/** Something to look at before signing, and where it is mended. None of them prevents a signature. */
export interface OpenItem {
  title: string;
  at: { screen: 'score'; code: string } | { screen: 'map'; key: string } | { screen: 'review' | 'uploads' };
}

function scoreItems(chart: Chart, encounterId: string, instruments: readonly Instrument[]): OpenItem[] {
  const scores = visitsOf(chart).find(({ id }) => id === encounterId)?.scores ?? [];
  const entries = chart.score_entries.filter((row) => row.encounter_id === encounterId && !row.superseded);
  return entries.flatMap(({ id, instrument_code: code, instrument_version, inputs }) => {
    const definition = findVersion(instruments, code, instrument_version);
    const evidence = scores.find((score) => score.id === id)?.evidence;
    const faults = evidence
      ? [
          definition && blankItems(definition, inputs).length > 0 && 'is incomplete',
          evidence.length === 0 && 'has no supporting photo',
          ...evidence.map(
            (photo) =>
              photo.earlier_shot &&
              `rests on an earlier shot of ${isolated(photo.site_label ?? slotName(photo))}`,
          ),
        ]
      : ['has answers that no clinician has saved'];
    return faults.flatMap((fault) =>
      fault ? { title: `${definition?.name ?? code} ${fault}`, at: { screen: 'score', code } } : [],
    );
  });
}

/** The checklist before signing. */
export function openItemsOf(
  chart: Chart,
  encounterId: string,
  instruments: readonly Instrument[],
): OpenItem[] {
  const encounter = chart.encounters.find(({ id }) => id === encounterId);
  if (!encounter) return [];
  const files = [...chart.global_photos, ...chart.close_ups].filter(
    (row) => row.encounter_id === encounterId,
  );
  const refused = files.filter((row) => row.upload_state === 'failed').length;
  const waiting = files.filter((row) => row.upload_state !== 'stored').length - refused;
  const items: (OpenItem | false)[] = [
    ...replacedNotesOf(encounter).map(({ author_name }): OpenItem => ({
      title: `Notes${author_name ? ` by ${isolated(author_name)}` : ''} were replaced`,
      at: { screen: 'review' },
    })),
    ...scoreItems(chart, encounterId, instruments),
    ...pinsOf(chart, encounterId).map(
      ({ state, label, angle_code }): OpenItem | false =>
        (state === 'hollow' || state === 'unplaced') && {
          title: `${isolated(label)} ${state === 'hollow' ? 'is still due' : 'has no pin on the current photo'}`,
          at: { screen: 'map', key: angle_code },
        },
    ),
    waiting > 0 && { title: `${countOf(waiting, 'upload')} pending`, at: { screen: 'uploads' } },
    refused > 0 && { title: `${countOf(refused, 'photo file')} refused`, at: { screen: 'review' } },
  ];
  return items.filter((item) => item !== false);
}
