import {
  countOf,
  entrySummary,
  findVersion,
  formatDate,
  keptIn,
  openItemsOf,
  type OpenItem,
  signingDigest,
  visitsOf,
} from '@dermomap/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import {
  Button,
  Card,
  DocumentationNote,
  goBack,
  Inline,
  messageOf,
  Notice,
  Row,
  RowGroup,
  Screen,
  Section,
  Text,
} from '@/components/ui';
import { routes } from '@/constants';
import { patientLine } from '@/components/patient/patientLine';
import { useUnsavedScores } from '@/features/clinic/score-form/useUnsavedScores';
import { useCan, useInstruments, useWrite } from '@/state';
import { EncounterGate, type OpenEncounter } from '@/features/clinic/gates/EncounterGate';
import { KeptList } from '@/features/clinic/map/KeptList';
import { ReplacedNotes } from './ReplacedNotes';
import { SignedPhotos } from './SignedPhotos';
import { useWaitingInput } from './useWaitingInput';

function SignReview({ chart, encounter }: OpenEncounter): ReactElement {
  const { id, date, notes, patient_note, state } = encounter;
  const patientId = chart.patient.id;
  const { submit } = useWrite();
  const { instruments } = useInstruments();
  const maySign = useCan('assess') && state === 'draft';
  const digest = signingDigest(chart, id);
  const [reviewed, setReviewed] = useState(digest);
  const [error, setError] = useState<string>();

  const visit = visitsOf(chart).find((candidate) => candidate.id === id);
  const scores = (visit?.scores ?? []).flatMap((score) => {
    const definition = findVersion(instruments, score.instrument_code, score.instrument_version);
    return definition ? { ...score, definition } : [];
  });
  function routeTo(at: OpenItem['at']): string | undefined {
    if (at.screen === 'score') return routes.score(patientId, id, at.code);
    if (at.screen === 'map') return routes.map(patientId, id, at.key);
    return at.screen === 'uploads' ? routes.sync() : undefined;
  }
  const open = [
    ...useUnsavedScores(id).map(({ code, name }) => ({
      title: `${name} has answers that are not saved`,
      route: routes.score(patientId, id, code),
    })),
    ...useWaitingInput(patientId, id).map(({ title, route }) => ({ title: `${title} is not saved`, route })),
    ...openItemsOf(chart, id, instruments).map(({ title, at }) => ({ title, route: routeTo(at) })),
  ];

  function sign(): void {
    submit({
      kind: 'encounter.sign',
      id,
      body: { digest: reviewed, device_time: new Date().toISOString() },
    }).then(
      () => goBack(routes.encounter(patientId, id)),
      (failure) => setError(messageOf(failure)),
    );
  }
  const actions =
    reviewed === digest ? (
      <Inline wrap>
        <Button label="Sign" icon="lock-closed-outline" onPress={sign} style={{ flexGrow: 1 }} />
        <Button
          variant="secondary"
          label="Sign and release"
          onPress={() => router.replace(`${routes.release(patientId, id)}?digest=${reviewed}`)}
          style={{ flexGrow: 1 }}
        />
      </Inline>
    ) : (
      <Notice
        tone="waiting"
        message="This encounter changed since you opened the review. Look it over again."
      >
        <Button compact label="I have looked again" onPress={() => setReviewed(digest)} />
      </Notice>
    );

  return (
    <Screen
      title={`Review ${formatDate(date)}`}
      subtitle={patientLine(chart.patient)}
      back={routes.encounter(patientId, id)}
      footer={maySign && actions}
    >
      {error && <Notice tone="error" message={error} />}
      {state === 'signed' && <Notice tone="done" message="This encounter is signed." />}
      {open.length > 0 && (
        <Section title="Before you sign" description="You can still sign with these open.">
          <RowGroup>
            {open.map(({ title, route }, index) => (
              <Row
                key={index}
                icon="alert-circle-outline"
                title={title}
                onPress={route ? () => router.push(route) : undefined}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section
        title="What you are signing"
        description="Signing locks the encounter. After that, only an addendum can add to it."
      >
        {visit && <SignedPhotos chart={chart} visit={visit} />}
        {scores.length > 0 && (
          <RowGroup>
            {scores.map(({ definition, inputs, evidence }) => (
              <Row
                key={definition.code}
                title={definition.name}
                subtitle={countOf(evidence.length, 'photo')}
                value={entrySummary(definition, inputs)}
              />
            ))}
          </RowGroup>
        )}
        <Card overline="Notes">
          <Text>{notes || 'No notes.'}</Text>
        </Card>
        <ReplacedNotes encounter={encounter} />
        {patient_note !== '' && (
          <Card overline="The patient's note">
            <Text>{patient_note}</Text>
          </Card>
        )}
      </Section>
      <KeptList chart={chart} encounter={encounter} kept={keptIn(chart, id, instruments)} />
      <DocumentationNote />
    </Screen>
  );
}

export function SignScreen(): ReactElement {
  return <EncounterGate>{(open) => <SignReview {...open} />}</EncounterGate>;
}
