import { ANGLES, type AngleCode } from '../../values/angles';
import { LIMITS } from '../../values/limits';
import { sortedBy } from '../../values/lists';
import type { Site } from './schema';

/** Fractions of the upright image. */
export interface Point {
  x: number;
  y: number;
}

export function isActiveSite(site: Site): boolean {
  return !site.archived && site.merged_into === null;
}

/** What to tell the user when one patient's angle can take no more active sites. */
export function whyAngleIsFull(sites: readonly Site[], angle: AngleCode): string | undefined {
  const most = LIMITS.activeSitesPerAngle;
  if (sites.filter((site) => site.angle_code === angle && isActiveSite(site)).length < most) return undefined;
  return `${ANGLES[angle].label} already has ${most} active sites, the most allowed. Archive one first.`;
}

/** Finds a site by id, following a merge to the site that carries on. */
export function siteFinder(sites: readonly Site[]): (id: string) => Site | undefined {
  const byId = new Map(sites.map((site) => [site.id, site]));
  return (id) => byId.get(byId.get(id)?.merged_into ?? id);
}

/** Those within the same-site distance of a point, the limit included, nearest first. */
export function nearby<Placed extends Point>(placed: readonly Placed[], point: Point): Placed[] {
  const distance = (other: Point): number => Math.hypot(other.x - point.x, other.y - point.y);
  // In floats 0.53 - 0.5 is a little over 0.03.
  const within = placed.filter((other) => distance(other) <= LIMITS.sameSiteDistance + 1e-9);
  return sortedBy(within, distance);
}
