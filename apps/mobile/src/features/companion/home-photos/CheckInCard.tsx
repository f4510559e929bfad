import {
  everydayAnswer,
  everydayQuestion,
  i18n,
  reportedItems,
  withAnswer,
  type Questionnaire,
  type Typed,
} from '@dermomap/core';
import type { ReactElement } from 'react';
import { Card, Choice, Stack, Text } from '@/components/ui';

interface CheckInCardProps {
  questionnaires: readonly Questionnaire[];
  /** By instrument code. */
  answers: Record<string, Typed>;
  onChange: (answers: Record<string, Typed>) => void;
}

/** The questions that the home plan asks. None is answered for the patient, and any may be left blank. */
export function CheckInCard({ questionnaires, answers, onChange }: CheckInCardProps): ReactElement {
  return (
    <Card testID="check-in">
      <Stack gap="xs">
        <Text variant="heading" level={2}>
          {i18n.t('How does your scalp feel?')}
        </Text>
        <Text variant="caption">{i18n.t('Answer what you can. Tap an answer again to clear it.')}</Text>
      </Stack>
      {questionnaires.flatMap((questionnaire) => {
        const { code } = questionnaire;
        const typed = answers[code] ?? {};
        return reportedItems(questionnaire).map((item) => (
          <Choice
            key={`${code} ${item.id}`}
            label={everydayQuestion(item)}
            options={item.options.map(({ value }) => ({
              value: `${value}`,
              label: everydayAnswer(item, value),
            }))}
            value={typed[item.id]}
            onChange={(value) =>
              onChange({
                ...answers,
                [code]: withAnswer(questionnaire, typed, item.id, value === typed[item.id] ? '' : value),
              })
            }
          />
        ));
      })}
    </Card>
  );
}
