import { versionsOf, type Instrument, type Typed } from '@dermomap/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import {
  Button,
  Card,
  Choice,
  DocumentationNote,
  EmptyState,
  Inline,
  Notice,
  Screen,
  Text,
} from '@/components/ui';
import { routes } from '@/constants';
import { ItemList } from '@/features/clinic/score-form/ItemList';
import { LiveResult } from '@/features/clinic/score-form/LiveResult';
import { useAnswers } from '@/features/clinic/score-form/useAnswers';
import { Working } from '@/features/clinic/score-form/Working';
import { ApprovalCard } from './ApprovalCard';
import { InstrumentsGate } from '@/features/clinic/gates/InstrumentsGate';
import { PointsTable } from './PointsTable';
import { ReviseScreen } from './ReviseScreen';
import { StatusBadges } from './StatusBadges';

const TABS = [
  { value: false, label: 'Items' },
  { value: true, label: 'Try it' },
];

function Versions({ versions, newest }: { versions: Instrument[]; newest: Instrument }): ReactElement {
  const [chosen, setChosen] = useState<string>();
  const [trying, setTrying] = useState(false);
  const [revising, setRevising] = useState(false);
  const [typed, setTyped] = useState<Typed>({});
  const instrument = versions.find(({ version }) => version === chosen) ?? newest;
  const answers = useAnswers(instrument, typed, setTyped);
  const {
    name,
    full_name,
    version,
    has_total,
    range_min,
    range_max,
    citation,
    verification,
    verification_note,
  } = instrument;

  if (revising) {
    const close = (): void => {
      setRevising(false);
      setChosen(undefined);
    };
    return <ReviseScreen instrument={newest} onClose={close} />;
  }
  const result = (
    <>
      <Inline wrap justify="flex-end">
        <LiveResult answers={answers} alone="A trial: nothing is saved." />
        <Button compact variant="secondary" label="Clear" onPress={() => setTyped({})} />
      </Inline>
      <DocumentationNote />
    </>
  );
  return (
    <Screen title={name} subtitle={full_name} back={routes.instruments()} footer={trying && result}>
      {versions.length > 1 && (
        <Choice
          label="Version"
          hideLabel
          variant="chips"
          options={versions.map((each) => ({ value: each.version, label: `Version ${each.version}` }))}
          value={version}
          onChange={setChosen}
        />
      )}
      <Card
        overline={`Version ${version}`}
        aside={has_total ? `Total from ${range_min} to ${range_max}` : 'No total'}
      >
        <StatusBadges instrument={instrument} />
        {verification === 'unverified' ? (
          <Notice tone="waiting" icon="alert-circle-outline" message={verification_note} />
        ) : (
          <Text>{verification_note}</Text>
        )}
        {citation ? (
          <Text variant="caption" selectable>
            {citation}
          </Text>
        ) : null}
      </Card>
      {instrument.needs_approval && (
        <ApprovalCard
          instrument={instrument}
          newest={instrument === newest}
          onRevise={() => setRevising(true)}
        />
      )}
      <Choice label="Show" hideLabel options={TABS} value={trying} onChange={setTrying} />
      {trying ? (
        <>
          <ItemList answers={answers} />
          <Working answers={answers} />
        </>
      ) : (
        <>
          <PointsTable definition={instrument} />
          <DocumentationNote />
        </>
      )}
    </Screen>
  );
}

function NoSuchInstrument(): ReactElement {
  return (
    <Screen title="Instrument" back={routes.instruments()}>
      <EmptyState
        icon="search-outline"
        title="No such instrument"
        action={{ label: 'See all instruments', onPress: () => router.replace(routes.instruments()) }}
      />
    </Screen>
  );
}

/** A definition's items, points, source and verification, with a trial form and the clinical lead's actions. */
export function InstrumentScreen(): ReactElement {
  const { code } = useLocalSearchParams<{ code: string }>();
  return (
    <InstrumentsGate>
      {(instruments) => {
        const versions = versionsOf(instruments, code);
        return versions[0] ? (
          <Versions key={code} versions={versions} newest={versions[0]} />
        ) : (
          <NoSuchInstrument />
        );
      }}
    </InstrumentsGate>
  );
}
