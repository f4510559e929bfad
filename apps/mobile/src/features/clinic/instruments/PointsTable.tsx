import { breakdownOf, withUnit, type Definition, type Item, type MeasurementItem } from '@dermomap/core';
import { Fragment, type ReactElement } from 'react';
import { Card, Divider, Inline, Stack, Text } from '@/components/ui';

function spanOf({ bands, unit }: MeasurementItem, index: number): string {
  const [band, next] = [bands[index], bands[index + 1]];
  if (!band) return '';
  if (next?.from === band.from) return `exactly ${withUnit(band.from, unit)}`;
  const start = `${band.exclusive ? 'over' : 'from'} ${band.from}`;
  return withUnit(next ? `${start} to ${next.exclusive ? '' : 'under '}${next.from}` : start, unit);
}

function rulesOf(item: Item, { has_total }: Definition): [answer: string, points: string][] {
  if (item.kind === 'choice')
    return item.options.map(({ label, detail, points }) => [
      detail ? `${label}: ${detail}` : label,
      has_total ? points : '',
    ]);
  const range = `${item.min} to ${withUnit(item.max, item.unit)}`;
  if (item.kind === 'number') return [[range, `× ${item.weight}`]];
  if (item.bands.length === 0) return [[range, '']];
  return item.bands.map(({ grade, points }, index) => [`Grade ${grade}: ${spanOf(item, index)}`, points]);
}

/** Each item's answers with their points, to check against the source. */
export function PointsTable({ definition }: { definition: Definition }): ReactElement[] {
  return breakdownOf(definition, {}).map(({ id, label, max, lines }) => (
    <Card key={id} overline={label} aside={definition.has_total && `At most ${max} points`}>
      {lines.map(({ item }, index) => (
        <Fragment key={item.id}>
          {index > 0 && <Divider />}
          <Stack gap={2}>
            <Text variant="strong">{item.label}</Text>
            {rulesOf(item, definition).map(([answer, points]) => (
              <Inline key={answer}>
                <Text color="secondary" style={{ flex: 1 }}>
                  {answer}
                </Text>
                <Text tabular>{points}</Text>
              </Inline>
            ))}
          </Stack>
        </Fragment>
      ))}
    </Card>
  ));
}
