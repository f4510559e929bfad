import {
  formatDate,
  formatResult,
  isolated,
  type Chart,
  type Instrument,
  type OutsideScore,
  type Trend,
} from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { useQuickWrite } from '@/components/forms/useQuickWrite';
import { Badge, Button, Card, Inline, Text } from '@/components/ui';
import { newId, useCan } from '@/state';
import { ListedFact } from './ListedFact';
import { OutsideScoreDialog } from './OutsideScoreDialog';

interface OutsideScoresCardProps {
  chart: Chart;
  instruments: readonly Instrument[];
  code: string;
  trend: Trend | undefined;
}

/** One instrument's totals from before or elsewhere. */
export function OutsideScoresCard({
  chart,
  instruments,
  code,
  trend,
}: OutsideScoresCardProps): ReactElement | null {
  const mayAssess = useCan('assess');
  const write = useQuickWrite();
  const [editing, setEditing] = useState<{ row?: OutsideScore }>();
  const scores = trend?.outside ?? [];
  if (scores.length === 0 && !mayAssess) return null;
  const named = { patient_id: chart.patient.id, instrument_code: code };
  return (
    <Card overline="Outside scores" aside="Not shown to patients">
      {scores.length === 0 && (
        <Text variant="caption">Totals from a referral letter, or from before this record.</Text>
      )}
      {scores.map((row) => {
        const { id, definition, date, result, source } = row;
        const title = `${formatResult(definition, result)} on ${formatDate(date)}`;
        return (
          <ListedFact
            key={id}
            icon="diamond-outline"
            title={title}
            detail={`${isolated(source)} · version\u00a0${definition.version}`}
            onEdit={mayAssess ? () => setEditing({ row }) : undefined}
          >
            {trend?.baseline?.outside_score_id === id ? (
              <Badge label="Baseline" />
            ) : (
              mayAssess && (
                <Button
                  compact
                  variant="quiet"
                  label="Use"
                  aria-label={`Use ${title} as the baseline`}
                  onPress={() =>
                    write({ kind: 'baseline.choose', id: newId(), body: { ...named, outside_score_id: id } })
                  }
                />
              )
            )}
          </ListedFact>
        );
      })}
      {mayAssess && (
        <Inline>
          <Button
            compact
            variant="secondary"
            icon="add"
            label="Record outside score"
            onPress={() => setEditing({})}
          />
        </Inline>
      )}
      {editing && (
        <OutsideScoreDialog
          {...{ chart, instruments }}
          codes={[code]}
          row={editing.row}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Card>
  );
}
