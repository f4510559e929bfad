import type { DensityEntry } from '../../records/density/schema';
import type { Chart } from '../../records/ledger/rows';
import { closeUpIn, visitsOf, type VisitCloseUp } from '../visits/visits';

export function densityOf(chart: Chart, closeUpId: string): DensityEntry | undefined {
  return chart.density_entries.find((entry) => entry.closeup_id === closeUpId && !entry.superseded);
}

export interface SiteDensity {
  date: string;
  closeUp: VisitCloseUp;
  entry: DensityEntry;
}

/** A site's density entries that count, oldest first. */
export function densityOverTime(chart: Chart, siteId: string): SiteDensity[] {
  return visitsOf(chart).flatMap((visit) => {
    const closeUp = closeUpIn(visit, siteId);
    const entry = closeUp && densityOf(chart, closeUp.id);
    return entry ? { date: visit.date, closeUp, entry } : [];
  });
}
