import { VERIFICATION_NAMES, type TrendPoint } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Text } from '@/components/ui';

/** Who answers for a score, and which definition it was made with. */
export function Provenance({ point: { visit, score, definition } }: { point: TrendPoint }): ReactElement {
  const { name, version, verification } = definition;
  const caveat = verification === 'unverified' || verification === 'corrected';
  const facts = [
    `Rated by ${score.entered_by_name}`,
    visit.signed_by_name && `Signed by ${visit.signed_by_name}`,
    `${name} version\u00a0${version}`,
    caveat && VERIFICATION_NAMES[verification],
  ];
  return <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>;
}
