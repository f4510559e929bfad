import {
  dayAnswered,
  evidenceName,
  formatAnswer,
  formatDate,
  recentCheckIn,
  reportedItems,
  type Chart,
  type Encounter,
} from '@dermomap/core';
import type { ReactElement } from 'react';
import { Button, Inline, Notice } from '@/components/ui';
import type { EntryState } from './useScoreEntry';

/** What the patient said from home in the last two weeks. It enters the score only by this button. */
export function ReportedOffer({
  chart,
  encounter,
  entry,
}: {
  chart: Chart;
  encounter: Encounter;
  entry: EntryState;
}): ReactElement | null {
  const { definition, inputs } = entry.answers;
  // A home set is dated by its photos, which can be older than its own answers.
  const date = encounter.source === 'patient' ? dayAnswered(encounter) : encounter.date;
  const recent = recentCheckIn(chart, definition.code, date);
  const items = reportedItems(definition).filter(({ id }) => recent?.inputs[id] !== undefined);
  if (!recent || items.every(({ id }) => inputs[id] === recent.inputs[id])) return null;
  const replaces = items.some(({ id }) => inputs[id] !== undefined && inputs[id] !== recent.inputs[id]);
  return (
    <Notice
      icon="home-outline"
      title={`Reported by the patient on ${formatDate(recent.date)}`}
      message={
        items
          .map((item) => `${item.label}: ${formatAnswer(item, recent.inputs[item.id]).toLowerCase()}`)
          .join('. ') + '.'
      }
    >
      <Inline>
        <Button
          compact
          variant="secondary"
          label={replaces ? 'Use these instead' : 'Use these answers'}
          onPress={() => entry.takeReported(recent.inputs, recent.date)}
        />
      </Inline>
    </Notice>
  );
}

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
