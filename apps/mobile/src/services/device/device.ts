import { accountSchema, actorIn, hashOf, type Account, type Session } from '@dermomap/core';
import { createStore } from 'zustand/vanilla';
import { createApi, type Api } from '../api/client';
import { ApiError } from '../api/errors';
import { SignIn, type Tokens } from '../api/signIn';
import { inTurn } from '../inTurn';
import { Connection } from '../network/connection';
import { eraseDisk, KeyMissing, notSaved, Vault } from '../vault/vault';
import { keepWorkspaces } from './clearing';
import { EndedSignIns } from './endedSignIns';
import type { DeviceState, PasswordProof, Platform } from './types';
import { openEngine } from '../sync/engine';
import { StoreTooNew, upgradeStore } from '../sync/migrations';
import { workspacesOf } from '../sync/workspaces';

export type { DeviceState, Platform };

interface Saved {
  server?: string;
  account?: Account;
  workspace_id?: string;
}

const SAVED = 'sign-in';
const PROOF = 'password-proof';

/** The sign-in on this device, and the data that it opens. It imports nothing of React Native. */
export class Device {
  readonly state;
  readonly connection: Connection;
  /** For calls made before signing in, or outside any practice. */
  readonly api: Api;
  private readonly turn = inTurn();
  private opened: Vault | undefined;
  private signIn: SignIn | undefined;
  private ended: EndedSignIns | undefined;
  private accountRequests = 0;

  constructor(private readonly platform: Platform) {
    this.state = createStore<DeviceState>(() => ({
      status: 'opening',
      server: platform.server,
      engines: [],
    }));
    this.connection = new Connection(
      platform,
      () => this.now.server,
      () => void this.resume(),
    );
    this.api = createApi((call) => this.signIn?.call(call) ?? this.connection.call(call));
  }

  /** Opens the stored data and resumes the outbox. It may be called again after a failure. */
  start(): Promise<void> {
    return this.turn(async () => {
      if (this.opened) return;
      const { openDisk, keychain } = this.platform;
      try {
        this.opened = await Vault.open(await openDisk(), keychain);
        await upgradeStore(this.opened);
        this.ended = new EndedSignIns(this.opened, this.connection.call.bind(this.connection));
        void this.ended.send();
        const [saved = {}, tokens] = await Promise.all([
          this.vault.read<Saved>(SAVED),
          keychain.loadTokens(),
        ]);
        this.state.setState({ server: saved.server ?? this.platform.server });
        if (!saved.account) return this.state.setState({ status: 'signed_out' });
        // The app was closed while a sign-in was ending.
        if (!tokens) return await this.leave('expired', saved.account);
        this.signIn = this.signInWith(JSON.parse(tokens));
        await this.admit(accountSchema.parse(saved.account), saved.workspace_id);
      } catch (error) {
        this.opened = this.signIn = undefined;
        const unopened = error instanceof KeyMissing ? 'key_missing' : 'unreadable';
        this.state.setState({ status: error instanceof StoreTooNew ? 'too_new' : unopened });
      }
    });
  }

  /** Gives up data whose key is lost. */
  async eraseAndStart(): Promise<void> {
    await eraseDisk(await this.platform.openDisk());
    await this.platform.keychain.saveTokens(undefined);
    await this.start();
  }

  /** Takes a session from the server. Another user's unsent work stays on the device, closed, for them. */
  startSession(session: Session, workspaceId?: string): Promise<void> {
    return this.turn(async () => {
      const { account, chosen } = this.now;
      this.accountRequests += 1;
      const sameUser = account?.user.id === session.user.id;
      if (account && !sameUser) await this.leave('expired');
      await this.saveTokens(session);
      await this.keepPasswordProof(undefined);
      const replaced = this.signIn?.refreshToken;
      (this.signIn ??= this.signInWith(session)).replace(session);
      if (replaced !== session.refresh_token) await this.withdraw(replaced);
      await this.admit(
        accountSchema.parse(session),
        workspaceId ?? (sameUser ? chosen?.workspace.id : undefined),
      );
    });
  }

  /** It goes with the sign-in, which a password change on any other device ends. */
  keepPasswordProof(proof: PasswordProof | undefined): Promise<void> {
    return this.vault.commit({ [PROOF]: this.signIn && proof });
  }

  passwordProof(): Promise<PasswordProof | undefined> {
    return this.vault.read(PROOF);
  }

  /** Fetches the account again, after a role, a name or a link has changed. */
  async refreshAccount(): Promise<void> {
    const { signIn } = this;
    if (!signIn) return;
    const asked = ++this.accountRequests;
    const account = accountSchema.parse(await signIn.call({ method: 'GET', path: '/auth/me' }));
    // An older answer could lack a workspace that was added since.
    if (asked === this.accountRequests) await this.whileSignedIn(signIn, () => this.update(account));
  }

  chooseWorkspace(id: string): Promise<void> {
    return this.turn(async () => this.now.account && this.admit(this.now.account, id));
  }

  /** Tokens and data belong to one server, so a change of server ends the sign-in. */
  setServer(server: string): Promise<void> {
    return this.turn(async () => {
      if (server === this.now.server) return;
      if (this.now.account) await this.leave('expired');
      await this.saveServer(server);
      this.state.setState({ server, ended: undefined });
    });
  }

  /** Clears the user's open workspaces. Unsent work goes too, unless it is kept for their next sign-in. */
  signOut({ keepUnsent = false } = {}): Promise<void> {
    return this.turn(() => this.leave(keepUnsent ? 'expired' : undefined));
  }

  /** Clears a record that the user has left, unsent work included. With nothing else to open, it signs them out. */
  async forgetCompanion(patientId: string): Promise<void> {
    const { account } = this.now;
    if (!account) return;
    const rest = {
      ...account,
      companions: account.companions.filter((link) => link.patient_id !== patientId),
    };
    await (workspacesOf(rest).length > 0 ? this.turn(() => this.update(rest)) : this.signOut());
    await this.vaultOf(account).within(patientId).erase();
  }

  /** Tries everything that is waiting: on launch, on reconnecting and on coming to the foreground. */
  async resume(): Promise<void> {
    await Promise.all([this.ended?.send(), ...this.now.engines.map((engine) => engine.resume())]);
  }

  /** Stops all sending and storing, as closing the app does. */
  stop(): void {
    for (const engine of this.now.engines) engine.close();
    this.opened?.close();
    this.signIn = undefined;
    this.connection.stop();
  }

  private get now(): DeviceState {
    return this.state.getState();
  }

  private get vault(): Vault {
    if (!this.opened) throw new Error('The storage on this device is not open.');
    return this.opened;
  }

  private vaultOf({ user }: Account): Vault {
    return this.vault.within(hashOf([this.now.server, user.id]).slice(0, 24));
  }

  private saveTokens({ token, refresh_token }: Tokens): Promise<void> {
    return this.platform.keychain.saveTokens(JSON.stringify({ token, refresh_token })).catch(notSaved);
  }

  /** Forgets who was signed in. With the usual server that takes no room, so it works on a full device. */
  private saveServer(server: string): Promise<void> {
    const saved: Saved | undefined = server === this.platform.server ? undefined : { server };
    return this.vault.commit({ [SAVED]: saved, [PROOF]: undefined });
  }

  private async withdraw(refresh_token: string | undefined): Promise<void> {
    if (refresh_token)
      await this.ended?.add(this.platform.newId(), { server: this.now.server, refresh_token });
  }

  private whileSignedIn(signIn: SignIn, task: () => Promise<void>): Promise<void> {
    return this.turn(async () => (signIn === this.signIn ? task() : undefined));
  }

  private signInWith(tokens: Tokens): SignIn {
    const { server } = this.now;
    const signIn: SignIn = new SignIn(tokens, {
      exchange: (call) => this.connection.call(call, server),
      onRenewed: (session) =>
        this.whileSignedIn(signIn, async () => {
          await this.saveTokens(session);
          await this.update(accountSchema.parse(session));
        }),
      onDenied: (code, practiceId) => void this.whileSignedIn(signIn, () => this.denied(code, practiceId)),
    });
    return signIn;
  }

  private async denied(code: string, practiceId: string | undefined): Promise<void> {
    const { account } = this.now;
    if (code !== 'deactivated') return this.leave(code === 'needs_second_factor' ? code : 'expired');
    if (!account || !practiceId) return this.leave('deactivated');
    const elsewhere = (held: { practice_id: string }): boolean => held.practice_id !== practiceId;
    const { memberships, companions } = account;
    await this.update({
      ...account,
      memberships: memberships.filter(elsewhere),
      companions: companions.filter(elsewhere),
    });
  }

  private async update(account: Account): Promise<void> {
    if (workspacesOf(account).length === 0) return this.leave('deactivated');
    if (hashOf(account) !== hashOf(this.now.account))
      await this.admit(account, this.now.chosen?.workspace.id);
  }

  /** Opens the account's workspaces, and clears those that it no longer has of all but unsent work. */
  private async admit(account: Account, workspaceId: string | undefined): Promise<void> {
    const { signIn, platform, connection } = this;
    const { server, engines: before } = this.now;
    const vault = this.vaultOf(account);
    const workspaces = workspacesOf(account);
    const engines = await Promise.all(
      workspaces.map(async (workspace) => {
        const actor = actorIn(account, workspace.practice_id);
        const open = before.find((engine) => engine.workspace.id === workspace.id);
        if (open && hashOf(open.store.held.actor) !== hashOf(actor)) open.store.state.setState({ actor });
        if (open) return hashOf(open.workspace) === hashOf(workspace) ? open : { ...open, workspace };
        const api = createApi(async (call) => {
          if (signIn && signIn === this.signIn) return signIn.call(call, workspace.practice_id);
          throw new ApiError(401, 'unauthenticated', 'You are signed out.');
        });
        const ports = { ...platform, api, connection, now: () => connection.serverTime() };
        return openEngine(vault.within(workspace.id), workspace, actor, ports);
      }),
    );
    const ids = workspaces.map(({ id }) => id);
    const chosen = engines.length === 1 ? engines[0] : engines[ids.indexOf(workspaceId ?? '')];
    const saved: Saved = { server, account, workspace_id: chosen?.workspace.id };
    // A launch writes nothing, so that a full device still opens and sends its work.
    if (JSON.stringify(saved) !== JSON.stringify(await this.vault.read(SAVED)))
      await this.vault.commit({ [SAVED]: saved });
    this.state.setState({ status: 'signed_in', account, engines, chosen, ended: undefined });

    for (const engine of before) if (!ids.includes(engine.workspace.id)) engine.close();
    await keepWorkspaces(vault, ids, 'unsent');
    await Promise.all(engines.map((engine) => engine.dropForbidden()));
    void this.resume();
  }

  /** Ends the sign-in and clears the copy. Unsent work goes too only if the user ended it, having been warned. */
  private async leave(ended?: DeviceState['ended'], account = this.now.account): Promise<void> {
    const { engines, server } = this.now;
    const refreshToken = this.signIn?.refreshToken;
    this.signIn = undefined;
    for (const engine of engines) engine.close();
    try {
      await this.withdraw(refreshToken);
      await this.platform.keychain.saveTokens(undefined);
      if (account)
        await keepWorkspaces(
          this.vaultOf(account),
          [],
          !ended ? 'nothing' : ended === 'deactivated' ? 'unsent' : 'sent',
        );
      await this.saveServer(server);
    } finally {
      this.state.setState({
        status: 'signed_out',
        account: undefined,
        engines: [],
        chosen: undefined,
        ended,
      });
    }
  }
}
