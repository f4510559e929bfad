import { formatInstant } from '@dermomap/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Row, RowGroup, Section } from '@/components/ui';
import { useUpkeep } from '@/components/upkeep/useUpkeep';
import { routes } from '@/constants';

export function Backups(): ReactElement | null {
  const upkeep = useUpkeep();
  if (!upkeep) return null;
  const { backup, restore } = upkeep;
  return (
    <Section title="Backups">
      <RowGroup>
        <Row
          icon="archive-outline"
          title="Last good backup"
          subtitle={backup.last_good_at ? formatInstant(backup.last_good_at) : 'None yet'}
          value={backup.nightly ? 'Nightly' : undefined}
        />
        {restore && (
          <Row
            icon="refresh-outline"
            title="Last restore"
            subtitle={formatInstant(restore.restored_at)}
            onPress={() => router.push(routes.restore())}
          />
        )}
      </RowGroup>
    </Section>
  );
}
