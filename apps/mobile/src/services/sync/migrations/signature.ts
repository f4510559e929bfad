import { CHART_TABLES, hashOf, signingDigest, sortedBy, type Chart, type Write } from '@dermomap/core';
import type { Api } from '../../api/client';
import type { Item } from '../queue/items';

/** The tables that a signer could see in 0.1.0. */
const V1_TABLES = ['encounters', 'global_photos', 'sites', 'close_ups', 'density_entries', 'score_entries'];

/** The signing digest of 0.1.0. Frozen: it must give what that version gave. */
function v1Digest(chart: Chart, encounterId: string): string {
  const sites = new Map(chart.sites.map((site) => [site.id, site]));
  const labelOf = (id: string): string | undefined => sites.get(sites.get(id)?.merged_into ?? id)?.label;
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
      [row.site_id, labelOf(row.site_id), row.global_photo_id, row.x, row.y],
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

/**
 * The last step of migrating a queued signature, taken when its turn comes and the server has all that went before it.
 * If the encounter is what the signer reviewed, it gets today's digest. Otherwise it keeps the old, which is refused.
 */
export async function carriedSignature(
  api: Api,
  { write, patient_ids, earlier_digest }: Item,
): Promise<Write> {
  const chart = await api.get<Chart>(`/patients/${patient_ids[0]}/chart`);
  const later = CHART_TABLES.filter((table) => !V1_TABLES.includes(table));
  const asReviewed = { ...chart, ...Object.fromEntries(later.map((table) => [table, []])) };
  const digest = signingDigest(asReviewed, write.id);
  const unchanged = v1Digest(chart, write.id) === earlier_digest;
  return {
    kind: 'encounter.sign',
    id: write.id,
    body: { ...write.body, digest: unchanged ? digest : earlier_digest },
  };
}
