import type { GlobalPhoto } from '../../records/global-photo/schema';
import type { Chart } from '../../records/ledger/rows';
import { siteFinder } from '../../records/site/sites';
import { ANGLE_CODES } from '../../values/angles';
import { sortedBy } from '../../values/lists';
import { EXTRA_LABELS, slotKey, slotOrder, type Slot } from '../../values/slots';
import { countSites, earlierClinicVisits, isCaptured, pinsOf } from '../map/pins';
import { idsInError } from '../visits/visits';

/** One tile of an encounter's photos. */
export interface FilledSlot extends Required<Slot> {
  key: string;
  /** The current shot, whatever became of it. */
  photo: GlobalPhoto | undefined;
  inError: boolean;
  /** It has a photo that is neither entered in error nor refused. */
  counts: boolean;
  /** It has a photo, or close-ups that outlived theirs. */
  hasMap: boolean;
  captured: number;
  due: number;
}

function distinct(slots: readonly Slot[]): Slot[] {
  return [...new Map(slots.map((slot) => [slotKey(slot), slot])).values()];
}

/** The six angles, then the extra photos. A clinic draft also has a slot for each extra photo of the last visit. */
export function slotsOf(chart: Chart, encounterId: string): FilledSlot[] {
  const encounter = chart.encounters.find(({ id }) => id === encounterId);
  const current = chart.global_photos.filter((row) => row.encounter_id === encounterId && !row.superseded);
  const siteOf = siteFinder(chart.sites);
  const pinned = chart.close_ups.flatMap((row) =>
    row.encounter_id === encounterId ? siteOf(row.site_id)?.angle_code : [],
  );
  const open = encounter?.state === 'draft' && encounter.source === 'clinic';
  const asLastTime = (open && earlierClinicVisits(chart, encounterId)[0]?.extra_photos) || [];
  const struck = idsInError(chart);
  const pins = pinsOf(chart, encounterId);

  const slots = distinct([...ANGLE_CODES.map((angle_code) => ({ angle_code })), ...asLastTime, ...current]);
  return sortedBy(slots, slotOrder).map((slot) => {
    const { angle_code, label = null } = slot;
    const key = slotKey(slot);
    const photo = current.find((row) => slotKey(row) === key);
    const inError = photo !== undefined && (struck.has(photo.id) || struck.has(encounterId));
    const here = pins.filter((pin) => pin.angle_code === angle_code);
    return {
      angle_code,
      label,
      key,
      photo,
      inError,
      counts: photo !== undefined && !inError && photo.upload_state !== 'failed',
      hasMap: photo !== undefined || pinned.some((angle) => angle === angle_code),
      captured: countSites(here.filter(isCaptured)),
      due: here.filter((pin) => pin.state === 'hollow').length,
    };
  });
}

/** The labels to offer for an extra photo: the presets, then those that this patient has had. */
export function extraLabelsOf({ global_photos }: Pick<Chart, 'global_photos'>): string[] {
  const presets = EXTRA_LABELS.map((label) => ({ angle_code: null, label }));
  return distinct([...presets, ...sortedBy(global_photos, slotOrder)]).flatMap(({ label }) => label ?? []);
}
