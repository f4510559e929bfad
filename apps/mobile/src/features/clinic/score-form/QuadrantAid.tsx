import { estimateFromQuadrants, withUnit, type NumberItem } from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { Inline, Stack, Text } from '@/components/ui';
import { Presets } from './Presets';
import { ScalpDiagram } from './ScalpDiagram';

interface QuadrantAidProps {
  item: NumberItem;
  /** Called once all four have a value, and after each later change. */
  onEstimate: (value: number) => void;
}

/** Estimates one view from its quadrants. Only the view's value is recorded. */
export function QuadrantAid({ item, onEstimate }: QuadrantAidProps): ReactElement {
  const { quadrants = [] } = item;
  const [percents, setPercents] = useState<(number | undefined)[]>(() => quadrants.map(() => undefined));
  const [selected, setSelected] = useState(0);
  const quadrant = quadrants[selected];
  const estimate = estimateFromQuadrants(quadrants, percents);

  function choose(percent: number): boolean {
    const next = percents.map((old, index) => (index === selected ? percent : old));
    const whole = estimateFromQuadrants(quadrants, next);
    setPercents(next);
    if (whole === null) setSelected(next.indexOf(undefined));
    else onEstimate(whole);
    return whole === null;
  }

  return (
    <Stack>
      <Inline gap="lg">
        <ScalpDiagram
          angle={item.angle}
          quadrants={quadrants.map(({ label }, index) => ({ label, percent: percents[index] }))}
          selected={selected}
          onSelect={setSelected}
        />
        <Stack gap="xs" grow aria-live="polite">
          <Text variant="strong">{quadrant?.label}</Text>
          <Text variant="caption">{quadrant?.share}% of the scalp</Text>
          <Text variant="caption">
            {estimate === null
              ? 'Choose the hair loss in each quadrant.'
              : `Together they give ${withUnit(estimate, item.unit)}.`}
          </Text>
        </Stack>
      </Inline>
      <Presets
        label={`Hair loss, ${quadrant?.label}`}
        item={item}
        value={percents[selected]}
        onChoose={choose}
      />
    </Stack>
  );
}
