import { mayDropNote, type Encounter, type ReplacedNote } from '@dermomap/core';
import type { ReactElement } from 'react';
import { useQuickWrite } from '@/components/forms/useQuickWrite';
import { Button, Card, Field, Section, Text } from '@/components/ui';
import { useActor } from '@/state';
import { ReplacedNotes } from './ReplacedNotes';
import type { Notes } from './useNotes';

export function NotesSection({ encounter, notes }: { encounter: Encounter; notes: Notes }): ReactElement {
  const write = useQuickWrite();
  const actor = useActor();
  if (encounter.state === 'signed') {
    return (
      <Section title="Notes">
        <Card variant="well">
          <Text selectable color={encounter.notes ? 'text' : 'secondary'}>
            {encounter.notes || 'No notes.'}
          </Text>
        </Card>
        <ReplacedNotes encounter={encounter} />
      </Section>
    );
  }
  const remove = ({ text }: ReplacedNote): void =>
    write(
      { kind: 'encounter.drop_note', id: encounter.id, body: { text } },
      {
        title: 'Remove these replaced notes?',
        message: 'This cannot be undone.',
        confirmLabel: 'Remove notes',
        danger: true,
      },
    );
  return (
    <Section title="Notes">
      <Field
        hideLabel
        multiline
        label="Notes"
        placeholder="Seen by the clinic only"
        value={notes.text}
        error={notes.error}
        onChangeText={notes.type}
        onBlur={() => void notes.flush()}
      />
      <ReplacedNotes
        encounter={{ ...encounter, notes: notes.text }}
        actions={(note) => (
          <>
            <Button
              compact
              variant="secondary"
              label="Add back to the notes"
              onPress={() => notes.type(`${notes.text}\n\n${note.text}`.trim())}
            />
            {mayDropNote(note, actor) && (
              <Button compact variant="quiet" label="Remove" onPress={() => remove(note)} />
            )}
          </>
        )}
      />
    </Section>
  );
}
