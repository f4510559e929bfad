import { formatDuration } from 'date-fns/formatDuration';
import { intervalToDuration } from 'date-fns/intervalToDuration';
import { parseISO } from 'date-fns/parseISO';
import type { Site } from '../../records/site/schema';
import { ANGLES } from '../../values/angles';
import { formatDate } from '../../values/dates';
import { sortedBy } from '../../values/lists';
import { slotKey, slotName, slotOrder } from '../../values/slots';
import { dayOfPhoto } from '../companion/homePhotos';
import { closeUpIn, type ExtraPhoto, type Visit, type VisitCloseUp, type VisitPhoto } from '../visits/visits';

/** Something that can be compared across visits. Its key is a slot's key or a site's id. */
export interface Subject {
  key: string;
  label: string;
  kind: 'angle' | 'extra' | 'site';
}

const globalPhotosOf = ({ photos, extra_photos }: Visit): (VisitPhoto | ExtraPhoto)[] => [
  ...photos,
  ...extra_photos,
];

export function imageOf(
  visit: Visit,
  subjectKey: string,
): VisitPhoto | ExtraPhoto | VisitCloseUp | undefined {
  return globalPhotosOf(visit).find((photo) => slotKey(photo) === subjectKey) ?? closeUpIn(visit, subjectKey);
}

/** The angles, then the extra photos, then the sites, that at least one of the visits has an image of. */
export function subjectsOf(visits: readonly Visit[], sites: readonly Site[]): Subject[] {
  const slots = new Map(visits.flatMap(globalPhotosOf).map((photo) => [slotKey(photo), photo]));
  const pictured = sites.filter(({ id }) => visits.some((visit) => closeUpIn(visit, id)));
  return [
    ...sortedBy([...slots], ([, slot]) => slotOrder(slot)).map(([key, slot]): Subject => ({
      key,
      label: slotName(slot),
      kind: slot.angle_code ? 'angle' : 'extra',
    })),
    ...sortedBy(pictured, (site) => `${ANGLES[site.angle_code].sort}${site.created_at}`).map(
      ({ id, label }): Subject => ({ key: id, label, kind: 'site' }),
    ),
  ];
}

/** The visits, each dated and ordered by its image of a subject, since a home set may hold an old library photo. */
export function datedByImage(visits: readonly Visit[], subjectKey: string): Visit[] {
  const dated = visits.map((visit) => {
    const image = imageOf(visit, subjectKey);
    return image ? { ...visit, date: dayOfPhoto(visit, image) } : visit;
  });
  return sortedBy(dated, ({ date }) => date);
}

/** A visit's date and, where that day has several, which of them it is: "6 Jan 2027, 2 of 2". */
export function visitName(visits: readonly Visit[], { id, date }: Visit): string {
  const sameDay = visits.filter((visit) => visit.date === date);
  const place = sameDay.findIndex((visit) => visit.id === id) + 1;
  return sameDay.length > 1 ? `${formatDate(date)}, ${place} of ${sameDay.length}` : formatDate(date);
}

/** The time between two dates, never rounded up: "1 year 6 months", "2 months 3 days". Empty for one day. */
export function timeBetween(earlier: string, later: string): string {
  const span = intervalToDuration({ start: parseISO(earlier), end: parseISO(later) });
  return formatDuration(span, { format: span.years ? ['years', 'months'] : ['months', 'days'] });
}

/** The subject that the most visits have an image of; among equals the vertex, or else the first. */
export function defaultSubject(visits: readonly Visit[], subjects: readonly Subject[]): Subject | undefined {
  const count = (key: string): number => visits.filter((visit) => imageOf(visit, key)).length;
  return sortedBy(subjects, ({ key }) => -count(key) - (key === 'vertex' ? 0.5 : 0))[0];
}

/**
 * The visits to show at first, oldest first: those asked for, made up to two with the latest and the earliest that
 * have the image. Clinic visits come before home sets, whose light differs.
 */
export function defaultVisits(
  visits: readonly Visit[],
  subjectKey: string,
  askedIds: readonly string[] = [],
): Visit[] {
  const having = visits.filter((visit) => imageOf(visit, subjectKey));
  const ends = (some: readonly Visit[]): Visit[] => [...some.slice(-1), ...some.slice(0, 1)];
  const chosen = new Set(visits.filter(({ id }) => askedIds.includes(id)));
  const clinic = having.filter((visit) => visit.source === 'clinic');
  for (const visit of [...ends(clinic), ...ends(having), ...ends(visits)])
    if (chosen.size < 2) chosen.add(visit);
  return visits.filter((visit) => chosen.has(visit));
}
