import { addendumTextInput, idsInError } from '@dermomap/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import {
  Button,
  Field,
  goBack,
  messageOf,
  Notice,
  Screen,
  SelectField,
  useConfirm,
  useLeaveGuard,
} from '@/components/ui';
import { routes } from '@/constants';
import { patientLine } from '@/components/patient/patientLine';
import { newId, useWrite } from '@/state';
import { contentsOf } from './contents';
import { EncounterGate, type OpenEncounter } from '@/features/clinic/gates/EncounterGate';

const NOTHING = { value: 'nothing', label: 'Nothing' };

function AddendumForm({ chart, encounter }: OpenEncounter): ReactElement {
  const [id] = useState(newId);
  const [text, setText] = useState('');
  const [targetId, setTargetId] = useState(NOTHING.value);
  const [error, setError] = useState<string>();
  const { submit } = useWrite();
  const confirm = useConfirm();
  const release = useLeaveGuard(text.trim() !== '');
  const back = routes.encounter(chart.patient.id, encounter.id);
  const inError = idsInError(chart);
  const contents = contentsOf(chart, encounter.id).filter(({ value }) => !inError.has(value));
  const target = contents.find(({ value }) => value === targetId);
  const code = target?.code;

  async function save(): Promise<void> {
    const fault = addendumTextInput.safeParse(text).error?.issues[0]?.message;
    setError(fault);
    if (fault) return;
    const question = {
      title: `${target?.label}: entered in error?`,
      message: 'This cannot be undone.',
      confirmLabel: 'Mark as entered in error',
      danger: true,
    };
    if (target && !(await confirm(question))) return;
    await submit({
      kind: 'addendum.create',
      id,
      body: { encounter_id: encounter.id, text, in_error_id: target?.value },
    });
    release();
    goBack(back);
  }

  return (
    <Screen
      title="Addendum"
      subtitle={patientLine(chart.patient)}
      back={back}
      footer={
        <Button
          label="Save addendum"
          onPress={() => void save().catch((failure) => setError(messageOf(failure)))}
        />
      }
    >
      <Field
        multiline
        label="Addendum text"
        hint="Patients never see addenda."
        value={text}
        error={error}
        onChangeText={setText}
      />
      <SelectField
        label="Entered in error"
        options={[NOTHING, ...contents]}
        value={targetId}
        onChange={setTargetId}
      />
      {target && (
        <Notice message="It stays in this encounter, struck through, and leaves trends, Compare, reports and the companion.">
          {code && (
            <Button
              compact
              variant="secondary"
              label="Enter a corrected score instead"
              onPress={() =>
                router.replace(routes.score(chart.patient.id, encounter.id, code, { correct: targetId }))
              }
            />
          )}
        </Notice>
      )}
    </Screen>
  );
}

export function AddendumScreen(): ReactElement {
  return <EncounterGate>{(open) => <AddendumForm {...open} />}</EncounterGate>;
}
