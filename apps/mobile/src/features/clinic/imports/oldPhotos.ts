import { sortedBy, type AngleCode, type Chart, type Slot, type Write } from '@dermomap/core';
import type { ChosenFile } from '@/services/files';
import type { PreparedPhoto } from '@/services/import';

/** A site that the patient has, or one that the first of its close-ups will make. */
export interface SiteChoice {
  id: string;
  label: string;
  angle_code: AngleCode;
}

export type Place = { slot: Slot; site?: undefined } | { site: SiteChoice; slot?: undefined };

/** A checked file that waits to be filed. Its own bytes stay on the disk until then. */
export interface OldPhoto extends Omit<PreparedPhoto, 'bytes'> {
  id: string;
  file: ChosenFile;
  /** Missing until the user gives one, if the file has none that is possible. */
  date?: string;
  place?: Place;
  /** Why it could not be saved. */
  problem?: string;
}

/** By day and then by time, so that the later of two shots of an angle becomes current. Undated ones come last. */
export function inFilingOrder(photos: readonly OldPhoto[]): OldPhoto[] {
  return sortedBy(photos, ({ date = '9999', captured_at = '' }) => date + captured_at);
}

export function hashesIn({ global_photos, close_ups }: Chart): string[] {
  return [...global_photos, ...close_ups].flatMap((row) => (row.upload_state === 'failed' ? [] : row.sha256));
}

/** The clinic drafts that photos can join, by day. */
export function draftsByDay({ encounters }: Chart): Map<string, string> {
  const drafts = encounters.filter(({ state, source }) => state === 'draft' && source === 'clinic');
  return new Map(drafts.map(({ date, id }) => [date, id]));
}

/** A close-up is filed without a pin: only someone who looks at the photos can say where it was taken. */
export function writeFor(photo: OldPhoto, { slot, site }: Place, encounter_id: string, chart: Chart): Write {
  const { id, sha256, width, height, captured_at } = photo;
  const file = { encounter_id, sha256, width, height, captured_at };
  if (slot) {
    const where = slot.angle_code ? { angle_code: slot.angle_code } : { label: slot.label ?? '' };
    return { kind: 'global_photo.create', id, body: { ...file, ...where } };
  }
  const { id: site_id, ...new_site } = site;
  const { x, y } = chart.close_ups.find((row) => row.site_id === site_id) ?? { x: 0.5, y: 0.5 };
  return { kind: 'close_up.create', id, body: { ...file, site_id, new_site, global_photo_id: null, x, y } };
}
