import { can, type Account, type Actor, type Permission, type Session } from '@dermomap/core';
import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { device } from '@/services/device';
import type { DeviceState } from '@/services/device/device';
import { proofOf } from '@/services/device/passwordProof';
import { workIn } from '@/services/sync/outbox/notices';
import type { Workspace } from '@/services/sync/workspaces';
import { unlock } from './activity';
import { useHeld } from './engine';

export type { Workspace };

const actions = {
  /** Call it with any session that the server returns. The password, if one was typed, then unlocks offline too. */
  async startSession(session: Session, password?: string): Promise<void> {
    const proof = password === undefined ? undefined : await proofOf(password);
    await device.startSession(session);
    unlock();
    await device.keepPasswordProof(proof).catch(() => undefined);
  },
  /** Clears the device's copy, and unsent work unless it is kept: check `useUnsentCount` and warn first. */
  signOut: (options?: { keepUnsent: boolean }): Promise<void> => device.signOut(options),
  forgetCompanion: (patientId: string): Promise<void> => device.forgetCompanion(patientId),
  chooseWorkspace: (id: string): Promise<void> => device.chooseWorkspace(id),
  /** Fetches the account's memberships and links again. */
  refreshAccount: (): Promise<void> => device.refreshAccount(),
  /** Takes an origin such as `https://clinic.example`. Naming another server signs the user out. */
  setServer: (server: string): Promise<void> => device.setServer(server),
};

export type SessionState = typeof actions & {
  /** `AppProviders` shows its children only once this is `signed_in` or `signed_out`. */
  status: DeviceState['status'];
  /** Who is signed in. Tokens never leave the API client. */
  session: Account | undefined;
  workspaces: Workspace[];
  /** Undefined while an account with several has yet to choose. */
  workspace: Workspace | undefined;
  /** The server's origin. Empty on a phone that has not been given one. */
  server: string;
  /** Why the last sign-in ended, for the sign-in screen. Unsent work is still there. */
  ended: DeviceState['ended'];
};

export function useSession(): SessionState {
  const state = useStore(device.state);
  return useMemo(() => {
    const { status, account, engines, chosen, server, ended } = state;
    const workspaces = engines.map((engine) => engine.workspace);
    return { ...actions, status, session: account, workspaces, workspace: chosen?.workspace, server, ended };
  }, [state]);
}

/** The user as the open workspace's practice knows them. */
export function useActor(): Actor {
  return useHeld((held) => held.actor);
}

const ALL_IN_USE: string[] = [];

/** The codes of the instruments that the open practice has switched off. */
export function useUnusedInstruments(): string[] {
  const { session, workspace } = useSession();
  const held = session?.memberships.find(({ practice_id }) => practice_id === workspace?.practice_id);
  return held?.unused_instruments ?? ALL_IN_USE;
}

export function useCan(permission: Permission): boolean {
  return can(useActor(), permission);
}

/** Whether the server is in reach. Do not ask before a write: `useWrite` works either way. */
export function useOnline(): boolean {
  return useStore(device.connection.state, (state) => state.online);
}

/** How many changes, photos and unsaved entries, in all of the user's workspaces, the server does not have. */
export function useUnsentCount(): number {
  const engines = useStore(device.state, (state) => state.engines);
  const subscribe = useMemo(
    () => (notify: () => void) => {
      const stops = engines.flatMap((engine) => [
        engine.store.state.subscribe(notify),
        engine.drafts.unsaved.subscribe(notify),
      ]);
      return () => stops.forEach((stop) => stop());
    },
    [engines],
  );
  return useSyncExternalStore(subscribe, () =>
    engines.reduce(
      (count, engine) =>
        count + workIn(engine.store.held.items).length + engine.drafts.unsaved.getState().length,
      0,
    ),
  );
}
