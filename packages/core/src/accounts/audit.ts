import { z } from 'zod';
import { countOf } from '../values/wording';

export const auditEventSchema = z.object({
  id: z.string(),
  practice_id: z.string(),
  /** Null for the server's own work, such as a purge. */
  actor_id: z.string().nullable(),
  /** Both names are looked up when the log is read; the stored event holds ids only. */
  actor_name: z.string().nullable(),
  patient_name: z.string().nullable(),
  action: z.string(),
  entity: z.string(),
  entity_id: z.string(),
  at: z.string(),
  detail: z.record(z.string(), z.unknown()),
});
export type AuditEvent = z.infer<typeof auditEventSchema>;

/** One person, and all that the log holds of what they did with one patient's record. */
export const viewerSchema = z.object({
  actor_id: z.string().nullable(),
  actor_name: z.string().nullable(),
  /** Their roles in the practice, or their relation to the patient, whether or not they still have access. */
  known_as: z.array(z.string()),
  first_at: z.string(),
  last_at: z.string(),
  /** How many events there are of each action. */
  actions: z.record(z.string(), z.int()),
});
export type Viewer = z.infer<typeof viewerSchema>;

export const patientViewersSchema = z.object({
  /** Null once the patient is purged. */
  patient: z
    .object({
      display_name: z.string(),
      chart_no: z.string(),
      birth_date: z.string(),
      deleted_at: z.string().nullable(),
    })
    .nullable(),
  items: z.array(viewerSchema),
});
export type PatientViewers = z.infer<typeof patientViewersSchema>;

const times = (count: number): string => (count === 1 ? 'once' : `${count} times`);

const SIGHTS: Record<string, (count: number) => string> = {
  read_record: (count) => `loaded the record ${times(count)}`,
  view_image: (count) => `saw a photo ${times(count)}`,
  list_image: () => 'saw the thumbnail in the patient list',
  cache_image: (count) => `had photos stored for offline use ${times(count)}`,
  export: (count) => `exported ${times(count)}`,
};

/** "Loaded the record twice, saw a photo 12 times, made 3 entries or changes." Every event is in one of its parts. */
export function sightsInWords({ actions }: Viewer): string {
  const changes = Object.entries(actions).reduce(
    (sum, [action, count]) => sum + (SIGHTS[action] ? 0 : count),
    0,
  );
  const sentence = [
    ...Object.entries(SIGHTS).flatMap(([action, say]) => (actions[action] ? say(actions[action]) : [])),
    ...(changes > 0 ? [`made ${countOf(changes, 'entry or change', 'entries or changes')}`] : []),
  ].join(', ');
  return `${sentence.charAt(0).toUpperCase()}${sentence.slice(1)}.`;
}

const WHOLE_ACTIONS: Record<string, string> = {
  read_record: 'Loaded the record',
  list_image: 'Saw the thumbnail in the patient list',
  cache_image: 'Stored a photo for offline use',
  sign_in: 'Signed in',
  sign_out: 'Signed out',
  token_reused: 'Was signed out, because an old token came back',
  change_password: 'Changed a password',
  confirm_email: 'Confirmed their e-mail',
  change_email: 'Changed their e-mail',
  add_second_factor: 'Added a second factor',
  remove_second_factor: 'Removed a second factor',
  use_recovery_code: 'Used a recovery code',
  renew_recovery_codes: 'Made new recovery codes',
  invite: 'Sent an invitation',
  resend_invitation: 'Renewed an invitation',
  accept_invitation: 'Accepted an invitation',
  end_invitation: 'Ended an invitation',
  lock_invitation: 'Locked an invitation after wrong tries',
  revoke: 'Revoked an invitation or access',
  leave: 'Left the companion',
  mark_lost: 'Marked a photo’s file as lost',
  upload_refused: 'Sent a file that was refused',
  drop_note: 'Removed a replaced note',
  home_plan: 'Set the plan for home photos',
  make_current: 'Made an earlier photo current',
  swap: 'Swapped two photos',
  not_found: 'Asked for something that this practice does not have',
};

const VERBS: Record<string, string> = {
  create: 'Added',
  update: 'Changed',
  delete: 'Deleted',
  restore: 'Restored',
  purge: 'Purged',
  upload: 'Uploaded',
  sign: 'Signed',
  release: 'Released',
  withdraw: 'Withdrew',
  refile: 'Moved',
  merge: 'Merged',
  review: 'Reviewed',
  approve: 'Approved',
  deactivate: 'Deactivated',
  reactivate: 'Reactivated',
};

const EXPORTS: Record<string, string> = {
  pdf: 'a PDF',
  preview: 'the preview of a PDF',
  csv: 'a spreadsheet',
  zip: 'a zip',
  text: 'text',
  image: 'an image',
};

/** What happened, for someone who does not know the log's codes. */
export function eventInWords({ action, entity, detail }: AuditEvent): string {
  if (action === 'view_image')
    return detail.in ? `Got a photo in ${EXPORTS[String(detail.in)]}` : 'Viewed a photo';
  if (action === 'export') {
    const what = entity === 'practice' || detail.practice_wide ? 'the whole practice' : 'from the record';
    return `Exported ${what} as ${EXPORTS[String(detail.format)] ?? 'a file'}`;
  }
  const thing = entity.replace('close_up', 'close-up').replaceAll('_', ' ');
  const named = `${/^[aeio]/.test(thing) ? 'an' : 'a'} ${thing}`;
  const verb = VERBS[action];
  return WHOLE_ACTIONS[action] ?? (verb ? `${verb} ${named}` : `Worked on ${named}`);
}
