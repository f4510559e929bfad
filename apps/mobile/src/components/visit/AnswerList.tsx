import { everydayAnswer, everydayName, type GivenAnswer } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Inline, Stack, Text } from '@/components/ui';

/** A check-in's answers in the words that the patient was asked in. */
export function AnswerList({ answers }: { answers: readonly GivenAnswer[] }): ReactElement {
  return (
    <Stack gap="xs" testID="answers">
      {answers.map(({ code, item, value }) => (
        <Inline key={`${code} ${item.id}`} justify="space-between" gap="sm" wrap>
          <Text color="secondary">{everydayName(item)}</Text>
          <Text variant="strong">{everydayAnswer(item, value)}</Text>
        </Inline>
      ))}
    </Stack>
  );
}
