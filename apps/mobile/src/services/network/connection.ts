import { createStore } from 'zustand/vanilla';
import { unreachable } from '../api/errors';
import { Transport, type Call, type TransportPorts } from '../api/transport';
import type { Schedule } from '../schedule';

export interface ConnectionPorts extends Pick<TransportPorts, 'fetch'> {
  /** The device's clock, in milliseconds. */
  clock(): number;
  schedule: Schedule;
}

const PROBE_MS = 10_000;
/** The Date header counts whole seconds and arrives late, so a smaller difference is noise. */
const SKEW_MS = 60_000;

/** Whether the server is in reach, judged by its answers. The system's network flag is only a hint. */
export class Connection {
  readonly state = createStore(() => ({ online: true }));
  private readonly transport: Transport;
  private cancelProbe: (() => void) | undefined;
  private skew = 0;
  private stopped = false;

  constructor(
    private readonly ports: ConnectionPorts,
    private readonly server: () => string,
    private readonly onReconnect: () => void,
  ) {
    this.transport = new Transport({
      fetch: ports.fetch,
      onAnswer: (answered, serverTime) => {
        const skew = serverTime === undefined ? this.skew : serverTime - ports.clock();
        this.skew = Math.abs(skew) > SKEW_MS ? skew : 0;
        this.setOnline(answered);
      },
    });
  }

  call(call: Call, server = this.server()): Promise<unknown> {
    // A tab that has handed over must not spend the tokens that the new one has read.
    return this.stopped ? Promise.reject(unreachable()) : this.transport.call(server, call);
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
    if (this.server()) this.call({ method: 'GET', path: '/health' }).catch(() => undefined);
  }

  private setOnline(online: boolean): void {
    if (this.stopped) return;
    this.cancelProbe?.();
    this.cancelProbe = online ? undefined : this.ports.schedule(() => this.probe(), PROBE_MS);
    if (online === this.state.getState().online) return;
    this.state.setState({ online });
    if (online) this.onReconnect();
  }
}
