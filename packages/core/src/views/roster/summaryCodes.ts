import { sortedBy } from '../../values/lists';
import type { Trend } from '../scores';

/** Frontal fibrosing alopecia is scored with both, so they share a page. */
const TOGETHER = ['LPPAI', 'FFASS'];

/** The sets of instruments that one summary can hold, the most recently scored first. */
export function summaryCodes(trends: readonly Pick<Trend, 'definition' | 'points'>[]): string[][] {
  const scored = trends.filter(({ points }) => points.length > 0);
  const codes = sortedBy(scored, ({ points }) => -Date.parse(points.at(-1)?.visit.date ?? '')).map(
    ({ definition }) => definition.code,
  );
  const first =
    TOGETHER.every((code) => codes.includes(code)) && codes.find((code) => TOGETHER.includes(code));
  return codes.flatMap((code) => (code === first ? [TOGETHER, [code]] : [[code]]));
}
