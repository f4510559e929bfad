import type { Chart } from '../../records/ledger/rows';
import type { DensityEntry } from '../../records/density/schema';
import { factLine } from '../../values/wording';

export function densityOf(chart: Chart, closeUpId: string): DensityEntry | undefined {
  return chart.density_entries.find((entry) => entry.closeup_id === closeUpId && !entry.superseded);
}

/** "92 hairs/cm² · 51 FU/cm² · 8% thin". */
export function densityLine({ hairs_per_cm2, fu_per_cm2, thin_pct }: DensityEntry): string {
  return factLine([
    `${hairs_per_cm2} hairs/cm²`,
    fu_per_cm2 !== null && `${fu_per_cm2} FU/cm²`,
    thin_pct !== null && `${thin_pct}% thin`,
  ]);
}
