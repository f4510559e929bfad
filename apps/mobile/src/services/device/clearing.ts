import type { Vault } from '../vault/vault';

/** The ids of a user's workspaces that may hold a copy of the server's data. */
const OPEN = 'workspaces';
/** The photo ids and times that the audit log is still owed. */
const UNREPORTED_VIEWS = 'views.';
/** The names under which a workspace holds what exists nowhere else. */
const UNSENT_WORK = ['outbox.', 'photos.unsent.', 'drafts.'];

/**
 * Clears the workspaces in a user's vault that were open and are not among `ids`. What one keeps is out of reach
 * until the server admits that user to it again, and is then sent.
 */
export async function keepWorkspaces(
  vault: Vault,
  ids: readonly string[],
  { keepUnsent }: { keepUnsent: boolean },
): Promise<void> {
  const open = (await vault.read<string[]>(OPEN)) ?? [];
  const kept = [UNREPORTED_VIEWS, ...(keepUnsent ? UNSENT_WORK : [])];
  for (const id of open) if (!ids.includes(id)) await vault.within(id).erase(kept);
  if (open.join() !== ids.join()) await vault.commit({ [OPEN]: ids.length > 0 ? ids : undefined });
}
