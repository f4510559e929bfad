import { formatInstant, type Upkeep } from '@dermomap/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Notice, Text } from '@/components/ui';
import { routes } from '@/constants';
import { useUpkeep } from './useUpkeep';

const NEARLY_FULL = {
  data: {
    title: 'The server’s disk is nearly full',
    message:
      'When it fills, photos wait on the devices that took them. Ask whoever runs the server to make room.',
  },
  backups: {
    title: 'The disk for backups is nearly full',
    message: 'When it fills, backups stop. Ask whoever runs the server to make room.',
  },
};

function adviceFor({ nightly, last_good_at, failure }: Upkeep['backup']): string {
  if (!nightly) return 'Nightly backups are off. Ask whoever runs the server to set BACKUP_DIR.';
  if (!last_good_at && !failure) return 'The first nightly backup has not finished yet.';
  return `${failure ?? 'Nightly backups are on, but none has finished.'} Tell whoever runs the server.`;
}

function BackupNotice({ backup }: Pick<Upkeep, 'backup'>): ReactElement | null {
  if (!backup.overdue && !backup.failure) return null;
  const lapse = backup.last_good_at ? 'No backup in the last two days' : 'No backup has been made';
  const title = backup.overdue ? lapse : 'The last backup had a problem';
  return <Notice tone="waiting" icon="warning-outline" title={title} message={adviceFor(backup)} />;
}

/** What an admin must know about the server before anything else. Others see nothing. */
export function UpkeepNotices({ withLastBackup = false }: { withLastBackup?: boolean }): ReactElement | null {
  const upkeep = useUpkeep();
  if (!upkeep) return null;
  return (
    <>
      {upkeep.restore?.recent && (
        <Notice
          tone="waiting"
          icon="refresh-outline"
          title={`The server was restored to ${formatInstant(upkeep.restore.backup_at)}`}
          message="Access that was taken away after that time is back until you take it away again."
        >
          <Button
            compact
            variant="secondary"
            label="See what to do"
            onPress={() => router.push(routes.restore())}
          />
        </Notice>
      )}
      <BackupNotice backup={upkeep.backup} />
      {upkeep.nearly_full.map((disk) => (
        <Notice key={disk} tone="waiting" icon="server-outline" {...NEARLY_FULL[disk]} />
      ))}
      {withLastBackup && upkeep.backup.last_good_at && (
        <Text variant="caption">Last good backup: {formatInstant(upkeep.backup.last_good_at)}</Text>
      )}
    </>
  );
}
