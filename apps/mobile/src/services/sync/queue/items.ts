import { dependsOn, type FieldError, type Rows, type Site, type Table, type Write } from '@dermomap/core';

export interface Hold {
  /** The server's code; `blocked` behind another refusal; `set_aside` by the user; or `restored`, for a release that a restore undid. */
  code: string;
  message: string;
  /** The fields of the write that were at fault. */
  fields?: string[];
  /** The key of the refused item that a blocked one waits for. */
  behind?: string;
}

/** One thing to send: a write, or the file of a photo whose write the server has. */
export interface Item {
  /** Also the write's Idempotency-Key. */
  key: string;
  /** The order of sending. No clock has a part in it. */
  seq: number;
  lane: 'record' | 'file';
  write: Write;
  queued_at: string;
  /** The charts that it touches: two for a photo refiled to another patient. */
  patient_ids: string[];
  /** The photos whose bytes the device keeps for it. */
  photo_ids: string[];
  /** What it was about when it was queued, so that it can be named and filed whatever happens to the chart. */
  subject: { patient_name: string; encounter_id?: string; date?: string; row?: Rows[Table]; site?: Site };
  /** The server was restored after acknowledging it, or while it waited. It may rest on work that is yet to come back. */
  restore?: 'resent' | 'waited';
  /** A signature's digest as an earlier version made it, which is exchanged for today's when it is sent. */
  earlier_digest?: string;
  /** Set once it is refused. It is then kept, unsent, until the user decides. */
  hold?: Hold;
}

export function holdOf({
  code,
  message,
  errors,
}: {
  code: string;
  message: string;
  errors: FieldError[];
}): Hold {
  return { code, message, fields: errors.map(({ field }) => field) };
}

export function photoIdsOf(write: Write): string[] {
  if (write.kind === 'home_set.send') return write.body.photos?.map((photo) => photo.id) ?? [];
  return write.kind === 'global_photo.create' || write.kind === 'close_up.create' ? [write.id] : [];
}

export function uploadPathOf({ write }: Item): string {
  return write.kind === 'home_set.send'
    ? `/companion/patients/${write.body.patient_id}/submissions/${write.id}/media`
    : '/media';
}

export function awaitsChartNumber({ write, hold }: Item): boolean {
  return write.kind === 'patient.create' && hold?.code === 'chart_no_taken';
}

/** The dates of a write that the server found impossible, which a wrong clock on the device explains. */
export function refusedDates({ write, hold }: Item): string[] {
  return (hold?.fields ?? []).filter((field) => /(?<!birth_)date$/.test(field) && field in write.body);
}

/** Made by the app and not by its user. It is never held, and losing it loses nothing. */
export function isAutomatic({ write }: Item): boolean {
  return write.kind === 'alignment.create' && !write.body.by_hand;
}

/** The writes that screens show over the server's copy. A visit stays while its chart number or date is corrected. */
export function shownItems(items: readonly Item[]): Item[] {
  const correctable = (item: Item): boolean =>
    awaitsChartNumber(item) || (item.write.kind === 'encounter.create' && refusedDates(item).length > 0);
  const kept = new Set(items.filter(correctable).map((item) => item.key));
  return items.filter(({ lane, key, hold }) => lane === 'record' && (!hold || kept.has(hold.behind ?? key)));
}

/** Whether a later write needs what a refused one would have made, the site of a close-up included. */
export function restsOn(later: Write, refused: Write): boolean {
  const siteMadeBy = (write: Write): string | undefined =>
    write.kind === 'close_up.create' && write.body.new_site ? write.body.site_id : undefined;
  const site = siteMadeBy(refused);
  return (
    dependsOn(later, refused) ||
    (site !== undefined && site !== siteMadeBy(later) && JSON.stringify(later).includes(site))
  );
}

export function blockedBy(refused: Item): Hold {
  const behind = refused.hold?.behind ?? refused.key;
  return { code: 'blocked', message: 'It depends on a change that was not saved.', behind };
}

/** The item with its hold, and each later write that rests on it, directly or through another. */
export function holdWithDependants(items: readonly Item[], refused: Item, hold: Hold): Item[] {
  const root = { ...refused, hold };
  const held = [root];
  if (refused.lane === 'file') return held;
  for (const item of items) {
    if (item.seq <= refused.seq || item.hold || item.lane === 'file') continue;
    if (held.some(({ write }) => restsOn(item.write, write))) held.push({ ...item, hold: blockedBy(root) });
  }
  return held;
}

const isSharing = ({ kind }: Write): boolean => kind === 'encounter.release' || kind === 'encounter.withdraw';

/**
 * The next item of a lane that may go. A patient's writes go in order, so one that is resting after a failure
 * holds up that patient only. A release waits for its encounter's files and lets other writes pass.
 */
export function nextToSend(
  items: readonly Item[],
  lane: Item['lane'],
  resting: (item: Item) => boolean,
): Item | undefined {
  const waiting = items.filter((item) => !item.hold);
  if (lane === 'file') return waiting.find((item) => item.lane === 'file' && !resting(item));

  const uploading = new Set(
    waiting.flatMap((item) => (item.lane === 'file' ? item.subject.encounter_id : [])),
  );
  const stalledPatients = new Set<string>();
  const stalledReleases = new Set<string>();
  for (const item of waiting.filter((other) => other.lane === 'record')) {
    const { write, patient_ids } = item;
    const release = write.kind === 'encounter.release';
    if (isSharing(write) && stalledReleases.has(write.id)) continue;
    if (release && (uploading.has(write.id) || resting(item))) stalledReleases.add(write.id);
    else if (resting(item) || patient_ids.some((id) => stalledPatients.has(id)))
      for (const id of patient_ids) stalledPatients.add(id);
    else return item;
  }
  return undefined;
}
