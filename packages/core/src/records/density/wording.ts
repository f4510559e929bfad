import { tallyOf, type Density, type HairCount } from '../../imaging/counting';
import { countOf, factLine } from '../../values/wording';
import type { DensityEntry } from './schema';

/** "31 hairs in 17 units · 16.2 mm²". */
export function countLine(count: HairCount): string {
  const { hairs, units, area_mm2 } = tallyOf(count);
  return factLine([
    `${countOf(hairs, 'hair')} in ${countOf(units, 'unit')}`,
    area_mm2 === null ? 'not calibrated' : `${area_mm2.toFixed(1)} mm²`,
  ]);
}

/** "92 hairs/cm² · 51 FU/cm² · 8% thin". A count with no calibration gives its tally in place of densities. */
export function densityLine({
  hairs_per_cm2,
  fu_per_cm2,
  thin_pct,
  count,
}: Density & Pick<DensityEntry, 'count'>): string {
  const values = factLine([
    hairs_per_cm2 !== null && `${hairs_per_cm2} hairs/cm²`,
    fu_per_cm2 !== null && `${fu_per_cm2} FU/cm²`,
    thin_pct !== null && `${thin_pct}% thin`,
  ]);
  return hairs_per_cm2 === null && count ? [countLine(count), values].filter(Boolean).join(' · ') : values;
}
