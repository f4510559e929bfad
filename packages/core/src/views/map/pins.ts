import { carriedPin } from '../../records/alignment';
import type { GlobalPhoto } from '../../records/global-photo/schema';
import type { Chart } from '../../records/ledger/rows';
import { isActiveSite, type Point } from '../../records/site/sites';
import type { AngleCode } from '../../values/angles';
import { sortedBy } from '../../values/lists';
import { slotKey } from '../../values/slots';
import {
  closeUpIn,
  inDateOrder,
  visitsOf,
  type ExtraPhoto,
  type Visit,
  type VisitCloseUp,
  type VisitPhoto,
} from '../visits/visits';

/** An encounter's photos of one slot, named by its key: the current one, then those that it replaced, latest first. */
export function shotsOf(chart: Chart, encounterId: string, key: string): GlobalPhoto[] {
  const shots = chart.global_photos.filter((row) => row.encounter_id === encounterId && slotKey(row) === key);
  return sortedBy(shots, ({ seq }) => -seq);
}

/** The clinic visits before an encounter, latest first. Home sets give no outline, ghost or hollow pin. */
export function earlierClinicVisits(chart: Chart, encounterId: string): Visit[] {
  const order = inDateOrder(chart.encounters).map(({ id }) => id);
  const earlier = new Set(order.slice(0, Math.max(order.indexOf(encounterId), 0)));
  return visitsOf(chart)
    .filter((visit) => visit.source === 'clinic' && earlier.has(visit.id))
    .reverse();
}

export interface Dated<Image> {
  date: string;
  photo: Image;
}

/** The first photo of a slot among the visits given. With `earlierClinicVisits`, that is the outline. */
export function firstPhotoOf(
  visits: readonly Visit[],
  key: string,
): Dated<VisitPhoto | ExtraPhoto> | undefined {
  for (const { date, photos, extra_photos } of visits) {
    const photo = [...photos, ...extra_photos].find((one) => slotKey(one) === key);
    if (photo) return { date, photo };
  }
  return undefined;
}

/** The first close-up of a site among the visits given. */
export function firstCloseUpOf(visits: readonly Visit[], siteId: string): Dated<VisitCloseUp> | undefined {
  for (const visit of visits) {
    const photo = closeUpIn(visit, siteId);
    if (photo) return { date: visit.date, photo };
  }
  return undefined;
}

/** The ghost for a site: its last close-up before an encounter or, with none, its first after it. */
export function lastCaptureOf(
  chart: Chart,
  encounterId: string,
  siteId: string,
): Dated<VisitCloseUp> | undefined {
  const others = visitsOf(chart).filter(({ id }) => id !== encounterId);
  return firstCloseUpOf([...earlierClinicVisits(chart, encounterId), ...others], siteId);
}

export interface Pin extends Point {
  /** Its close-up's. Two merged sites can both have one in an encounter, so a site's id does not tell pins apart. */
  id: string;
  /**
   * `filled`: captured in this encounter. `unplaced`: captured, but on a photo that has since been replaced or moved.
   * `hollow`: due. `later`: not due, since the site was first captured after this encounter, or in a home set.
   */
  state: 'filled' | 'unplaced' | 'hollow' | 'later';
  site_id: string;
  angle_code: AngleCode;
  label: string;
  /** This encounter's close-up or, if it has none, the nearest in time. */
  close_up: VisitCloseUp;
  /** The date of that close-up's encounter. */
  date: string;
}

export function isCaptured({ state }: Pick<Pin, 'state'>): boolean {
  return state === 'filled' || state === 'unplaced';
}

export function countSites(pins: readonly Pin[]): number {
  return new Set(pins.map((pin) => pin.site_id)).size;
}

/**
 * Every pin of an encounter, on all angles, in the order that their sites were made. A draft also shows the patient's
 * other active sites. A pin set on another photo is carried to this one by their alignment; no stored pin changes.
 */
export function pinsOf(chart: Chart, encounterId: string): Pin[] {
  const encounter = chart.encounters.find(({ id }) => id === encounterId);
  if (!encounter) return [];
  const visits = visitsOf(chart);
  const captured = visits.find(({ id }) => id === encounterId)?.close_ups ?? [];
  const current = chart.global_photos.filter((row) => row.encounter_id === encounterId && !row.superseded);
  const pinnedTo = new Map(chart.close_ups.map((row) => [row.id, row.global_photo_id]));

  function pin({ photo: close_up, date }: Dated<VisitCloseUp>, elsewhere: Pin['state'], label: string): Pin {
    const { id, site_id, angle_code } = close_up;
    const [from = null, to] = [pinnedTo.get(id), current.find((row) => row.angle_code === angle_code)?.id];
    const { x, y } = from === to ? close_up : carriedPin(chart.alignments, from, to, close_up);
    return {
      id,
      state: from === to ? 'filled' : elsewhere,
      x,
      y,
      site_id,
      angle_code,
      label,
      close_up,
      date,
    };
  }

  const earlier = encounter.source === 'clinic' ? earlierClinicVisits(chart, encounterId) : [];
  return sortedBy(chart.sites, ({ created_at, id }) => created_at + id).flatMap((site) => {
    const own = captured.filter(({ site_id }) => site_id === site.id);
    if (own.length > 0 || encounter.state !== 'draft' || !isActiveSite(site)) {
      return own.map((photo) => pin({ photo, date: encounter.date }, 'unplaced', photo.site_label));
    }
    const last = firstCloseUpOf(earlier, site.id);
    const nearest = last ?? firstCloseUpOf(visits, site.id);
    return nearest ? pin(nearest, last ? 'hollow' : 'later', site.label) : [];
  });
}
