import { formatInstant, isolated, sameOpening, unbroken, type OpenedBy, type Opening } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Icon, Inline, Text } from '@/components/ui';
import { useServerQuery } from '@/state';

/** For the clinic: whether a release or a reply has been opened. It says nothing until the server has answered. */
export function OpenedLine({
  patientId,
  shared,
}: {
  patientId: string;
  shared: Opening;
}): ReactElement | null {
  const { data } = useServerQuery<OpenedBy[]>(`/patients/${patientId}/openings`, {
    all: true,
    refetchInterval: 30_000,
  });
  if (!data) return null;
  const readers = data.filter((opening) => sameOpening(opening, shared));
  const words = readers.map(
    ({ name, opened_at }) => `Opened by ${isolated(name)}, ${unbroken(formatInstant(opened_at))}`,
  );
  return (
    <Inline gap={6} align="flex-start">
      <Icon name={readers.length > 0 ? 'mail-open-outline' : 'mail-outline'} size={16} color="secondary" />
      <Text variant="caption" style={{ flex: 1 }}>
        {words.join('\n') || 'Not opened yet'}
      </Text>
    </Inline>
  );
}
