import { trendsOf, type CompanionRecord, type Trend } from '@dermomap/core';

export function sharedTrends({ visits, definitions, baselines }: CompanionRecord): Trend[] {
  return trendsOf(visits, definitions, ({ code }) =>
    baselines.find((baseline) => baseline.instrument_code === code),
  );
}
