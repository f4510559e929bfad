import { bandOf, itemLineOf, type MeasurementItem, type NumberItem } from '@dermomap/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Field, FieldFrame, Inline, Stack, Text, selectOnFocus, useFontScale } from '@/components/ui';
import { SERIF } from '@/constants';
import type { Answers } from './useAnswers';

interface NumberInputProps {
  item: NumberItem | MeasurementItem;
  answers: Answers;
  /** In place of the item's label. */
  title?: string;
  /** The answer is a tracing's figure. */
  traced?: boolean;
  /** Who gave the answer. */
  credit?: string;
  onSubmit: () => void;
}

function captionOf(item: NumberItem | MeasurementItem, { definition, inputs }: Answers): string {
  const value = inputs[item.id];
  const { points } = itemLineOf(definition, item, value);
  const band = value === undefined ? undefined : bandOf(item, value);
  const share = item.kind === 'number' && item.quadrants?.reduce((sum, quadrant) => sum + quadrant.share, 0);
  const lead = share ? `${share}% of the scalp` : band ? `Grade ${band.grade}` : item.hint;
  return [lead, points !== null && `adds ${points}`].filter(Boolean).join(' · ');
}

/** A typed percentage or measurement, with the grade that it gives and the points that it adds. */
export function NumberInput({
  item,
  answers,
  title = item.label,
  traced,
  credit,
  onSubmit,
}: NumberInputProps): ReactElement {
  const fontScale = useFontScale();
  const caption = [captionOf(item, answers), traced && 'traced'].filter(Boolean).join(' · ');
  const problem = answers.problems[item.id];
  return (
    <FieldFrame label={item.label} hideLabel error={problem}>
      <Inline wrap>
        <Stack gap={0} grow style={{ minWidth: 96 * fontScale }}>
          <Text variant="strong">{title}</Text>
          {caption ? (
            <Text variant="caption" tabular>
              {caption}
            </Text>
          ) : null}
          {credit && <Text variant="caption">{credit}</Text>}
        </Stack>
        <View style={{ width: 108 * Math.min(fontScale, 1.5) }}>
          <Field
            ref={answers.focusRef(item.id)}
            label={`${item.label}, ${item.unit === '%' ? 'percent' : item.unit}`}
            hideLabel
            aria-invalid={problem !== undefined}
            unit={item.unit}
            placeholder="–"
            inputMode="decimal"
            returnKeyType="done"
            maxLength={16}
            {...selectOnFocus}
            blurOnSubmit={false}
            value={answers.typed[item.id] ?? ''}
            onChangeText={(text) => answers.answer(item.id, text)}
            onSubmitEditing={onSubmit}
            style={{ fontFamily: SERIF, fontSize: 20, textAlign: 'right' }}
          />
        </View>
      </Inline>
    </FieldFrame>
  );
}
