// A machine can start with a wrong clock, so what is removed for good goes by two witnesses: the clock, and the time
// that the previous run last noted plus how long this one has run.
import { DAY_MS } from '@dermomap/core';
import { readFact, writeFact } from '../../platform/db/facts';
import type { Services } from '../../platform/store/services';

/** A start counts as a witness only after this long, so that restarting a few times does not confirm its clock. */
const WITNESS_AFTER_MS = 3_000_000;

export interface TrustedTime {
  /** It is at least this late, unless both witnesses are wrong. It lags by the last stop's length. */
  earliest(): Date;
  /** It is at most this late. */
  latest(): Date;
  /** Leaves the clock's time for the next start. */
  note(): Promise<void>;
}

/** Call it once for each start. `uptimeMs` must not follow the clock. */
export async function trustedTime(
  { db, clock }: Services,
  uptimeMs = (): number => performance.now(),
): Promise<TrustedTime> {
  const noted = await readFact(db, 'clock');
  const [from, started] = [noted ? Date.parse(noted) : clock().getTime(), uptimeMs()];
  const witnesses = () => [clock().getTime(), from + uptimeMs() - started];
  let isFirst = noted === undefined;
  return {
    earliest: () => new Date(Math.min(...witnesses())),
    latest: () => new Date(Math.max(...witnesses())),
    async note() {
      if (isFirst || uptimeMs() - started >= WITNESS_AFTER_MS)
        await writeFact(db, 'clock', clock().toISOString());
      isFirst = false;
    },
  };
}

export const daysBefore = (moment: Date, days: number): string =>
  new Date(moment.getTime() - days * DAY_MS).toISOString();
