import { densityLine, idsInError, siteFinder, sortedBy, type Chart, type DensityEntry } from '@dermomap/core';

export interface DensityLine {
  entry: DensityEntry;
  site: string;
  values: string;
  inError: boolean;
}

export function densityLinesOf(chart: Chart, encounterId: string): DensityLine[] {
  const siteOf = siteFinder(chart.sites);
  const inError = idsInError(chart);
  const lines = chart.density_entries.flatMap((entry) => {
    const closeUp =
      entry.encounter_id === encounterId &&
      !entry.superseded &&
      chart.close_ups.find(({ id }) => id === entry.closeup_id);
    if (!closeUp || closeUp.superseded) return [];
    const site = closeUp.signed_label ?? siteOf(closeUp.site_id)?.label ?? '';
    return { entry, site, values: densityLine(entry), inError: inError.has(closeUp.id) };
  });
  return sortedBy(lines, ({ site }) => site);
}
