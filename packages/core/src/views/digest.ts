import { hashOf } from '../hash';
import { sortedBy } from '../lists';
import type { Chart } from '../records/chart';
import { siteFinder } from './sites';

/**
 * A fingerprint of what a signer reviews. It leaves out what the server fills in later (times, sizes, upload
 * states), so a device that signs offline gets the same value as the server will.
 */
export function signingDigest(chart: Chart, encounterId: string): string {
  const siteOf = siteFinder(chart.sites);
  const encounter = chart.encounters.find(({ id }) => id === encounterId);
  const current = <Row extends { id: string; encounter_id: string; superseded: boolean }>(
    rows: Row[],
  ): Row[] =>
    sortedBy(
      rows.filter((row) => row.encounter_id === encounterId && !row.superseded),
      (row) => row.id,
    );

  return hashOf([
    [encounter?.date, encounter?.notes, encounter?.patient_note],
    current(chart.global_photos).map((row) => [row.id, row.angle_code, row.sha256]),
    current(chart.close_ups).map((row) => [
      [row.id, row.sha256, row.magnification, row.device_note],
      [row.site_id, siteOf(row.site_id)?.label, row.global_photo_id, row.x, row.y],
    ]),
    current(chart.density_entries).map((row) => [
      row.closeup_id,
      row.hairs_per_cm2,
      row.fu_per_cm2,
      row.thin_pct,
    ]),
    current(chart.score_entries).map((row) => [
      row.id,
      row.instrument_version,
      row.inputs,
      row.evidence_ids,
      row.evidence_by_item,
    ]),
  ]);
}
