import { ANGLE_CODES, ANGLES } from '../../values/angles';
import { sortedBy } from '../../values/lists';
import type { Site } from '../../records/site/schema';
import { closeUpIn, type Visit, type VisitCloseUp, type VisitPhoto } from '../visits/visits';

/** Something that can be compared across visits. Its key is an angle's code or a site's id. */
export interface Subject {
  key: string;
  label: string;
  kind: 'angle' | 'site';
}

export function imageOf(visit: Visit, subjectKey: string): VisitPhoto | VisitCloseUp | undefined {
  return visit.photos.find((photo) => photo.angle_code === subjectKey) ?? closeUpIn(visit, subjectKey);
}

/** The angles, then the sites, that at least one of the visits has an image of. */
export function subjectsOf(visits: readonly Visit[], sites: readonly Site[]): Subject[] {
  const all: Subject[] = [
    ...ANGLE_CODES.map((key) => ({ key, label: ANGLES[key].label, kind: 'angle' as const })),
    ...sortedBy(sites, (site) => `${ANGLES[site.angle_code].sort}${site.created_at}`).map(
      ({ id, label }) => ({
        key: id,
        label,
        kind: 'site' as const,
      }),
    ),
  ];
  return all.filter(({ key }) => visits.some((visit) => imageOf(visit, key)));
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
