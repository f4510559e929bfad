import type { Chart } from '../../records/ledger/rows';
import type { Site } from '../../records/site/schema';
import { isActiveSite, nearby } from '../../records/site/sites';
import { ANGLES } from '../../values/angles';
import { groupedBy, sortedBy } from '../../values/lists';
import { visitsOf, type VisitCloseUp } from '../visits/visits';

export interface SiteHistory {
  site: Site;
  /** Latest first. */
  captures: { encounterId: string; date: string; closeUp: VisitCloseUp }[];
}

export function siteHistories(chart: Chart): SiteHistory[] {
  const captures = visitsOf(chart)
    .reverse()
    .flatMap(({ id, date, close_ups }) => close_ups.map((closeUp) => ({ encounterId: id, date, closeUp })));
  const capturesOf = groupedBy(captures, ({ closeUp }) => closeUp.site_id);
  const sites = chart.sites.filter((site) => site.merged_into === null);
  return sortedBy(
    sites,
    (site) => `${Number(site.archived)}${ANGLES[site.angle_code].sort}${site.created_at}`,
  ).map((site) => ({ site, captures: capturesOf(site.id) }));
}

/** An active site last pinned within the same-site distance, as when two devices pinned one spot offline. */
export function twinOf({ site, captures: [last] }: SiteHistory, all: SiteHistory[]): Site | undefined {
  if (!last || !isActiveSite(site)) return undefined;
  const others = all.flatMap(({ site: other, captures: [theirs] }) =>
    theirs && other.id !== site.id && other.angle_code === site.angle_code && isActiveSite(other)
      ? { ...theirs.closeUp, other }
      : [],
  );
  return nearby(others, last.closeUp)[0]?.other;
}
