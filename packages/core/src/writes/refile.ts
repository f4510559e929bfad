import type { AngleCode } from '../angles';
import { derivedId } from '../hash';
import type { CloseUp, Encounter, GlobalPhoto } from '../records/chart';
import { suggestSiteLabel } from '../views/sites';
import type { Ledger } from './ledger';
import { dropEvidence } from './photoFile';
import { refuseIfAngleFull, removeSiteIfUnused } from './sites';
import { latest, settle } from './supersede';

/** A site belongs to one patient and angle, so a pin that leaves either gets a new one. */
function siteAfterMove(
  ledger: Ledger,
  closeUp: CloseUp,
  target: Encounter,
  angle: AngleCode,
  now: string,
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

export function refilePhoto(
  ledger: Ledger,
  photo: GlobalPhoto,
  target: Encounter,
  angle: AngleCode,
  now: string,
): void {
  const leaves = target.id !== photo.encounter_id;
  if (!leaves && angle === photo.angle_code) return;
  const home = { encounter_id: target.id, patient_id: target.patient_id };

  dropEvidence(ledger, photo.id, leaves ? 'score' : 'items');
  ledger.update('global_photos', photo, {
    ...home,
    ...latest(ledger, 'global_photos', target.id),
    angle_code: angle,
    origin: leaves ? 'clinic' : photo.origin,
  });

  const pinned = ledger
    .where('close_ups', (row) => row.global_photo_id === photo.id)
    .sort((a, b) => a.seq - b.seq);
  for (const closeUp of pinned) {
    const site_id = siteAfterMove(ledger, closeUp, target, angle, now);
    ledger.update('close_ups', closeUp, { ...home, ...latest(ledger, 'close_ups', target.id), site_id });
    for (const entry of ledger.where('density_entries', (row) => row.closeup_id === closeUp.id)) {
      ledger.update('density_entries', entry, home);
    }
    if (leaves) dropEvidence(ledger, closeUp.id);
    removeSiteIfUnused(ledger, closeUp.site_id);
  }

  for (const encounterId of [photo.encounter_id, target.id]) {
    settle(ledger, 'global_photos', encounterId);
    settle(ledger, 'close_ups', encounterId);
  }
}
