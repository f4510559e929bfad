import type { DensityEntry } from '../../records/density/schema';
import type { Chart } from '../../records/ledger/rows';
import { earlierClinicVisits } from '../map/pins';
import type { TrendView } from '../scores/series';
import { closeUpIn, visitsOf, type Visit, type VisitCloseUp } from '../visits/visits';

export function densityOf(chart: Chart, closeUpId: string): DensityEntry | undefined {
  return chart.density_entries.find((entry) => entry.closeup_id === closeUpId && !entry.superseded);
}

export interface SiteDensity {
  date: string;
  signed: boolean;
  closeUp: VisitCloseUp;
  entry: DensityEntry;
}

function densitiesIn(chart: Chart, visits: readonly Visit[], siteId: string): SiteDensity[] {
  return visits.flatMap((visit) => {
    const closeUp = closeUpIn(visit, siteId);
    const entry = closeUp && densityOf(chart, closeUp.id);
    return entry ? { date: visit.date, signed: visit.state === 'signed', closeUp, entry } : [];
  });
}

/** A site's density entries that count, oldest first. */
export function densityOverTime(chart: Chart, siteId: string): SiteDensity[] {
  return densitiesIn(chart, visitsOf(chart), siteId);
}

/** A site's last density entry before an encounter. */
export function densityBefore(chart: Chart, siteId: string, encounterId: string): SiteDensity | undefined {
  return densitiesIn(chart, earlierClinicVisits(chart, encounterId), siteId)[0];
}

const CHARTED = [
  ['hairs_per_cm2', 'Hairs'],
  ['fu_per_cm2', 'Follicular units'],
] as const;

/** Densities as `layOutChart` takes them, on an axis from 0. */
export function densityView(entries: readonly SiteDensity[]): TrendView {
  const series = CHARTED.map(([id, label]) => ({
    id,
    label,
    values: entries
      .flatMap(({ date, signed, entry }) => {
        const mark = signed ? ('signed' as const) : ('draft' as const);
        return entry[id] === null ? [] : { id: entry.id, date, value: entry[id], mark };
      })
      .map((value, index) => ({ ...value, joined: index > 0 })),
  })).filter(({ values }) => values.length > 0);
  const highest = Math.max(1, ...series.flatMap(({ values }) => values.map(({ value }) => value)));
  const max = Math.ceil(highest / 100) * 100;
  return {
    id: 'items',
    label: 'Density',
    unit: 'per cm²',
    min: 0,
    max,
    ticks: [0, max / 2, max],
    decimals: null,
    series,
  };
}
