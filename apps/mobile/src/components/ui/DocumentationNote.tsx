import { DOCUMENTATION_NOTE, translated } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Text } from './Text';

/** The note that every score and companion view carries. */
export function DocumentationNote(): ReactElement {
  return (
    <Text variant="caption" align="center" style={{ fontSize: 12 }}>
      {translated(DOCUMENTATION_NOTE)}
    </Text>
  );
}
