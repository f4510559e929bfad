import { breakdownOf } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui';
import { GroupHeading } from '@/components/score/GroupHeading';
import { ChoiceInput } from './ChoiceInput';
import { HairlineDiagram } from './HairlineDiagram';
import { NumberInput } from './NumberInput';
import type { Answers } from './useAnswers';

/** Every item of any definition, a card for each group, with live sub-totals. */
export function ItemList({ answers }: { answers: Answers }): ReactElement[] {
  const { definition, inputs, answer, focusRef, focusAfter } = answers;
  return breakdownOf(definition, inputs).map((group, index) => {
    const diagram = definition.groups[index]?.diagram;
    const items = group.lines.map((line) => line.item);
    return (
      <Card key={group.id}>
        <GroupHeading definition={definition} group={group} />
        {diagram && (
          <HairlineDiagram
            kind={diagram}
            items={items.filter((item) => item.kind === 'measurement')}
            inputs={inputs}
          />
        )}
        {items.map((item) =>
          item.kind === 'choice' ? (
            <ChoiceInput
              key={item.id}
              item={item}
              value={inputs[item.id]}
              {...{ answer, focusRef, focusAfter }}
            />
          ) : (
            <NumberInput key={item.id} item={item} answers={answers} onSubmit={() => focusAfter(item.id)} />
          ),
        )}
      </Card>
    );
  });
}
