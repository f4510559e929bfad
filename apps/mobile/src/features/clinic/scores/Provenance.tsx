import { groupedBy, isolated, verificationLine, whoAnswered, type TrendPoint } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Stack, Text } from '@/components/ui';

/** Who answers for a score, who else gave its answers, and which definition it was made with. */
export function Provenance({
  point: { visit, score, definition },
  rated = true,
}: {
  point: TrendPoint;
  rated?: boolean;
}): ReactElement {
  const { name, version, verification, revised, items } = definition;
  const facts = [
    rated && `Rated by ${isolated(score.entered_by_name)}`,
    visit.signed_by_name && `Signed by ${isolated(visit.signed_by_name)}`,
    `${name} version\u00a0${version}`,
    (verification === 'unverified' || revised) && verificationLine(definition),
  ];
  const credited = items.flatMap((item) => {
    const given = score.answered_by[item.id];
    const ratersOwn = rated && given?.name === score.entered_by_name && !given.reported_on;
    const credit = ratersOwn ? undefined : whoAnswered(item, given);
    return credit ? { credit, label: item.label } : [];
  });
  const under = groupedBy(credited, ({ credit }) => credit);
  return (
    <Stack gap="xs">
      <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
      {[...new Set(credited.map(({ credit }) => credit))].map((credit) => (
        <Text key={credit} variant="caption">
          {credit}:{' '}
          {under(credit)
            .map(({ label }) => label)
            .join('; ')}
        </Text>
      ))}
    </Stack>
  );
}
