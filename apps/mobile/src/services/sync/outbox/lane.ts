import { retryDelayMs } from '@dermomap/core';
import { ApiError, isMismatch } from '../../api/errors';
import type { Schedule } from '../../schedule';
import type { Item } from '../queue/items';

export interface FailedTry {
  failures: number;
  message: string;
}

export interface LanePorts {
  next(resting: (item: Item) => boolean): Item | undefined;
  /** Resolves once the item is settled, as stored or as refused. Rejects when it is to be tried again. */
  deliver(item: Item): Promise<void>;
  onTried(item: Item, failed: FailedTry | undefined): void;
  schedule: Schedule;
}

/** The rest that the whole lane takes when the server is out of reach. */
const EVERYTHING = '*';

/** Sends items one at a time, and retries on the schedule. It never asks whether the device is online. */
export class Lane {
  private readonly failures = new Map<string, number>();
  private readonly rests = new Map<string, () => void>();
  private running: Promise<void> | undefined;
  private wanted = false;
  private restarts = 0;
  private stopped = false;

  constructor(private readonly ports: LanePorts) {}

  /** Sends what is due. Resolves when nothing more is. */
  run(): Promise<void> {
    this.wanted = true;
    return (this.running ??= Promise.resolve().then(() => this.drain()));
  }

  /** Starts the retry schedule again, with a try at once. */
  restart(): Promise<void> {
    this.restarts += 1;
    this.cancelRests();
    this.failures.clear();
    return this.run();
  }

  stop(): void {
    this.stopped = true;
    this.cancelRests();
  }

  private async drain(): Promise<void> {
    while (this.wanted && !this.stopped && !this.rests.has(EVERYTHING)) {
      const item = this.ports.next(({ key }) => this.rests.has(key));
      this.wanted = item !== undefined;
      if (item) await this.attempt(item);
    }
    this.running = undefined;
  }

  private async attempt(item: Item): Promise<void> {
    const { restarts } = this;
    try {
      await this.ports.deliver(item);
      this.failures.delete(EVERYTHING);
      this.failures.delete(item.key);
      this.ports.onTried(item, undefined);
    } catch (error) {
      // A reconnection during the try has already asked for another.
      if (this.stopped || restarts !== this.restarts) return;
      const outOfReach = isMismatch(error) || (error instanceof ApiError && error.code === 'unreachable');
      const failures = this.rest(outOfReach ? EVERYTHING : item.key);
      if (!outOfReach) this.ports.onTried(item, { failures, message: (error as Error).message });
    }
  }

  private rest(key: string): number {
    const failures = (this.failures.get(key) ?? 0) + 1;
    this.failures.set(key, failures);
    const wake = (): void => {
      this.rests.delete(key);
      void this.run();
    };
    this.rests.set(key, this.ports.schedule(wake, retryDelayMs(failures)));
    return failures;
  }

  private cancelRests(): void {
    for (const cancel of this.rests.values()) cancel();
    this.rests.clear();
  }
}
