import { BUILT_IN_DEFINITIONS, counterpartOf, resultOf, sharedTrends, viewsOf } from '@dermomap/core';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { RestsOn } from '@/features/clinic/scores/RestsOn';
import { TrendPlot } from './TrendPlot';
import { TrendTable } from './TrendTable';

const [, LPPAI, , HAIRLINE] = BUILT_IN_DEFINITIONS;

function trendOf(definition, ...rows) {
  const visits = rows.map((values, index) => {
    const inputs = Object.fromEntries(definition.items.map(({ id }, at) => [id, values[at]]));
    const made = { id: `${index}`, date: `202${index}-01-06` };
    const score = {
      ...made,
      instrument_code: definition.code,
      instrument_version: '1',
      inputs,
      evidence: [],
    };
    return {
      ...made,
      source: 'clinic',
      state: 'signed',
      scores: [{ ...score, result: resultOf(definition, inputs) }],
    };
  });
  const baselines = [{ ...visits[0].scores[0], kind: 'earliest', score_id: '0' }];
  return sharedTrends({ visits, definitions: [definition], baselines })[0];
}

it("sets each hairline distance beside the baseline's", () => {
  const trend = trendOf(HAIRLINE, [7, 4, 4], [7.5, 4, 4.2]);
  const [, point] = trend.points;
  render(
    <>
      <TrendPlot trend={trend} labels={[]} treatments={[]} selected={point} onSelect={() => {}} />
      <RestsOn point={point} counterpart={counterpartOf(point, trend)} />
    </>,
  );
  expect(screen.getByText('Baseline 7 · 4 · 4 cm +0.5 cm · no change · +0.2 cm')).toBeTruthy();
  expect(screen.getByText('7 cm → 7.5 cm (+0.5 cm)')).toBeTruthy();
});

it("stacks LPPAI's sub-scores where their columns would not fit", () => {
  const trend = trendOf(LPPAI, [2, 1, 0, 1, 2, 2, 1, 1], [1, 0, 0, 1, 1, 1, 0, 0]);
  render(<TrendTable trend={trend} view={viewsOf(trend)[1]} onSelect={() => {}} />);
  const fit = (width) =>
    fireEvent(screen.getByLabelText('LPPAI: Sub-scores'), 'layout', { nativeEvent: { layout: { width } } });
  fit(900);
  expect(screen.getAllByText('Spreading')).toHaveLength(1);
  fit(314);
  expect(screen.getAllByText('Spreading')).toHaveLength(2);
});
