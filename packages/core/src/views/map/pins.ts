import { slotKey } from '../../values/slots';
import type { AngleCode } from '../../values/angles';
import type { Chart } from '../../records/ledger/rows';
import type { Site } from '../../records/site/schema';
import { isActiveSite, type Point } from '../../records/site/sites';
import {
  closeUpIn,
  inDateOrder,
  visitsOf,
  type ExtraPhoto,
  type Visit,
  type VisitCloseUp,
  type VisitPhoto,
} from '../visits/visits';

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
  return visits.flatMap(({ date, photos, extra_photos }) =>
    [...photos, ...extra_photos].filter((photo) => slotKey(photo) === key).map((photo) => ({ date, photo })),
  )[0];
}

/** The first close-up of a site among the visits given. With `earlierClinicVisits`, that is the ghost. */
export function firstCloseUpOf(visits: readonly Visit[], siteId: string): Dated<VisitCloseUp> | undefined {
  return visits.flatMap((visit) => {
    const photo = closeUpIn(visit, siteId);
    return photo ? { date: visit.date, photo } : [];
  })[0];
}

export interface Pin extends Point {
  /** Its close-up's. Two merged sites can both have one in an encounter, so a site's id does not tell pins apart. */
  id: string;
  /**
   * `filled`: captured in this encounter. `hollow`: due, and shown where it was last captured.
   * `unplaced`: captured, but on a photo that has since been retaken or deleted.
   */
  state: 'filled' | 'hollow' | 'unplaced';
  site_id: string;
  angle_code: AngleCode;
  label: string;
  /** This encounter's close-up or, for a hollow pin, the last one. */
  close_up: VisitCloseUp;
  /** The date of that close-up's encounter. */
  date: string;
}

export function countSites(pins: readonly Pin[]): number {
  return new Set(pins.map((pin) => pin.site_id)).size;
}

/** Every pin of an encounter, on all angles. Only a clinic draft has hollow ones. */
export function pinsOf(chart: Chart, encounterId: string): Pin[] {
  const encounter = chart.encounters.find(({ id }) => id === encounterId);
  if (!encounter) return [];
  const captured = visitsOf(chart).find(({ id }) => id === encounterId)?.close_ups ?? [];
  const pin = ({ photo: close_up, date }: Dated<VisitCloseUp>, state: Pin['state'], label: string): Pin => {
    const { id, x, y, site_id, angle_code } = close_up;
    return { id, state, x, y, site_id, angle_code, label, close_up, date };
  };
  const pins = captured.map((closeUp) =>
    pin(
      { photo: closeUp, date: encounter.date },
      closeUp.global_photo_id ? 'filled' : 'unplaced',
      closeUp.site_label,
    ),
  );
  if (encounter.state !== 'draft' || encounter.source !== 'clinic') return pins;

  const earlier = earlierClinicVisits(chart, encounterId);
  const due = (site: Site): boolean =>
    isActiveSite(site) && !captured.some(({ site_id }) => site_id === site.id);
  const hollow = chart.sites.filter(due).flatMap((site) => {
    const last = firstCloseUpOf(earlier, site.id);
    return last ? [pin(last, 'hollow', site.label)] : [];
  });
  return [...pins, ...hollow];
}
