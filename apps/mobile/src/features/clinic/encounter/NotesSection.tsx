import type { Encounter } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Button, Card, Field, Notice, Section, Text } from '@/components/ui';
import { useQuickWrite } from '@/components/forms/useQuickWrite';
import { newId, useCan } from '@/state';
import type { Notes } from './useNotes';

export function NotesSection({ encounter, notes }: { encounter: Encounter; notes: Notes }): ReactElement {
  const write = useQuickWrite();
  const mayAdd = useCan('assess');
  if (encounter.state === 'draft') {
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
        {encounter.overwritten_notes
          .map(({ text }) => text)
          .filter((text) => !notes.text.includes(text))
          .map((text) => (
            <Notice key={text} tone="waiting" title="Replaced from another device" message={text}>
              <Button
                compact
                variant="secondary"
                label="Add back to the notes"
                onPress={() => notes.type(`${notes.text}\n\n${text}`.trim())}
              />
            </Notice>
          ))}
      </Section>
    );
  }
  const file = (): void =>
    write({ kind: 'addendum.create', id: newId(), body: { encounter_id: encounter.id, text: notes.text } });
  return (
    <Section title="Notes">
      <Card variant="well">
        <Text selectable color={encounter.notes ? 'text' : 'secondary'}>
          {encounter.notes || 'No notes.'}
        </Text>
      </Card>
      {notes.unsaved && (
        <Notice tone="waiting" title="Signed before these notes were saved" message={notes.text}>
          {mayAdd && <Button compact variant="secondary" label="File as an addendum" onPress={file} />}
          <Button compact variant="quiet" label="Dismiss" onPress={notes.drop} />
        </Notice>
      )}
    </Section>
  );
}
