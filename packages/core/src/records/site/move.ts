import { derivedId } from '../../values/hash';
import type { Move } from '../ledger/kind';
import type { Ledger } from '../ledger/ledger';
import { suggestSiteLabel, type Point } from './sites';
import { refuseIfAngleFull } from './writes';

/** A site belongs to one patient and angle, so a pin that leaves either gets a new one. */
export function siteAfterMove(
  ledger: Ledger,
  closeUp: Point & { site_id: string },
  { target, angle, now }: Move,
): string {
  const site = ledger.get('sites', closeUp.site_id);
  if (site.patient_id === target.patient_id && site.angle_code === angle) return site.id;

  // Derived, so that the device and the server give it the same id.
  const id = derivedId(site.id, target.id, angle);
  if (!ledger.find('sites', id)) {
    refuseIfAngleFull(ledger, target.patient_id, angle);
    const neighbours = ledger.where('sites', (row) => row.patient_id === target.patient_id);
    const label = suggestSiteLabel(neighbours, angle, closeUp);
    const place = { patient_id: target.patient_id, angle_code: angle };
    ledger.insert('sites', {
      ...site,
      ...place,
      id,
      label,
      created_at: now,
      archived: false,
      merged_into: null,
    });
  }
  return id;
}
