import { Piscina } from 'piscina';

const IDLE_MS = 10 * 60_000;

/** tsx hooks only the main thread, so a worker that runs from the source has to ask for it. */
export function workerFlags(): string[] {
  if (!import.meta.url.endsWith('.ts')) return [];
  const tsx = JSON.stringify(import.meta.resolve('tsx/esm/api'));
  return ['--import', `data:text/javascript,import { register } from ${tsx}; register();`];
}

type Tasks = Record<string, (input: never) => unknown>;

export type TaskRunner<Module extends Tasks> = <Name extends keyof Module & string>(
  name: Name,
  input: Parameters<Module[Name]>[0],
  signal?: AbortSignal,
) => Promise<Awaited<ReturnType<Module[Name]>>>;

/**
 * Runs a worker file's exports on other threads, so that long work holds up nobody's request. Threads start at
 * first use and end when idle. What goes in and out is copied, so it must be plain data.
 */
export function offThread<Module extends Tasks>(file: URL, maxThreads = 1): TaskRunner<Module> {
  let pool: Piscina | undefined;
  return (name, input, signal) => {
    pool ??= new Piscina({
      filename: file.href,
      execArgv: workerFlags(),
      minThreads: 0,
      maxThreads,
      idleTimeout: IDLE_MS,
    });
    return pool.run(input, { name, signal });
  };
}
