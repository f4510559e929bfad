import { expect, test } from 'vitest';
import { memoryStore } from '../apps/server/src/platform/blobs';
import { serverForFile } from '../apps/server/src/testing';
import { restorableServer } from './testing/restorable';
import { runSchedule } from './testing/schedule';

const SCHEDULES = Number(process.env.SIMULATION_SCHEDULES ?? 80);
const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);
/** A schedule with a restore needs two servers of its own, so there are fewer. */
const RESTORES = Math.ceil(SCHEDULES / 10);
const AT_ONCE = 4;
const timeout = 60_000 + SCHEDULES * 3_000;

// The clock stands still, so that no token expires during a long run.
const started = new Date();
const shared = await serverForFile({
  blobs: memoryStore(),
  clock: () => started,
  env: { LOG_LEVEL: 'silent' },
});

type Counts = Awaited<ReturnType<typeof runSchedule>>;

async function simulate(schedules: number, run: (seed: number) => Promise<Counts>): Promise<Counts> {
  const totals = { stored: 0, held: 0, signed: 0, resent: 0, replaced: 0 };
  let next = FIRST_SEED;
  async function work() {
    while (next < FIRST_SEED + schedules) {
      const seed = next++;
      const counts = await run(seed).catch((error: Error) => {
        next = Infinity;
        error.message = `Seed ${seed}: ${error.message}`;
        throw error;
      });
      for (const name of Object.keys(totals) as (keyof Counts)[]) totals[name] += counts[name];
    }
  }
  await Promise.all(Array.from({ length: AT_ONCE }, work));
  console.info(totals);
  return totals;
}

test(
  `in ${SCHEDULES} schedules each write is stored once or held, three devices agree, and nothing signed changes`,
  { timeout },
  async () => {
    const { resent, ...totals } = await simulate(SCHEDULES, async (seed) =>
      runSchedule(shared, await shared.newPractice(), seed),
    );
    // A run in which nothing was refused, signed or replaced would prove little.
    if (SCHEDULES >= 50) expect(Math.min(...Object.values(totals))).toBeGreaterThan(0);
  },
);

test(
  `in ${RESTORES} schedules the same holds though the server is restored to an older backup`,
  { timeout },
  async () => {
    const { resent } = await simulate(RESTORES, async (seed) => {
      const server = await restorableServer();
      return runSchedule(server, await server.newPractice(), seed).finally(server.close);
    });
    if (SCHEDULES >= 50) expect(resent).toBeGreaterThan(0);
  },
);
