import { countOf, LIMITS } from '@dermomap/core';
import { useMemo, useState, type ReactElement } from 'react';
import { DropZone } from '@/components/files';
import {
  Button,
  EmptyState,
  goBack,
  messageOf,
  Notice,
  Screen,
  Skeleton,
  useLeaveGuard,
} from '@/components/ui';
import { routes } from '@/constants';
import { chooseFiles, type ChosenFile } from '@/services/files';
import { ColumnChoices } from './ColumnChoices';
import { ImportRows } from './ImportRows';
import { usePatientImport } from './usePatientImport';

const frame = { title: 'Import patients', back: routes.patients() };

export function ImportPatientsScreen(): ReactElement {
  const { reading, outcome, done, busy, error, open, choose, add } = usePatientImport();
  const [left, setLeft] = useState<ReadonlySet<number>>(new Set());
  const items = reading?.preview.items;
  const ready = useMemo(() => items?.filter(({ problem }) => !problem) ?? [], [items]);
  const refused = useMemo(() => items?.filter(({ problem }) => problem) ?? [], [items]);
  const accepted = ready.filter(({ row }) => !left.has(row));
  const unanswered = reading?.preview.questions.some((question) => !reading.choices[question]);
  const adding = busy && outcome !== undefined;
  useLeaveGuard(adding);

  function take([file]: ChosenFile[]): void {
    if (!file || busy) return;
    setLeft(new Set());
    open(file);
  }
  const pick = (): void => void chooseFiles('files', false).then(take);
  const toggle = (row: number): void =>
    setLeft(new Set(left.has(row) ? [...left].filter((other) => other !== row) : [...left, row]));

  if (done && outcome) {
    const { added, skipped } = outcome;
    return (
      <Screen {...frame}>
        <EmptyState
          icon="checkmark-circle-outline"
          title={`${countOf(added, 'patient')} added`}
          message={skipped.length > 0 ? `${skipped.length} skipped. ${skipped[0]?.problem}` : undefined}
          action={{ label: 'Go to patients', onPress: () => goBack(frame.back) }}
        />
        <ImportRows title="Not added" rows={refused} left={left} onToggle={toggle} />
      </Screen>
    );
  }

  const failure = error && (
    <Notice
      tone="error"
      title={outcome ? `Stopped after ${countOf(outcome.added, 'patient')}` : 'The file was not read'}
      message={messageOf(error) + (outcome ? ' Adding again skips those that are already there.' : '')}
    />
  );
  if (!reading) {
    return (
      <Screen {...frame}>
        {failure}
        {busy ? (
          <Skeleton rows={4} />
        ) : (
          <DropZone onFiles={take}>
            <EmptyState
              icon="document-attach-outline"
              title="A list from a spreadsheet"
              message={`A CSV or xlsx file with each patient's name, chart number and date of birth, of up to ${LIMITS.importRows.toLocaleString('en')} rows. You see every row before any is added.`}
              action={{ label: 'Choose a file', onPress: pick }}
            />
          </DropZone>
        )}
      </Screen>
    );
  }
  return (
    <Screen
      {...frame}
      subtitle={reading.file.name}
      footer={
        <>
          {failure}
          {adding && <Notice message={`${outcome.added} of ${accepted.length} added`} />}
          <Button
            label={
              unanswered
                ? 'First say how to read the dates'
                : accepted.length > 0
                  ? `Add ${countOf(accepted.length, 'patient')}`
                  : 'No patient to add'
            }
            disabled={unanswered || accepted.length === 0}
            busy={busy}
            onPress={() => add(accepted)}
          />
        </>
      }
    >
      <ColumnChoices reading={reading} onChange={(choices) => !busy && choose(choices)} />
      <ImportRows
        title="Skipped"
        description="Mend these in the file and import it again. Patients who are already here are never added twice."
        rows={refused}
        left={left}
        onToggle={toggle}
      />
      <ImportRows title="To add" rows={ready} left={left} onToggle={toggle} />
      <Button variant="quiet" label="Choose another file" onPress={pick} />
    </Screen>
  );
}
