import { isRefused } from '../api/errors';
import type { Call } from '../api/transport';
import { inTurn } from '../inTurn';
import type { Vault } from '../vault/vault';

const ROW = 'ended-';

interface Ended {
  server: string;
  refresh_token: string;
}

/** Sign-ins that ended on this device, kept until their server has withdrawn the tokens. */
export class EndedSignIns {
  private readonly turn = inTurn();
  private readonly unsent = new Map<string, Ended>();

  constructor(
    private readonly vault: Vault,
    private readonly call: (call: Call, server: string) => Promise<unknown>,
  ) {}

  /** It does not wait for the server. If the device is full, the server is still told from memory. */
  async add(newId: string, ended: Ended): Promise<void> {
    const id = ROW + newId;
    this.unsent.set(id, ended);
    await this.vault.commit({ [id]: ended }).catch(() => undefined);
    void this.send();
  }

  /** What cannot be sent now waits for the next contact or launch. */
  send(): Promise<void> {
    return this.turn(async () => {
      const stored = await this.vault.entries<Ended>(ROW);
      for (const [id, { server, ...body }] of new Map([...stored, ...this.unsent])) {
        const logout = this.call({ method: 'POST', path: '/auth/logout', body }, server);
        if (!(await logout.then(() => true, isRefused))) continue;
        this.unsent.delete(id);
        await this.vault.commit({ [id]: undefined });
      }
    }).catch(() => undefined);
  }
}
