import type { ChoiceItem } from '@dermomap/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Choice, Text } from '@/components/ui';
import { radius, space } from '@/constants';
import { digitKeys } from './keys';
import type { Answers } from './useAnswers';

interface ChoiceInputProps extends Pick<Answers, 'answer' | 'focusRef' | 'focusAfter'> {
  item: ChoiceItem;
  value: number | undefined;
  /** Who gave the answer. */
  credit?: string;
}

/** One tap answers and a second takes the answer back. A digit key answers and moves on. */
export const ChoiceInput = memo(function ChoiceInput({
  item,
  value,
  credit,
  answer,
  focusRef,
  focusAfter,
}: ChoiceInputProps): ReactElement {
  // A grade's name is seldom its place in the list, so a digit would pick another than it seems to.
  const described = item.options.some(({ detail }) => detail);
  const keys = digitKeys((digit) => {
    if (described || !item.options.some((option) => option.value === digit)) return;
    answer(item.id, `${digit}`);
    focusAfter(item.id);
  });
  return (
    <View ref={focusRef(item.id)} {...keys} style={styles.item}>
      {!described && (
        <Text variant="strong" aria-hidden>
          {item.label}
        </Text>
      )}
      <Choice
        label={item.label}
        hideLabel
        variant={described ? 'cards' : 'segments'}
        options={item.options}
        value={value}
        onChange={(chosen) => answer(item.id, chosen === value ? '' : `${chosen}`)}
      />
      {credit && <Text variant="caption">{credit}</Text>}
    </View>
  );
});

const styles = StyleSheet.create({
  item: { gap: space.sm, borderRadius: radius.field / 2, padding: space.xs, margin: -space.xs },
});
