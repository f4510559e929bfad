import {
  onsetInWords,
  periodOf,
  sortedBy,
  treatmentName,
  type Chart,
  type Condition,
  type Treatment,
} from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { Button, Card, Inline, Text } from '@/components/ui';
import { useCan } from '@/state';
import { ConditionDialog, TreatmentDialog } from './HistoryDialogs';
import { ListedFact } from './ListedFact';

/** What the scores are read against: the patient's conditions and treatments. */
export function HistoryCard({ chart }: { chart: Chart }): ReactElement | null {
  const mayAssess = useCan('assess');
  const [editing, setEditing] = useState<{ condition?: Condition | null; treatment?: Treatment | null }>({});
  const { conditions, treatments, patient } = chart;
  const empty = conditions.length + treatments.length === 0;
  if (empty && !mayAssess) return null;
  const dialog = { patientId: patient.id, onClose: () => setEditing({}) };
  return (
    <Card overline="Condition and treatment">
      {empty && <Text variant="caption">None recorded. Trends and reports are read against these.</Text>}
      {sortedBy(conditions, ({ created_at }) => created_at).map((condition) => (
        <ListedFact
          key={condition.id}
          icon="reader-outline"
          title={condition.name}
          detail={onsetInWords(condition)}
          onEdit={mayAssess ? () => setEditing({ condition }) : undefined}
        />
      ))}
      {sortedBy(treatments, ({ start_date }) => start_date).map((treatment) => (
        <ListedFact
          key={treatment.id}
          icon="medkit-outline"
          title={treatmentName(treatment)}
          detail={periodOf(treatment)}
          onEdit={mayAssess ? () => setEditing({ treatment }) : undefined}
        />
      ))}
      {mayAssess && (
        <Inline wrap gap="sm">
          <Button
            compact
            variant="secondary"
            icon="add"
            label="Condition"
            aria-label="Add condition"
            onPress={() => setEditing({ condition: null })}
          />
          <Button
            compact
            variant="secondary"
            icon="add"
            label="Treatment"
            aria-label="Add treatment"
            onPress={() => setEditing({ treatment: null })}
          />
        </Inline>
      )}
      {editing.condition !== undefined && (
        <ConditionDialog {...dialog} row={editing.condition ?? undefined} />
      )}
      {editing.treatment !== undefined && (
        <TreatmentDialog {...dialog} row={editing.treatment ?? undefined} />
      )}
    </Card>
  );
}
