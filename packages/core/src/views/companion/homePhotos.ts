import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { OWN_PHOTO_LABEL } from '../../records/check-in';
import type { Photo } from '../../records/photo';
import { viewsNamed, type HomeView } from '../../records/retake-request';
import { ANGLE_CODES, type AngleCode } from '../../values/angles';
import { calendarDateOf, DAY_MS } from '../../values/dates';
import { sortedBy } from '../../values/lists';
import { slotKey } from '../../values/slots';
import type { Visit } from '../visits/visits';
import type { CompanionRecord } from './companion';
import { isUsablePhoto, type ViewPhoto } from './receipts';

type Seen = Pick<CompanionRecord, 'patient' | 'plan' | 'visits' | 'receipts'>;

/** A visit's photos of angles, then its extra ones. */
export function viewPhotosOf({ photos, extra_photos }: Pick<Visit, 'photos' | 'extra_photos'>): ViewPhoto[] {
  return [...photos.map((photo) => ({ ...photo, label: null })), ...extra_photos];
}

/**
 * The day that a photo shows. A home set has the date of its latest photo, but may hold older ones from the library.
 * A day's difference may be only that of time zones.
 */
export function dayOfPhoto(
  set: Pick<Visit, 'date' | 'source'>,
  { captured_at }: Pick<Photo, 'captured_at'>,
): string {
  const older = set.source === 'patient' && Date.parse(set.date) - Date.parse(captured_at) > DAY_MS;
  return older ? calendarDateOf(new Date(captured_at)) : set.date;
}

export interface PhotoSet extends Pick<Visit, 'id' | 'date' | 'source'> {
  photos: ViewPhoto[];
}

/** Released visits and home sets together, oldest first, without photos that were refused or replaced. */
export function photoSetsOf({ visits, receipts }: Pick<Seen, 'visits' | 'receipts'>): PhotoSet[] {
  const replaced = new Set(
    receipts.flatMap(({ photos }) => photos.flatMap((photo) => (photo.replaced ? photo.id : []))),
  );
  const place = (id: string): string =>
    String(receipts.findIndex((set) => set.id === id) + 1).padStart(6, '0');
  const sets = [
    ...visits.map((visit) => ({ ...visit, photos: viewPhotosOf(visit) })),
    ...receipts.flatMap((set) =>
      visits.some(({ id }) => id === set.id) ? [] : { ...set, source: 'patient' as const },
    ),
  ];
  return sortedBy(sets, ({ id, date }) => date + place(id)).map(({ id, date, source, photos }) => ({
    id,
    date,
    source,
    photos: photos.filter((photo) => isUsablePhoto(photo) && !replaced.has(photo.id)),
  }));
}

/**
 * The day that home photos are next due: the clinic's interval after the last photos that the patient can see or,
 * with none, the day of the plan. A check-in, or a photo of the patient's own choosing, puts nothing off. Undefined
 * when the clinic has set no interval.
 */
export function nextPhotosDue({ patient, plan, visits, receipts }: Seen): string | undefined {
  if (patient.home_interval_days === null) return undefined;
  const dates = [
    ...visits.filter((visit) => visit.photos.length > 0),
    ...receipts.filter(({ photos }) =>
      photos.some((photo) => isUsablePhoto(photo) && photo.label !== OWN_PHOTO_LABEL),
    ),
  ].map(({ date }) => date);
  const last = dates.sort().at(-1);
  return last
    ? calendarDateOf(addDays(parseISO(last), patient.home_interval_days))
    : plan.created_at.slice(0, 10);
}

/** The angles of a regular set: those that the clinician chose, or all six. */
export function plannedAngles({ home_angles }: Pick<Seen['patient'], 'home_angles'>): AngleCode[] {
  return ANGLE_CODES.filter((angle) => home_angles.length === 0 || home_angles.includes(angle));
}

export function plannedViews({ patient, plan }: Pick<Seen, 'patient' | 'plan'>): HomeView[] {
  return viewsNamed(plannedAngles(patient), plan.labels);
}

/** The outline for a home photo: that view at the latest released clinic visit. */
export function homeOutline(
  { visits }: Pick<Seen, 'visits'>,
  view: HomeView,
): { date: string; photo: ViewPhoto } | undefined {
  return visits
    .filter((visit) => visit.source === 'clinic')
    .flatMap((visit) => viewPhotosOf(visit).map((photo) => ({ date: visit.date, photo })))
    .filter(({ photo }) => slotKey(photo) === slotKey(view))
    .at(-1);
}
