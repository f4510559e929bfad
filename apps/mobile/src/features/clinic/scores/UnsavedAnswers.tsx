import { draftKey, isCorrectable, type Chart, type Definition, type Encounter } from '@dermomap/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Inline, Notice, Text, useConfirm } from '@/components/ui';
import { routes } from '@/constants';
import { draftInWords, type EntryDrafts } from '@/features/clinic/score-form/useUnsavedScores';
import { useCan } from '@/state';

interface UnsavedAnswersProps {
  chart: Chart;
  encounter: Encounter;
  instrument: Definition;
  drafts: EntryDrafts;
}

/** What this device holds for a signed score: answers that the signature overtook, or a correction begun. */
export function UnsavedAnswers({
  chart,
  encounter,
  instrument,
  drafts,
}: UnsavedAnswersProps): ReactElement[] {
  const mayAssess = useCan('assess');
  const confirm = useConfirm();
  const { code } = instrument;
  const entries = chart.score_entries.filter(
    (row) => row.encounter_id === encounter.id && row.instrument_code === code,
  );
  const current = mayAssess ? entries.find((entry) => isCorrectable(chart, entry)) : undefined;
  const target = current && draftKey(code, current.id);

  async function discard(slot: string): Promise<void> {
    const question = {
      title: 'Discard these answers?',
      message: 'They are on this device only.',
      confirmLabel: 'Discard',
      danger: true,
    };
    if (await confirm(question)) drafts.keep(slot, undefined);
  }

  return [undefined, ...entries].flatMap((corrected) => {
    const slot = draftKey(code, corrected?.id);
    const draft = drafts.entries[slot];
    if (!draft) return [];
    function carryOn(to: string, correct: string): void {
      drafts.keep(slot, undefined);
      drafts.keep(to, draft);
      router.push(routes.score(chart.patient.id, encounter.id, code, { correct }));
    }
    return (
      <Notice
        key={slot}
        tone="waiting"
        title={corrected ? 'A correction is not saved' : 'Not saved before signing'}
        message={`These answers are on this device only.${current ? '' : ' Put them in an addendum if they belong in the record.'}`}
      >
        <Text variant="caption" selectable>
          {draftInWords(instrument, draft)}
        </Text>
        <Inline wrap gap="sm">
          {target && (target === slot || !drafts.entries[target]) && (
            <Button
              compact
              variant="secondary"
              label={corrected ? 'Carry on' : 'Use them in a correction'}
              onPress={() => carryOn(target, current.id)}
            />
          )}
          <Button compact variant="quiet" label="Discard them" onPress={() => void discard(slot)} />
        </Inline>
      </Notice>
    );
  });
}
