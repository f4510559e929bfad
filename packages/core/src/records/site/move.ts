import type { AngleCode } from '../../values/angles';
import { derivedId } from '../../values/hash';
import { sortedBy } from '../../values/lists';
import type { Move } from '../ledger/kind';
import type { Ledger } from '../ledger/ledger';
import { freeLabel, labelOnAngle } from './labels';
import type { Site } from './schema';
import { refuseIfAngleFull, sitesOf } from './writes';

// A site belongs to one patient and one angle, so a close-up that leaves either gets a stand-in. The stand-in
// remembers the sites that it stands for, and a move back returns to them.

const homeOf = (patientId: string, angle: AngleCode): string => derivedId(patientId, angle);

/** The id of the site that a close-up of this one has in the target. The device and the server derive the same. */
export function siteIdAfterMove(
  site: Site,
  target: Pick<Move['target'], 'id' | 'patient_id'>,
  angle: AngleCode,
): string {
  const home = homeOf(target.patient_id, angle);
  if (home === homeOf(site.patient_id, site.angle_code)) return site.id;
  return site.former_sites.find((former) => former.home === home)?.id ?? derivedId(site.id, target.id, angle);
}

/** The same, with the site made if need be. Call it inside `movingSites`. */
export function siteAfterMove(ledger: Ledger, closeUp: { site_id: string; y: number }, move: Move): string {
  const site = ledger.get('sites', closeUp.site_id);
  const angle_code = move.slot?.angle_code ?? site.angle_code;
  const id = siteIdAfterMove(site, move.target, angle_code);
  if (id === site.id) return id;
  const { merged_into } = site;
  const shown = ledger.get('sites', merged_into ?? site.id);
  const left = {
    home: homeOf(site.patient_id, site.angle_code),
    id: site.id,
    label: shown.label,
    merged_into,
  };
  const remembering = ({ former_sites }: Site): Site['former_sites'] => [
    ...former_sites.filter((one) => one.id !== id && one.home !== left.home),
    left,
  ];
  const rejoined = ledger.find('sites', id);
  if (rejoined) {
    ledger.update('sites', rejoined, { former_sites: remembering(rejoined) });
    return id;
  }

  const former = site.former_sites.find((one) => one.id === id);
  ledger.insert('sites', {
    ...site,
    id,
    patient_id: move.target.patient_id,
    angle_code,
    label: former?.label ?? labelOnAngle(shown, angle_code, closeUp),
    archived: false,
    merged_into: former?.merged_into ?? null,
    former_sites: remembering(site),
  });
  return id;
}

/**
 * Runs moves of close-ups, and then fits the sites that they made among the patient's own. Doing so afterwards lets
 * the sites of a swap take the labels, and the room, that the other side gives up.
 */
export function movingSites(ledger: Ledger, moves: () => void): void {
  const settled = new Set(ledger.where('sites', () => true).map(({ id }) => id));
  moves();
  const made = (): Site[] =>
    sortedBy(
      ledger.where('sites', ({ id }) => !settled.has(id)),
      ({ created_at, id }) => created_at + id,
    );
  for (const site of made()) {
    if (!site.merged_into) continue;
    const joined = ledger.find('sites', site.merged_into);
    // The site that it was merged into went when its last close-up did.
    if (!joined)
      ledger.insert('sites', { ...site, id: site.merged_into, merged_into: null, former_sites: [] });
    else if (joined.merged_into) ledger.update('sites', site, { merged_into: joined.merged_into });
  }
  for (const site of made().filter(({ merged_into }) => !merged_into)) {
    const others = sitesOf(ledger, site.patient_id).filter(({ id }) => settled.has(id));
    refuseIfAngleFull(others, site.angle_code);
    ledger.update('sites', site, { label: freeLabel(others, site) });
    settled.add(site.id);
  }
}
