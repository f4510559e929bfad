import { expect, it } from 'vitest';
import { layOutChart, nearestScoreId } from './chartLayout';

const FRAME = { left: 0, right: 328, top: 0, bottom: 100 };
const layOut = (values) =>
  layOutChart(
    {
      min: 0,
      max: 100,
      series: [{ values: Object.entries(values).map(([date, value]) => ({ score_id: date, date, value })) }],
    },
    [],
    FRAME,
  );

it('places scores by their dates, on the full range', () => {
  const layout = layOut({ '2026-01-01': 40, '2026-01-11': 50, '2026-04-11': 0 });
  expect(layout.lines[0].dots.map(({ x, y }) => [x, y])).toEqual([
    [14, 60],
    [44, 50],
    [314, 100],
  ]);
  expect(layout.valueTicks.map(({ label }) => label)).toEqual(['0', '50', '100']);
  expect(nearestScoreId(layout, 40, 0)).toBe('2026-01-11');
});

it.each([
  ['2026-03-02', ['2 Mar 2026']],
  ['2026-03-05', ['2 Mar', '3 Mar', '4 Mar', '5 Mar']],
  ['2027-03-02', ['Apr 2026', 'Jul 2026', 'Oct 2026', 'Jan 2027']],
  ['2033-03-02', ['2028', '2030', '2032']],
])('labels a time axis that ends on %s', (last, labels) => {
  expect(layOut({ '2026-03-02': 1, [last]: 2 }).dateTicks.map(({ label }) => label)).toEqual(labels);
});
