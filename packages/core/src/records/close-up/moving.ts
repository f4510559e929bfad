import type { AngleCode } from '../../values/angles';
import type { Chart, Rows } from '../ledger/rows';
import { lastMoveFrom, movedFrom, whereabouts } from '../photo/shots';
import { siteIdAfterMove } from '../site/move';
import type { CloseUp } from './schema';

/**
 * The close-ups that move with some of an angle's shots: each site whose current close-up is pinned to one of them,
 * with its earlier shots. Unplaced ones go when no shot stays or, on a move back, if they came with it.
 */
export function closeUpsMovingWith(
  chart: Pick<Chart, 'global_photos' | 'close_ups' | 'sites'>,
  going: readonly Rows['global_photos'][],
  target: Pick<Rows['encounters'], 'id' | 'patient_id'>,
  angle: AngleCode | null,
): CloseUp[] {
  const { encounter_id, angle_code } = going[0] ?? {};
  // An extra photo takes no pins.
  if (!angle) return [];
  const shots = chart.global_photos.filter(
    (row) => row.encounter_id === encounter_id && row.angle_code === angle_code,
  );
  const back = lastMoveFrom(going, whereabouts(target.id, angle));
  return chart.sites
    .filter((site) => site.angle_code === angle_code)
    .flatMap((site) => {
      const closeUps = chart.close_ups.filter(
        (row) => row.encounter_id === encounter_id && row.site_id === site.id,
      );
      const current = closeUps.find((row) => !row.superseded);
      const pinned = current?.global_photo_id;
      const home = whereabouts(target.id, siteIdAfterMove(site, target, angle));
      const unplacedGoes = back
        ? current?.moved_from === movedFrom(home, back)
        : going.length === shots.length;
      const goes = pinned ? going.some(({ id }) => id === pinned) : unplacedGoes;
      return goes ? closeUps : [];
    });
}
