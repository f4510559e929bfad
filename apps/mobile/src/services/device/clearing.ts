import type { Vault } from '../vault/vault';

/** The ids of a user's workspaces that may hold a copy of the server's data. */
const OPEN = 'workspaces';
/** The photo ids and times that the audit log is still owed. */
const UNREPORTED_VIEWS = 'views.';
/** The names under which a workspace holds what exists nowhere else. */
const UNSENT_WORK = ['outbox.', 'photos.unsent.', 'drafts.'];
/** Originals that were uploaded. A restore of the server can put them back in the outbox. */
const SENT_PHOTOS = 'photos.sent.';
/** What may be the only copy, if the server is restored from a backup. */
const SENT_WORK = ['sent.', SENT_PHOTOS, 'restore'];
const KEPT = { nothing: [], unsent: UNSENT_WORK, sent: [...UNSENT_WORK, ...SENT_WORK] };

/**
 * Clears the workspaces in a user's vault that were open and are not among `ids`. What one keeps is out of reach
 * until the server admits that user to it again, and is then sent.
 */
export async function keepWorkspaces(
  vault: Vault,
  ids: readonly string[],
  keep: keyof typeof KEPT,
): Promise<void> {
  const open = (await vault.read<string[]>(OPEN)) ?? [];
  for (const workspace of open.filter((id) => !ids.includes(id)).map((id) => vault.within(id))) {
    const resending = keep === 'unsent' && (await workspace.names('outbox.')).length > 0;
    await workspace.erase([UNREPORTED_VIEWS, ...KEPT[keep], ...(resending ? [SENT_PHOTOS] : [])]);
  }
  if (open.join() !== ids.join()) await vault.commit({ [OPEN]: ids.length > 0 ? ids : undefined });
}
