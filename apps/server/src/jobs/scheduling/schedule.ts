import type { FastifyBaseLogger } from 'fastify';
import type { App } from '../../platform/http/types';

export interface JobContext {
  log: FastifyBaseLogger;
  /** Aborted when the server is stopping. */
  signal: AbortSignal;
}

/** Work that repeats on every server. What must happen once claims its rows, or runs inside `onOneServer`. */
export interface Job {
  everyMs: number;
  /** For the log. */
  failure: string;
  run(context: JobContext): unknown;
}

/** Runs each job once the server listens and then at its pace, never twice at once. Closing waits for them. */
export function schedule(app: App, jobs: Job[]): void {
  const stopping = new AbortController();
  const context = { log: app.log, signal: stopping.signal };
  const running = new Map<Job, Promise<void>>();
  const timers: NodeJS.Timeout[] = [];

  async function attempt(job: Job): Promise<void> {
    try {
      await job.run(context);
    } catch (err) {
      if (err !== stopping.signal.reason) app.log.error({ err }, job.failure);
    }
  }

  function start(job: Job): void {
    if (running.has(job)) return;
    running.set(
      job,
      attempt(job).finally(() => running.delete(job)),
    );
  }

  app.addHook('onListen', async () => {
    for (const job of jobs) {
      start(job);
      timers.push(setInterval(start, job.everyMs, job).unref());
    }
  });
  app.addHook('onClose', async () => {
    timers.forEach(clearInterval);
    stopping.abort();
    await Promise.all(running.values());
  });
}
