import type { ReactElement } from 'react';
import { Text } from './Text';

/** The note that every score and companion view carries. */
export function DocumentationNote(): ReactElement {
  return (
    <Text variant="caption" align="center" style={{ fontSize: 12 }}>
      For documentation only; not a diagnosis or treatment recommendation.
    </Text>
  );
}
