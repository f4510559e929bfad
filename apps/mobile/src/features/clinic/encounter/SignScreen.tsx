import {
  blankItems,
  countOf,
  entrySummary,
  findVersion,
  formatDate,
  pinsOf,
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
import { SignedPhotos } from './SignedPhotos';

function SignReview({ chart, encounter: { id, date, notes, state } }: OpenEncounter): ReactElement {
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
  const pins = pinsOf(chart, id);
  const files = [...chart.global_photos, ...chart.close_ups].filter((row) => row.encounter_id === id);
  const filesIn = (upload: string): number => files.filter((row) => row.upload_state === upload).length;
  const [waiting, refused] = [files.length - filesIn('stored') - filesIn('failed'), filesIn('failed')];
  const toScore = (code: string, title: string): { title: string; route: string } => ({
    title,
    route: routes.score(patientId, id, code),
  });
  const open: { title: string; route?: string }[] = [
    ...useUnsavedScores(id).map(({ code, name }) => toScore(code, `${name} has answers that are not saved`)),
    ...scores
      .filter(({ definition, inputs }) => blankItems(definition, inputs).length > 0)
      .map(({ definition }) => toScore(definition.code, `${definition.name} is incomplete`)),
    ...scores
      .filter(({ evidence }) => evidence.length === 0)
      .map(({ definition }) => toScore(definition.code, `${definition.name} has no supporting photo`)),
    ...pins
      .filter((pin) => pin.state !== 'filled')
      .map((pin) => ({
        title: `${pin.label} ${pin.state === 'hollow' ? 'is still due' : 'has no pin on the current photo'}`,
        route: routes.map(patientId, id, pin.angle_code),
      })),
    ...(waiting > 0 ? [{ title: `${countOf(waiting, 'upload')} pending`, route: routes.sync() }] : []),
    ...(refused > 0 ? [{ title: `${countOf(refused, 'photo file')} refused` }] : []),
  ];

  function sign(): void {
    submit({ kind: 'encounter.sign', id, body: { digest: reviewed } }).then(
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
      </Section>
      <DocumentationNote />
    </Screen>
  );
}

export function SignScreen(): ReactElement {
  return <EncounterGate>{(open) => <SignReview {...open} />}</EncounterGate>;
}
