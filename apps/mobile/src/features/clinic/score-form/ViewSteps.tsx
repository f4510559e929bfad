import { formatAnswer, withUnit, type NumberItem } from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Chip, Inline, Stack } from '@/components/ui';
import { Slider } from '@/components/ui/Slider';
import { NumberInput } from './NumberInput';
import { Presets } from './Presets';
import { QuadrantAid } from './QuadrantAid';
import type { Answers } from './useAnswers';

interface StepProps {
  answers: Answers;
  item: NumberItem;
}

interface ViewTabsProps extends StepProps {
  /** The views whose answers are their tracings' figures. */
  tracedIds: readonly string[];
  onSelect: (id: string) => void;
}

/** A tab for each view, with its answer. */
export function ViewTabs({ answers, item: current, tracedIds, onSelect }: ViewTabsProps): ReactElement {
  return (
    <Inline role="tablist" aria-label="View" gap={6} wrap>
      {answers.definition.items.map((item) => {
        const value = answers.inputs[item.id];
        const answer = answers.problems[item.id] ? 'Check' : formatAnswer(item, value);
        const traced = tracedIds.includes(item.id);
        return (
          <Chip
            key={item.id}
            role="tab"
            aria-checked={undefined}
            aria-selected={item === current}
            aria-label={`${item.label}: ${answer}${traced ? ' traced' : ''}`}
            icon={traced ? 'pencil' : undefined}
            label={item.label}
            detail={value === undefined && !answers.problems[item.id] ? '–' : answer}
            selected={item === current}
            onPress={() => onSelect(item.id)}
            style={styles.tab}
          />
        );
      })}
    </Inline>
  );
}

interface ViewInputProps extends StepProps {
  /** The figure of this view's tracing, if it has one. */
  traced?: number;
  /** In a low window the presets come before the slider, so that they stay in view. */
  low?: boolean;
  /** A preset was chosen. Gives true if the form moved on to another view. */
  onAnswered: () => boolean;
  /** Enter was pressed in the field. */
  onSubmit: () => void;
  /** Left out while the view has no photo. */
  onTrace?: () => void;
  onUntrace?: () => void;
}

/** One view's percentage, by typing, slider, preset, quadrant or tracing. */
export function ViewInput({
  answers,
  item,
  traced,
  low,
  onAnswered,
  onSubmit,
  onTrace,
  onUntrace,
}: ViewInputProps): ReactElement {
  const [byQuadrant, setByQuadrant] = useState(false);
  const value = answers.inputs[item.id];
  const enter = (amount: number): void => answers.answer(item.id, `${amount}`);
  const slider = (
    <Slider label={`${item.label} slider`} min={item.min} max={item.max} value={value} onChange={enter} />
  );
  return (
    <Stack gap="xs">
      <NumberInput
        key={`field ${item.id}`}
        item={item}
        answers={answers}
        title={low ? item.label : item.hint}
        traced={value !== undefined && value === traced}
        onSubmit={onSubmit}
      />
      {byQuadrant ? (
        <QuadrantAid key={`quadrants ${item.id}`} item={item} onEstimate={enter} />
      ) : (
        <>
          {!low && slider}
          <Presets
            label={`${item.label} presets`}
            {...{ item, value, onTrace }}
            onChoose={(preset) => {
              enter(preset);
              return onAnswered();
            }}
          />
          {low && slider}
        </>
      )}
      <Inline wrap gap={0} justify="center">
        {traced !== undefined && traced !== value && (
          <Button
            compact
            variant="quiet"
            label={`Use the traced ${withUnit(traced, item.unit)}`}
            onPress={() => enter(traced)}
          />
        )}
        {traced !== undefined && !byQuadrant ? (
          <Button compact variant="quiet" label="Remove tracing" onPress={onUntrace} />
        ) : (
          item.quadrants && (
            <Button
              compact
              variant="quiet"
              icon={byQuadrant ? 'options-outline' : 'grid-outline'}
              label={byQuadrant ? 'Estimate the whole view' : 'Estimate by quadrant'}
              onPress={() => setByQuadrant(!byQuadrant)}
            />
          )
        )}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({ tab: { flexGrow: 1, minWidth: '22%', gap: 2, paddingHorizontal: 4 } });
