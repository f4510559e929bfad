import { absentBlanks, breakdownOf, withAbsent } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Button, Card } from '@/components/ui';
import { GroupHeading } from '@/components/score/GroupHeading';
import { ChoiceInput } from './ChoiceInput';
import { HairlineDiagram } from './HairlineDiagram';
import { NumberInput } from './NumberInput';
import type { Answers } from './useAnswers';

interface ItemListProps {
  answers: Answers;
  /** Who gave each answer, by item id. */
  credits?: Record<string, string | undefined>;
}

/** Every item of any definition, a card for each group, with live sub-totals. */
export function ItemList({ answers, credits }: ItemListProps): ReactElement[] {
  const { definition, typed, inputs, answer, change, focusRef, focusAfter } = answers;
  return breakdownOf(definition, inputs).map((group, index) => {
    const diagram = definition.groups[index]?.diagram;
    const items = group.lines.map((line) => line.item);
    const absent = absentBlanks(definition, group.id, typed);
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
              credit={credits?.[item.id]}
              {...{ answer, focusRef, focusAfter }}
            />
          ) : (
            <NumberInput
              key={item.id}
              item={item}
              answers={answers}
              credit={credits?.[item.id]}
              onSubmit={() => focusAfter(item.id)}
            />
          ),
        )}
        {absent.length > 0 && (
          <Button
            compact
            variant="quiet"
            icon="checkmark-done-outline"
            label="The rest are absent"
            aria-label={`The rest are absent: ${group.label}`}
            onPress={() => change((old) => withAbsent(definition, old, absent))}
          />
        )}
      </Card>
    );
  });
}
