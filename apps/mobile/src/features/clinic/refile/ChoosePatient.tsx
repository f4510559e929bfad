import {
  formatDate,
  inDateOrder,
  type Chart,
  type Encounter,
  type Patient,
  type Write,
} from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { birthAndChart } from '@/components/patient/patientLine';
import { usePatientSearch } from '@/components/patient/usePatientSearch';
import { Button, Dialog, Field, messageOf, Notice, Row, RowGroup, Skeleton, Text } from '@/components/ui';
import { newId, useChart, useRoster } from '@/state';

const MOST_MATCHES = 6;

export interface ChosenPatient {
  theirs: Chart;
  /** Names the patient, with a way to choose another. */
  heading: ReactElement;
  /** Their draft of the same date, which `start` makes if they have none. */
  draftId: string;
  start: Write[];
  /** Says which of the two it is. */
  into: string;
}

interface ChoosePatientProps {
  from: Encounter;
  onClose: () => void;
  children: (chosen: ChosenPatient) => ReactElement;
}

export const TO_PATIENT = 'Refile to another patient';

function Chosen({
  from,
  patient,
  onChange,
  onClose,
  children,
}: ChoosePatientProps & { patient: Patient; onChange: () => void }): ReactElement {
  const { chart: theirs, error } = useChart(patient.id);
  const [freshId] = useState(newId);
  const heading = (
    <RowGroup>
      <Row
        title={patient.display_name}
        subtitle={birthAndChart(patient)}
        trailing={<Button compact variant="quiet" label="Change" onPress={onChange} />}
      />
    </RowGroup>
  );
  if (!theirs) {
    return (
      <Dialog title={TO_PATIENT} onClose={onClose}>
        {heading}
        {error ? <Notice tone="error" message={messageOf(error)} /> : <Skeleton height={24} />}
      </Dialog>
    );
  }
  const { date } = from;
  const draft = inDateOrder(theirs.encounters)
    .filter((one) => one.state === 'draft' && one.source === 'clinic' && one.date === date)
    .at(-1);
  const into = draft
    ? `It goes into their draft of ${formatDate(date)}.`
    : `A draft dated ${formatDate(date)} is started for it.`;
  return children({
    theirs,
    heading,
    draftId: draft?.id ?? freshId,
    start: draft ? [] : [{ kind: 'encounter.create', id: freshId, body: { patient_id: patient.id, date } }],
    into:
      from.source === 'patient'
        ? `Photos from home go into a home set of theirs, dated ${formatDate(date)}.`
        : into,
  });
}

/** Finds the patient that something was meant for, and then shows `children`. */
export function ChoosePatient(props: ChoosePatientProps): ReactElement {
  const { patients } = useRoster();
  const [query, setQuery] = useState('');
  const [patient, setPatient] = useState<Patient>();
  const found = usePatientSearch(patients, query).filter(({ id }) => id !== props.from.patient_id);
  if (patient) return <Chosen {...props} patient={patient} onChange={() => setPatient(undefined)} />;

  return (
    <Dialog title={TO_PATIENT} onClose={props.onClose}>
      <Field
        label="Name or chart number"
        icon="search"
        autoFocus
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
      {found.length > 0 ? (
        <RowGroup>
          {found.slice(0, MOST_MATCHES).map((match) => (
            <Row
              key={match.id}
              title={match.display_name}
              subtitle={birthAndChart(match)}
              onPress={() => setPatient(match)}
            />
          ))}
        </RowGroup>
      ) : (
        <Text color="secondary">No other patient matches. Add them from the patient list first.</Text>
      )}
      {found.length > MOST_MATCHES && (
        <Text variant="caption">{found.length - MOST_MATCHES} more match. Type more to find them.</Text>
      )}
    </Dialog>
  );
}
