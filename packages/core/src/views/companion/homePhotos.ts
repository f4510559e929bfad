import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { ANGLE_CODES, type AngleCode } from '../../values/angles';
import { calendarDateOf } from '../../values/dates';
import { sortedBy } from '../../values/lists';
import type { CompanionRecord } from './companion';
import { firstPhotoOf } from '../map/pins';
import type { Receipt } from './receipts';
import type { VisitPhoto } from '../visits/visits';

type Seen = Pick<CompanionRecord, 'patient' | 'visits' | 'receipts'>;

function usable({ photos }: { photos: VisitPhoto[] }): VisitPhoto[] {
  return photos.filter((photo) => photo.upload_state !== 'failed');
}

/**
 * The day that home photos are next due: the clinic's interval after the last photos that the patient can see, or
 * today if there are none. Undefined when the clinic has set no interval.
 */
export function nextPhotosDue({ patient, visits, receipts }: Seen, today: string): string | undefined {
  if (patient.home_interval_days === null) return undefined;
  const dates = [...visits, ...receipts].filter((set) => usable(set).length > 0).map(({ date }) => date);
  const last = dates.sort().at(-1);
  return last ? calendarDateOf(addDays(parseISO(last), patient.home_interval_days)) : today;
}

export interface RetakeRequest {
  receipt_id: string;
  date: string;
  /** Those not yet taken again. */
  angles: AngleCode[];
  reason: string;
}

/** What the clinic has asked for again and not yet been sent, oldest first. A later clinic visit also settles it. */
export function openRetakes({ visits, receipts }: Pick<Seen, 'visits' | 'receipts'>): RetakeRequest[] {
  return receipts.flatMap(({ id, reviewed_at, retake_angles, retake_reason }) => {
    if (!reviewed_at) return [];
    const date = calendarDateOf(new Date(reviewed_at));
    // A set that is still on its way is stamped by the device's clock, which decides nothing.
    const sentSince = (set: Receipt): boolean => set.status === 'waiting' || set.created_at > reviewed_at;
    const since = [
      ...receipts.filter((set) => set.id !== id && sentSince(set)),
      ...visits.filter((visit) => visit.source === 'clinic' && visit.date > date),
    ].flatMap(usable);
    const angles = ANGLE_CODES.filter(
      (angle) => retake_angles.includes(angle) && !since.some((photo) => photo.angle_code === angle),
    );
    return angles.length > 0 ? [{ receipt_id: id, date, angles, reason: retake_reason }] : [];
  });
}

/** The views of a regular set: those that the clinician chose, or all six. */
export function plannedAngles({ home_angles }: Pick<Seen['patient'], 'home_angles'>): AngleCode[] {
  return ANGLE_CODES.filter((angle) => home_angles.length === 0 || home_angles.includes(angle));
}

export function anglesAskedAgain(requests: readonly RetakeRequest[]): AngleCode[] {
  return ANGLE_CODES.filter((angle) => requests.some((request) => request.angles.includes(angle)));
}

/** The outline for a home photo: that view at the latest released clinic visit. */
export function homeOutline(
  { visits }: Pick<Seen, 'visits'>,
  angle: AngleCode,
): ReturnType<typeof firstPhotoOf> {
  return firstPhotoOf(visits.filter((visit) => visit.source === 'clinic').reverse(), angle);
}

export interface ClinicMessage {
  /** The visit or home set that it came with. */
  id: string;
  date: string;
  text: string;
}

/** What clinicians wrote when releasing, newest first. */
export function clinicMessages({ visits }: Pick<Seen, 'visits'>): ClinicMessage[] {
  return visits
    .filter((visit) => visit.release_message !== '')
    .map(({ id, date, release_message }) => ({ id, date, text: release_message }))
    .reverse();
}

export interface PhotoSet {
  id: string;
  date: string;
  source: 'clinic' | 'patient';
  photos: VisitPhoto[];
}

/** Released visits and home sets together, oldest first. A home set that was released appears once. */
export function photoSetsOf({ visits, receipts }: Pick<Seen, 'visits' | 'receipts'>): PhotoSet[] {
  const unreleased = receipts
    .filter((receipt) => !visits.some((visit) => visit.id === receipt.id))
    .map((receipt) => ({ ...receipt, source: 'patient' as const }));
  return sortedBy([...visits, ...unreleased], (set) => set.date).map((set) => ({
    id: set.id,
    date: set.date,
    source: set.source,
    photos: usable(set),
  }));
}
