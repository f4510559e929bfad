import { evidenceName } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Button, Inline, Notice } from '@/components/ui';
import type { EntryState } from './useScoreEntry';

/** Photos taken or retaken since the score was saved. It does not rest on them until someone says so. */
export function NewerPhotosOffer({ entry }: { entry: EntryState }): ReactElement | null {
  const { newer, tracings, scoring } = entry;
  if (newer.length === 0) return null;
  const traced = scoring.photos.some(({ id, earlier_shot }) => earlier_shot && tracings[id]);
  return (
    <Notice
      tone="waiting"
      icon="camera-outline"
      title={`Taken since this was saved: ${newer.map(evidenceName).join(', ')}`}
      message={
        traced
          ? 'A tracing belongs to the earlier shot, and is removed if the score leaves that shot.'
          : undefined
      }
    >
      <Inline>
        <Button
          compact
          variant="secondary"
          label={newer.length === 1 ? 'Use this photo' : 'Use these photos'}
          onPress={entry.restOnNewer}
        />
      </Inline>
    </Notice>
  );
}
