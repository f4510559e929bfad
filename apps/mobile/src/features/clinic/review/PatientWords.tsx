import {
  answersGiven,
  countOf,
  formatAnswer,
  formatInstant,
  questionnairesOf,
  unbroken,
  type Receipt,
} from '@dermomap/core';
import type { ReactElement } from 'react';
import { Inline, Stack, Text } from '@/components/ui';
import { looseLine } from '@/components/visit/words';
import { useInstruments } from '@/state';

/** What came with a set's photos: when, the notes, and the check-in in the instrument's own terms. */
export function PatientWords({ set }: { set: Receipt }): ReactElement {
  const questionnaires = questionnairesOf(useInstruments().instruments, Object.keys(set.answers));
  const notes = [
    ['Patient’s note', set.patient_note],
    ['About the patient’s own photo', set.photo_note],
  ].filter(([, text]) => text !== '');
  return (
    <>
      <Text variant="caption">
        {looseLine([
          `Received ${unbroken(formatInstant(set.created_at))}`,
          set.reviewed_at && `reviewed ${unbroken(formatInstant(set.reviewed_at))}`,
          set.moved_here && 'moved here from another patient',
          set.moved_count > 0 && `${countOf(set.moved_count, 'photo')} moved to another patient`,
          set.removed_count > 0 && `${countOf(set.removed_count, 'photo')} removed`,
        ])}
      </Text>
      {notes.map(([label, text]) => (
        <Stack key={label} gap={2}>
          <Text variant="label">{label}</Text>
          <Text>{text}</Text>
        </Stack>
      ))}
      {questionnaires.map((questionnaire) => (
        <Stack key={questionnaire.code} gap="xs" testID="answers">
          <Text variant="label">Reported by the patient, for {questionnaire.code}</Text>
          {answersGiven([questionnaire], set.answers).map(({ item, value }) => (
            <Inline key={item.id} justify="space-between" gap="sm" wrap>
              <Text color="secondary">{item.label}</Text>
              <Text variant="strong">{formatAnswer(item, value)}</Text>
            </Inline>
          ))}
        </Stack>
      ))}
    </>
  );
}
