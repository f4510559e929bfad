import type { Photo } from '../../records/photo/schema';
import { sortedBy } from '../../values/lists';
import type { CloseUp } from '../../records/close-up/schema';
import type { Chart } from '../../records/ledger/rows';
import type { ScoreEntry } from '../../records/score/schema';
import { isActiveSite, nearby, siteFinder, type Point } from '../../records/site/sites';
import { ANGLE_CODES, type AngleCode } from '../../values/angles';
import { idsInError } from '../visits/visits';
import {
  countSites,
  earlierClinicVisits,
  firstCloseUpOf,
  isCaptured,
  pinsOf,
  shotsOf,
  type Pin,
} from './pins';

/** The next angle with no usable photo, going round from the one given. */
export function nextEmptyAngle(chart: Chart, encounterId: string, after: AngleCode): AngleCode | undefined {
  const at = ANGLE_CODES.indexOf(after);
  return [...ANGLE_CODES.slice(at + 1), ...ANGLE_CODES.slice(0, at)].find(
    (angle) => (shotsOf(chart, encounterId, angle)[0]?.upload_state ?? 'failed') === 'failed',
  );
}

/** Whether a photo can be seen, so that a pin can be set on it. */
export function takesPins(photo: Photo | undefined): boolean {
  return photo?.width != null && photo.upload_state !== 'failed';
}

/** The next due site that has a photo to be pinned on: after this one on its angle, and then round the angles. */
export function nextDuePin(
  chart: Chart,
  encounterId: string,
  angle: AngleCode,
  siteId: string | undefined,
): Pin | undefined {
  const pins = sortedBy(
    pinsOf(chart, encounterId),
    (pin) => (ANGLE_CODES.indexOf(pin.angle_code) - ANGLE_CODES.indexOf(angle) + 6) % 6,
  );
  const from = pins.findIndex((pin) => pin.site_id === siteId) + 1;
  const here = pins.filter((pin) => pin.angle_code === angle).length;
  return [...pins.slice(from, here), ...pins].find(
    (pin) =>
      pin.state === 'hollow' &&
      pin.site_id !== siteId &&
      takesPins(shotsOf(chart, encounterId, pin.angle_code)[0]),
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

/** The pins of one slot, named by its key. An extra photo has none. */
export function angleMapOf(chart: Chart, encounterId: string, angle: string): AngleMap {
  const siteOf = siteFinder(chart.sites);
  const pins = pinsOf(chart, encounterId).filter((pin) => pin.angle_code === angle);
  const earlier = earlierClinicVisits(chart, encounterId);
  const captured = pins.filter(isCaptured);
  return {
    pins,
    setAside: chart.close_ups.filter(
      (row) =>
        row.encounter_id === encounterId &&
        !row.superseded &&
        siteOf(row.site_id)?.angle_code === angle &&
        !captured.some((pin) => pin.id === row.id),
    ),
    due: pins.filter((pin) => pin.state === 'hollow').length,
    recaptured: countSites(captured.filter((pin) => firstCloseUpOf(earlier, pin.site_id))),
  };
}

/** The active sites that a new pin may be the same as, nearest first, each from where its pin is shown. */
export function sitesNear<Shown extends Pin>(chart: Chart, shown: readonly Shown[], point: Point): Shown[] {
  const active = new Set(chart.sites.filter(isActiveSite).map(({ id }) => id));
  const near = nearby(shown, point).filter(({ site_id }) => active.has(site_id));
  return near.filter((pin) => near.find(({ site_id }) => site_id === pin.site_id) === pin);
}

export interface Resting {
  /** The labels of the close-ups pinned to them. */
  pins: string[];
  scores: ScoreEntry[];
}

/** What rests on some global photos or close-ups. */
export function restingOn(chart: Chart, photoIds: readonly string[]): Resting {
  const inError = idsInError(chart);
  const pinned = chart.close_ups.filter(
    (row) => !row.superseded && photoIds.some((id) => id === row.global_photo_id),
  );
  return {
    pins: pinned.map((row) => labelOf(chart, row)),
    scores: chart.score_entries.filter(
      (score) =>
        !score.superseded && !inError.has(score.id) && photoIds.some((id) => score.evidence_ids.includes(id)),
    ),
  };
}
