import { inTurn } from '../../inTurn';
import type { Vault } from '../../vault/vault';
import type { HeldStore } from './store';

const ROW = 'recent-charts';

/** The order in which charts were opened, which decides the ones to clear once the device holds too many. */
export class RecentCharts {
  private readonly turn = inTurn();
  private latest: string | undefined;

  constructor(
    private readonly vault: Vault,
    private readonly store: HeldStore,
    private readonly most: number,
  ) {}

  /** Resolves with the patients whose charts are now beyond the cap. */
  opened(patientId: string): Promise<string[]> {
    return this.turn(async () => {
      if (patientId === this.latest) return [];
      const [before = [], stored] = await Promise.all([
        this.vault.read<string[]>(ROW),
        this.store.storedPatientIds(),
      ]);
      const kept = new Set([patientId, ...stored]);
      const order = [...new Set([patientId, ...before, ...stored])].filter((id) => kept.has(id));
      await this.vault.commit({ [ROW]: order });
      this.latest = patientId;
      return order.slice(this.most);
    });
  }
}
