import { slotKey } from '../../values/slots';
import { ANGLE_CODES, type AngleCode } from '../../values/angles';
import { sortedBy } from '../../values/lists';
import type { Chart } from '../../records/ledger/rows';
import type { CloseUp } from '../../records/close-up/schema';
import type { GlobalPhoto } from '../../records/global-photo/schema';
import type { ScoreEntry } from '../../records/score/schema';
import { countSites, earlierClinicVisits, firstCloseUpOf, pinsOf, type Pin } from './pins';
import { isActiveSite, nearby, siteFinder, type Point } from '../../records/site/sites';
import { idsInError, visitsOf } from '../visits/visits';

/** An encounter's photos of one slot, named by its key: the current one, then those that it replaced, latest first. */
export function shotsOf(chart: Chart, encounterId: string, key: string): GlobalPhoto[] {
  const shots = chart.global_photos.filter((row) => row.encounter_id === encounterId && slotKey(row) === key);
  return sortedBy(shots, ({ seq }) => -seq);
}

/** The next angle with no usable photo, going round from the one given. */
export function nextEmptyAngle(chart: Chart, encounterId: string, after: AngleCode): AngleCode | undefined {
  const at = ANGLE_CODES.indexOf(after);
  return [...ANGLE_CODES.slice(at + 1), ...ANGLE_CODES.slice(0, at)].find(
    (angle) => (shotsOf(chart, encounterId, angle)[0]?.upload_state ?? 'failed') === 'failed',
  );
}

/** The label that a close-up was signed with, or else its site's own. */
export function labelOf(chart: Pick<Chart, 'sites'>, closeUp: CloseUp): string {
  return closeUp.signed_label ?? siteFinder(chart.sites)(closeUp.site_id)?.label ?? '';
}

export interface AngleMap {
  /** In the order that their sites were made, so that a pin keeps its number from visit to visit. */
  pins: Pin[];
  /** Close-ups that have no pin, because their file was refused or they were entered in error. */
  setAside: CloseUp[];
  due: number;
  /** Sites of an earlier visit that have a close-up in this one. */
  recaptured: number;
}

export function angleMapOf(chart: Chart, encounterId: string, angle: AngleCode): AngleMap {
  const siteOf = siteFinder(chart.sites);
  const onAngle = pinsOf(chart, encounterId).filter((pin) => pin.angle_code === angle);
  const pins = sortedBy(onAngle, ({ site_id }) => `${siteOf(site_id)?.created_at}${site_id}`);
  const earlier = earlierClinicVisits(chart, encounterId);
  const captured = pins.filter((pin) => pin.state !== 'hollow');
  return {
    pins,
    setAside: chart.close_ups.filter(
      (row) =>
        row.encounter_id === encounterId &&
        !row.superseded &&
        siteOf(row.site_id)?.angle_code === angle &&
        !captured.some((pin) => pin.id === row.id),
    ),
    due: pins.length - captured.length,
    recaptured: countSites(captured.filter((pin) => firstCloseUpOf(earlier, pin.site_id))),
  };
}

export interface PlacedSite extends Point {
  site_id: string;
  label: string;
}

/**
 * The active sites that a new pin may be the same as, nearest first. Each counts where its pin is shown or, if it
 * has none here (as in a back-dated encounter), where it was last captured.
 */
export function sitesNear(
  chart: Chart,
  angle: AngleCode,
  shown: readonly PlacedSite[],
  point: Point,
): PlacedSite[] {
  const latestFirst = visitsOf(chart).reverse();
  const placed = chart.sites
    .filter((site) => site.angle_code === angle && isActiveSite(site))
    .flatMap(({ id, label }) => {
      const at = shown.find((pin) => pin.site_id === id) ?? firstCloseUpOf(latestFirst, id)?.photo;
      return at ? [{ site_id: id, label, x: at.x, y: at.y }] : [];
    });
  return nearby(placed, point);
}

export interface Resting {
  /** The labels of the close-ups pinned to it. */
  pins: string[];
  scores: ScoreEntry[];
}

/** What rests on a global photo or a close-up. `withPins` adds the scores that rest on its pinned close-ups. */
export function restingOn(chart: Chart, photoId: string, withPins = false): Resting {
  const inError = idsInError(chart);
  const pinned = chart.close_ups.filter((row) => row.global_photo_id === photoId);
  const ids = [photoId, ...(withPins ? pinned.map(({ id }) => id) : [])];
  return {
    pins: pinned.filter((row) => !row.superseded).map((row) => labelOf(chart, row)),
    scores: chart.score_entries.filter(
      (score) =>
        !score.superseded && !inError.has(score.id) && ids.some((id) => score.evidence_ids.includes(id)),
    ),
  };
}
