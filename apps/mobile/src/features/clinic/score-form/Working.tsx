import { contradictionsIn, workingOf } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Card, Notice, Text } from '@/components/ui';
import type { Answers } from './useAnswers';

/** The sum behind the total, after any answers that contradict each other. */
export function Working({ answers: { definition, inputs } }: { answers: Answers }): ReactElement {
  const working = workingOf(definition, inputs);
  return (
    <>
      {contradictionsIn(definition, inputs).map((message) => (
        <Notice key={message} tone="waiting" icon="help-circle-outline" message={message} />
      ))}
      {working && (
        <Card overline="Working" aside={`Version ${definition.version}`}>
          <Text tabular>{working}</Text>
        </Card>
      )}
    </>
  );
}
