import { expect, it } from 'vitest';
import { layOutChart, nearestScoreId } from './chartLayout';

const FRAME = { left: 0, right: 328, top: 0, bottom: 100 };
const layOut = (values, marked = [], treatments = []) =>
  layOutChart(
    {
      min: 0,
      max: 100,
      ticks: [0, 50, 100],
      series: [{ values: Object.entries(values).map(([date, value]) => ({ id: date, date, value })) }],
    },
    marked,
    FRAME,
    treatments,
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

it.each(['9999-12-31', '1900-01-01'])('lays out whatever is stored, such as the date %s', (date) => {
  const scores = { '2026-01-01': 40, '2026-04-11': 0 };
  const labelled = layOut(scores, [date]);
  expect(labelled.shows(date)).toBe(false);
  expect(labelled.lines).toEqual(layOut(scores).lines);

  const { lines, dateTicks } = layOut({ ...scores, [date]: 5 });
  expect(lines[0].path).not.toContain('NaN');
  expect(dateTicks.length).toBeLessThan(6);
});

it('draws each treatment as a band, cut to the axis', () => {
  const course = (name, start_date, end_date = null) => ({ name, start_date, end_date });
  const { bands } = layOut(
    { '2026-01-01': 40, '2026-04-11': 0 },
    [],
    [
      course('going on', '2026-01-11'),
      course('since long before', '2015-01-01', '2026-01-21'),
      course('long over', '2010-01-01', '2011-01-01'),
      course('one day', '2026-02-10', '2026-02-10'),
    ],
  );
  expect(bands.map(({ treatment, x, width }) => [treatment.name, x, x + width])).toEqual([
    ['since long before', 0, 74],
    ['going on', 44, 328],
    ['one day', 134, 140],
  ]);
});
