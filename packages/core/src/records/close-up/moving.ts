import type { Site } from '../site/schema';
import type { CloseUp } from './schema';

/**
 * The close-ups that move with some of an angle's shots: each site whose current close-up is pinned to one of them,
 * with its earlier shots. When no shot stays, the unplaced ones go too.
 */
export function closeUpsMovingWith(
  chart: { close_ups: readonly CloseUp[]; sites: readonly Site[] },
  going: readonly { id: string; encounter_id: string; angle_code: string | null }[],
  whole: boolean,
): CloseUp[] {
  const [first] = going;
  const onAngle = new Set(
    chart.sites.filter((site) => site.angle_code === first?.angle_code).map(({ id }) => id),
  );
  const here = chart.close_ups.filter(
    (row) => row.encounter_id === first?.encounter_id && onAngle.has(row.site_id),
  );
  const leading = here.filter((row) => !row.superseded && going.some(({ id }) => id === row.global_photo_id));
  return whole ? here : here.filter((row) => leading.some(({ site_id }) => site_id === row.site_id));
}
