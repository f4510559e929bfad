import { HEADERS, type Mismatch } from '@dermomap/core';
import { createStore } from 'zustand/vanilla';
import { isMismatch, unreachable } from '../api/errors';
import { Transport, type Call, type TransportPorts } from '../api/transport';
import type { Schedule } from '../schedule';

export interface ConnectionPorts extends Pick<TransportPorts, 'fetch'> {
  /** The device's clock, in milliseconds. */
  clock(): number;
  schedule: Schedule;
}

const HEALTH: Call = { method: 'GET', path: '/health' };
const PROBE_MS = 10_000;
/** The Date header counts whole seconds and arrives late, so a smaller difference is noise. */
const SKEW_MS = 60_000;

/** Whether the server is in reach, judged by its answers. The system's network flag is only a hint. */
export class Connection {
  readonly state = createStore<{ online: boolean; mismatch?: Mismatch }>(() => ({ online: true }));
  private readonly restoreWatchers = new Set<(mark: string) => Promise<void>>();
  /** The server that has answered in this app's protocol. */
  private agreed: string | undefined;
  private readonly transport: Transport;
  private cancelProbe: (() => void) | undefined;
  private skew = 0;
  private stopped = false;

  constructor(
    private readonly ports: ConnectionPorts,
    private readonly server: () => string,
    private readonly onReconnect: () => void,
  ) {
    this.transport = new Transport(ports);
  }

  async call(call: Call, server = this.server()): Promise<unknown> {
    // A server from before protocols would take a write, and drop the fields that it does not know.
    if (call.headers?.['idempotency-key'] && this.agreed !== server) await this.call(HEALTH, server);
    // A tab that has handed over must not spend the tokens that the new one has read.
    if (this.stopped) throw unreachable();
    const { content, error, headers } = await this.transport.call(server, call);

    const skew = Date.parse(headers?.get('date') ?? '') - this.ports.clock();
    if (!Number.isNaN(skew)) this.skew = Math.abs(skew) > SKEW_MS ? skew : 0;
    const mark = server === this.server() && headers?.get(HEADERS.restore);
    if (mark) await Promise.all([...this.restoreWatchers].map((watcher) => watcher(mark)));
    if (!error) this.agreed = server;
    if (server === this.server() && (!error || isMismatch(error))) this.setMismatch(error);
    this.setOnline(headers !== undefined);
    if (error) throw error;
    return content;
  }

  /** Tells of the server's last restore at each answer, before the caller can act on it. Returns what stops that. */
  watchRestores(watcher: (mark: string) => Promise<void>): () => void {
    this.restoreWatchers.add(watcher);
    return () => void this.restoreWatchers.delete(watcher);
  }

  /** The time by the server's clock, as far as the device knows it. */
  serverTime(): string {
    return new Date(this.ports.clock() + this.skew).toISOString();
  }

  /** The system says that the network has come or gone. */
  hint(connected: boolean): void {
    if (!connected) {
      this.transport.abortAll();
      this.setOnline(false);
    }
    this.probe();
  }

  stop(): void {
    this.stopped = true;
    this.cancelProbe?.();
    this.transport.abortAll();
  }

  private probe(): void {
    if (this.server()) this.call(HEALTH).catch(() => undefined);
  }

  private setMismatch(mismatch: Mismatch | undefined): void {
    if (mismatch?.code === this.state.getState().mismatch?.code) return;
    this.state.setState({ mismatch });
    if (mismatch) this.agreed = undefined;
    else this.onReconnect();
  }

  private setOnline(online: boolean): void {
    if (this.stopped) return;
    this.cancelProbe?.();
    this.cancelProbe =
      online && !this.state.getState().mismatch
        ? undefined
        : this.ports.schedule(() => this.probe(), PROBE_MS);
    if (online === this.state.getState().online) return;
    this.state.setState({ online });
    if (online) this.onReconnect();
  }
}
