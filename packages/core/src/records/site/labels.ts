import type { AngleCode } from '../../values/angles';
import { foldText } from '../../values/search';
import type { Site } from './schema';

/** Names for the upper and lower half of each view. They hold however the head is turned in the frame. */
const REGIONS: Record<AngleCode, [string, string]> = {
  frontal: ['Frontal', 'Hairline'],
  vertex: ['Vertex', 'Vertex'],
  left: ['Left parietal', 'Left temporal'],
  right: ['Right parietal', 'Right temporal'],
  posterior: ['Crown', 'Occipital'],
  midline_part: ['Midline', 'Midline'],
};

const regionAt = (angle: AngleCode, y: number): string => REGIONS[angle][y < 0.45 ? 0 : 1];

type Named = Pick<Site, 'id' | 'label' | 'angle_code'>;

function firstFree(sites: readonly Site[], from: number, labelFor: (number: number) => string): string {
  const taken = new Set(sites.map((site) => foldText(site.label)));
  let number = from;
  while (taken.has(foldText(labelFor(number)))) number += 1;
  return labelFor(number);
}

/** A label such as "Left parietal 2" that none of the patient's sites has. */
export function suggestSiteLabel(sites: readonly Site[], angle: AngleCode, { y }: { y: number }): string {
  return firstFree(sites, 1, (number) => `${regionAt(angle, y)} ${number}`);
}

/** The region in a label of the suggested form. Undefined for one that somebody typed. */
function suggestedRegion({ label, angle_code }: Omit<Named, 'id'>): string | undefined {
  return REGIONS[angle_code].find((region) => label.replace(/ \d+$/, '') === region && label !== region);
}

/** A label without the number that tells it from another of the same name. */
export function labelStem(site: Omit<Named, 'id'>): string {
  return suggestedRegion(site) ?? site.label.replace(/ \(\d+\)$/, '');
}

/** A typed label stays as it is. A suggested one names a region, so it changes with the angle. */
export function labelOnAngle(site: Named, angle: AngleCode, { y }: { y: number }): string {
  const region = suggestedRegion(site);
  return region && angle !== site.angle_code ? site.label.replace(region, regionAt(angle, y)) : site.label;
}

/** What to tell the user when another of the patient's sites on that angle has the label. */
export function whyLabelIsTaken(
  sites: readonly Site[],
  { id, label, angle_code }: Named,
): string | undefined {
  const same = (site: Site): boolean =>
    site.angle_code === angle_code && site.merged_into === null && foldText(site.label) === foldText(label);
  if (!sites.some((site) => site.id !== id && same(site))) return undefined;
  return 'Site label is already used by another site on this angle.';
}

/** The site's own label if it is free. Otherwise "Vertex 1" becomes "Vertex 2", and "Scar" becomes "Scar (2)". */
export function freeLabel(sites: readonly Site[], site: Named): string {
  if (!whyLabelIsTaken(sites, site)) return site.label;
  const others = sites.filter(({ id }) => id !== site.id);
  const stem = labelStem(site);
  return suggestedRegion(site)
    ? firstFree(others, 1, (number) => `${stem} ${number}`)
    : firstFree(others, 2, (number) => `${stem} (${number})`);
}
