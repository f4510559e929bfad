import { formatAnswer, type NumberItem } from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Chip, Inline, Stack } from '@/components/ui';
import { NumberInput } from './NumberInput';
import { Presets } from './Presets';
import { QuadrantAid } from './QuadrantAid';
import { Slider } from '@/components/ui/Slider';
import type { Answers } from './useAnswers';

interface StepProps {
  answers: Answers;
  item: NumberItem;
}

/** A tab for each view, with its answer. */
export function ViewTabs({
  answers,
  item: current,
  onSelect,
}: StepProps & { onSelect: (id: string) => void }): ReactElement {
  return (
    <Inline role="tablist" aria-label="View" gap={6} wrap>
      {answers.definition.items.map((item) => {
        const value = answers.inputs[item.id];
        const answer = answers.problems[item.id] ? 'Check' : formatAnswer(item, value);
        return (
          <Chip
            key={item.id}
            role="tab"
            aria-checked={undefined}
            aria-selected={item === current}
            aria-label={`${item.label}: ${answer}`}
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
  /** A preset was chosen. */
  onAnswered: () => void;
  /** Enter was pressed in the field. */
  onSubmit: () => void;
}

/** One view's percentage, by typing, slider, preset or quadrant. */
export function ViewInput({ answers, item, onAnswered, onSubmit }: ViewInputProps): ReactElement {
  const [byQuadrant, setByQuadrant] = useState(false);
  const value = answers.inputs[item.id];
  const enter = (amount: number): void => answers.answer(item.id, `${amount}`);
  return (
    <Stack gap="xs">
      <NumberInput key={item.id} item={item} answers={answers} title={item.hint} onSubmit={onSubmit} />
      {byQuadrant ? (
        <QuadrantAid key={item.id} item={item} onEstimate={enter} />
      ) : (
        <>
          <Slider
            label={`${item.label} slider`}
            min={item.min}
            max={item.max}
            value={value}
            onChange={enter}
          />
          <Presets
            label={`${item.label} presets`}
            item={item}
            value={value}
            onChoose={(preset) => {
              enter(preset);
              onAnswered();
            }}
          />
        </>
      )}
      {item.quadrants && (
        <Button
          compact
          variant="quiet"
          icon={byQuadrant ? 'options-outline' : 'grid-outline'}
          label={byQuadrant ? 'Estimate the whole view' : 'Estimate by quadrant'}
          onPress={() => setByQuadrant(!byQuadrant)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ tab: { flexGrow: 1, minWidth: 60, paddingHorizontal: 4 } });
