import { expect, test } from 'vitest';
import { memoryStore } from '../apps/server/src/platform/blobs';
import { serverForFile } from '../apps/server/src/testing';
import { runSchedule } from './testing/schedule';

const SCHEDULES = Number(process.env.SIMULATION_SCHEDULES ?? 200);
const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);
const AT_ONCE = 4;

// The clock stands still, so that no token expires during a long run.
const started = new Date();
const server = await serverForFile({
  blobs: memoryStore(),
  clock: () => started,
  env: { LOG_LEVEL: 'silent' },
});

test(
  `in ${SCHEDULES} schedules each write is stored once or held, three devices agree, and nothing signed changes`,
  { timeout: 60_000 + SCHEDULES * 3_000 },
  async () => {
    const totals = { stored: 0, held: 0, signed: 0 };
    let next = FIRST_SEED;
    async function work() {
      while (next < FIRST_SEED + SCHEDULES) {
        const seed = next++;
        const counts = await runSchedule(server, await server.newPractice(), seed).catch((error: Error) => {
          next = Infinity;
          error.message = `Seed ${seed}: ${error.message}`;
          throw error;
        });
        for (const name of ['stored', 'held', 'signed'] as const) totals[name] += counts[name];
      }
    }
    await Promise.all(Array.from({ length: AT_ONCE }, work));

    console.info(`${totals.stored} writes stored, ${totals.held} held, ${totals.signed} encounters signed.`);
    // A run in which nothing was refused or signed would prove little.
    if (SCHEDULES >= 20) expect(Math.min(...Object.values(totals))).toBeGreaterThan(0);
  },
);
