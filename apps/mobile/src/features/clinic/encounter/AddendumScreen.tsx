import { addendumTextInput, idsInError, strikableIn } from '@dermomap/core';
import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { patientLine } from '@/components/patient/patientLine';
import { Button, Field, goBack, messageOf, Screen, Stack, useConfirm, useLeaveGuard } from '@/components/ui';
import { routes } from '@/constants';
import { sentences, useRestingWords } from '@/features/clinic/capture/resting';
import { EncounterGate, type OpenEncounter } from '@/features/clinic/gates/EncounterGate';
import { newId, useInstruments, useLocalDraft, useWrite } from '@/state';
import { StrikeChoices } from './StrikeChoices';

const NOTHING = { id: '', title: 'Nothing' };

function AddendumForm({ chart, encounter }: OpenEncounter): ReactElement {
  const patient_id = chart.patient.id;
  const [id] = useState(newId);
  const work = { title: 'Addendum', patient_id, route: routes.addendum(patient_id, encounter.id) };
  const stored = useLocalDraft<string>(`addendum ${encounter.id}`, { work });
  const [typed, setTyped] = useState<string>();
  const [targetId, setTargetId] = useState(NOTHING.id);
  const [error, setError] = useState<string>();
  const { submit } = useWrite();
  const { instruments } = useInstruments();
  const { describe } = useRestingWords(chart);
  const confirm = useConfirm();
  const scroller = useRef<ScrollView>(null);
  const text = typed ?? stored.draft ?? '';
  const release = useLeaveGuard(text.trim() !== '', () => void stored.clear());

  const back = routes.encounter(patient_id, encounter.id);
  const inError = idsInError(chart);
  const options = strikableIn(chart, encounter.id, instruments).filter((one) => !inError.has(one.id));
  const target = options.find((one) => one.id === targetId);
  const score = chart.score_entries.find((entry) => entry.id === targetId);
  const report = (failure: unknown): void => setError(messageOf(failure));

  function type(next: string): void {
    setTyped(next);
    (next.trim() === '' ? stored.clear() : stored.save(next)).catch(report);
  }
  async function save(): Promise<void> {
    const fault = addendumTextInput.safeParse(text).error?.issues[0]?.message;
    setError(fault);
    if (fault) return scroller.current?.scrollTo({ y: 0 });
    const question = {
      title: `${target?.title}: entered in error?`,
      message: sentences(
        'It stays in this encounter, struck through, and leaves trends, Compare, reports and the companion.',
        describe([targetId], {
          pins: 'The close-ups still count.',
          scores: 'The scores still count, and are flagged.',
        }),
        'This cannot be undone.',
      ),
      confirmLabel: 'Mark as entered in error',
      danger: true,
    };
    if (target && !(await confirm(question))) return;
    await submit({
      kind: 'addendum.create',
      id,
      body: { encounter_id: encounter.id, text, in_error_id: target?.id },
    });
    await stored.clear();
    release();
    goBack(back);
  }

  return (
    <Screen
      title="Addendum"
      subtitle={patientLine(chart.patient)}
      back={back}
      scrollRef={scroller}
      footer={
        <Stack gap="sm">
          <Button label="Save addendum" onPress={() => void save().catch(report)} />
          {score && (
            <Button
              variant="secondary"
              label="Enter a corrected score instead"
              onPress={() =>
                router.replace(
                  routes.score(patient_id, encounter.id, score.instrument_code, { correct: score.id }),
                )
              }
            />
          )}
        </Stack>
      }
    >
      <Field
        multiline
        label="Addendum text"
        hint="Patients never see addenda."
        value={text}
        error={error}
        onChangeText={type}
      />
      <StrikeChoices options={[NOTHING, ...options]} value={targetId} onChange={setTargetId} />
    </Screen>
  );
}

export function AddendumScreen(): ReactElement {
  return <EncounterGate>{(open) => <AddendumForm {...open} />}</EncounterGate>;
}
