import {
  anglesAskedAgain,
  countOf,
  openRetakes,
  plannedAngles,
  type AngleCode,
  type CompanionRecord,
} from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import {
  Button,
  Card,
  Choice,
  DocumentationNote,
  Icon,
  Inline,
  Screen,
  Section,
  Stack,
  Text,
  type IconName,
} from '@/components/ui';
import { routes } from '@/constants';
import { RetakeCard } from '../record/RetakeCard';
import { UrgentNote } from '../record/UrgentNote';
import { useWhose } from '../record/useWhose';
import { PaceChoice } from './PaceChoice';
import { PoseDrawing } from './PoseDrawing';
import { minutesFor, type Pace } from './sequence';
import type { Mode } from './steps';

const CHECKLIST: [IconName, string][] = [
  ['water-outline', 'Dry hair, with no fibres or hairpiece'],
  ['sunny-outline', 'Same room and light as last time'],
  ['git-commit-outline', 'Same parting as last time'],
  ['sparkles-outline', 'Wipe the camera lens'],
];

const MODES = [
  {
    value: 'helper',
    icon: 'people-outline',
    label: 'Someone helps me',
    detail: 'Rear camera. Gives the best photos.',
  },
  {
    value: 'alone',
    icon: 'person-outline',
    label: 'I am on my own',
    detail: 'Spoken steps and a countdown, hands free.',
  },
] as const;

interface StartProps {
  record: CompanionRecord;
  pace: Pace;
  onPace: (pace: Pace) => void;
  onStart: (mode: Mode, angles: AngleCode[]) => void;
}

export function Start({ record, pace, onPace, onStart }: StartProps): ReactElement {
  const [mode, setMode] = useState<Mode>('helper');
  const [whole, setWhole] = useState(false);
  const whose = useWhose();
  const retakes = openRetakes(record);
  const asked = anglesAskedAgain(retakes);
  const planned = plannedAngles(record.patient);
  const angles = whole || asked.length === 0 ? planned : asked;
  return (
    <Screen
      title="Home photos"
      subtitle={[
        whose,
        `About ${countOf(minutesFor(angles.length, pace), 'minute')}`,
        countOf(angles.length, 'view'),
      ]
        .filter(Boolean)
        .join(' · ')}
      back={routes.home()}
      footer={<Button label="Start" onPress={() => onStart(mode, angles)} />}
    >
      {retakes.map((request) => (
        <RetakeCard key={request.receipt_id} request={request} />
      ))}
      {asked.length > 0 && (
        <Choice
          label="Which views"
          hideLabel
          options={[
            { value: false, label: 'Only those asked for' },
            { value: true, label: 'A full set' },
          ]}
          value={whole}
          onChange={setWhole}
        />
      )}
      <Card overline="Before you start">
        {CHECKLIST.map(([icon, text]) => (
          <Inline key={text}>
            <Icon name={icon} color="accent" />
            <Text style={{ flex: 1 }}>{text}</Text>
          </Inline>
        ))}
      </Card>
      <Section title="Who takes the photos?">
        <Choice<Mode>
          label="Who takes the photos?"
          hideLabel
          variant="cards"
          options={MODES}
          value={mode}
          onChange={setMode}
        />
        {mode === 'alone' && (
          <Card>
            <Inline wrap justify="center">
              <PoseDrawing angle="posterior" mode="alone" width={104} />
              <Stack grow style={{ minWidth: 150 }}>
                <Text>
                  Turn the sound up. For each view you hear where to hold the phone, then three beeps and
                  three shots.
                </Text>
              </Stack>
            </Inline>
            <PaceChoice value={pace} onChange={onPace} />
          </Card>
        )}
      </Section>
      <UrgentNote practice={record.practice} />
      <DocumentationNote />
    </Screen>
  );
}
