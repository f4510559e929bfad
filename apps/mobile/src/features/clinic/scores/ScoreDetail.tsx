import {
  counterpartOf,
  formatInstant,
  isCorrectable,
  isolated,
  pointOfEntry,
  sortedBy,
  type Chart,
  type Definition,
  type Encounter,
  type ScoreEntry,
  type Trend,
} from '@dermomap/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Card, Inline, Notice, Section } from '@/components/ui';
import { routes } from '@/constants';
import { useCan } from '@/state';
import { CopyButton } from '@/components/forms/CopyButton';
import { Provenance } from './Provenance';
import { RestsOn } from './RestsOn';
import { ScoreHeadline } from './ScoreHeadline';

interface ScoreDetailProps {
  chart: Chart;
  encounter: Encounter;
  definitions: readonly Definition[];
  trend: Trend | undefined;
  /** All of one instrument's entries in the encounter. */
  entries: readonly ScoreEntry[];
}

function EntryDetail({
  chart,
  encounter,
  definitions,
  trend,
  entry,
}: Omit<ScoreDetailProps, 'entries'> & { entry: ScoreEntry }): ReactElement | null {
  const mayAssess = useCan('assess');
  const point = pointOfEntry(chart, entry, definitions);
  if (!point) return null;
  const marks = chart.addenda.filter(({ in_error_id: id }) => id === entry.id || id === encounter.id);
  const withdrawn =
    marks.length > 0
      ? 'Entered in error'
      : entry.superseded
        ? 'Replaced by a later entry'
        : entry.rated
          ? undefined
          : 'Not saved by a clinician';
  const correctable = mayAssess && isCorrectable(chart, entry);
  const counted = withdrawn ? undefined : trend;
  const code = entry.instrument_code;
  return (
    <>
      <Card>
        <ScoreHeadline point={point} baseline={trend?.baseline} withdrawn={withdrawn} size={92} />
        <Provenance point={point} rated={entry.rated} />
        {marks.map(({ id, author_name, created_at, text }) => (
          <Notice key={id} title={`${isolated(author_name)}, ${formatInstant(created_at)}`} message={text} />
        ))}
        {(counted || correctable) && (
          <Inline wrap gap="sm">
            {counted && <CopyButton point={point} trend={counted} />}
            {correctable && (
              <Button
                compact
                variant="secondary"
                icon="create-outline"
                label="Correct"
                onPress={() =>
                  router.push(routes.score(chart.patient.id, encounter.id, code, { correct: entry.id }))
                }
              />
            )}
          </Inline>
        )}
      </Card>
      <RestsOn
        {...{ chart, point }}
        counterpart={counted && counterpartOf(point, counted)}
        struck={marks.length > 0 || entry.superseded}
      />
    </>
  );
}

export function EarlierEntries({ entries, ...props }: ScoreDetailProps): ReactElement {
  return (
    <Section title="Earlier entries" description="Kept in the record, but left out of trends and reports.">
      {sortedBy(entries, ({ seq }) => -seq).map((entry) => (
        <EntryDetail key={entry.id} {...props} entry={entry} />
      ))}
    </Section>
  );
}

/** An instrument's entries in one encounter, read-only: the latest, then those that it replaced. */
export function ScoreDetail({ entries, ...props }: ScoreDetailProps): ReactElement {
  const [latest, ...earlier] = sortedBy(entries, ({ seq }) => -seq);
  return (
    <>
      {latest && <EntryDetail {...props} entry={latest} />}
      {earlier.length > 0 && <EarlierEntries {...props} entries={earlier} />}
    </>
  );
}
