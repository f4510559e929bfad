import { formatResult, i18n, localNumber, translated, type Definition, type GroupLine } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Inline, Text } from '@/components/ui';

/** A group's name with its sub-total, which is a dash until the whole group is answered. */
export function GroupHeading({
  definition,
  group,
}: {
  definition: Definition;
  group: GroupLine;
}): ReactElement {
  const { label, subtotal, max } = group;
  return (
    <Inline justify="space-between" gap="sm" wrap>
      <Text variant="overline">{translated(label)}</Text>
      {definition.has_total && (
        <Text variant="caption" tabular>
          {i18n.t('{value} of {max}', {
            value: subtotal === null ? '–' : localNumber(formatResult(definition, subtotal)),
            max: localNumber(max),
          })}
        </Text>
      )}
    </Inline>
  );
}
