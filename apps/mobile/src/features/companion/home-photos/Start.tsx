import {
  i18n,
  openRetakes,
  plannedViews,
  translated,
  viewsAskedAgain,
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
import { looseLine } from '@/components/visit/words';
import { routes } from '@/constants';
import { RetakeCard } from '../record/RetakeCard';
import { UrgentNote } from '../record/UrgentNote';
import { useWhose } from '../record/useWhose';
import { PaceChoice, usePace } from './PaceChoice';
import { PoseDrawing } from './PoseDrawing';
import { minutesFor } from './sequence';
import type { Mode } from './steps';
import { keyOf, type ViewKey } from './views';

const CHECKLIST: [IconName, string][] = [
  ['water-outline', /* i18n */ 'Dry hair, with no fibres or hairpiece'],
  ['sunny-outline', /* i18n */ 'Same room and light as last time'],
  ['git-commit-outline', /* i18n */ 'Same parting as last time'],
  ['sparkles-outline', /* i18n */ 'Wipe the camera lens'],
];

const MODES = [
  {
    value: 'helper',
    icon: 'people-outline',
    label: /* i18n */ 'Someone helps me',
    detail: /* i18n */ 'Rear camera. Gives the best photos.',
  },
  {
    value: 'alone',
    icon: 'person-outline',
    label: /* i18n */ 'I am on my own',
    detail: /* i18n */ 'Spoken steps and a countdown, hands free.',
  },
] as const;

interface StartProps {
  record: CompanionRecord;
  /** With no views, it goes straight to the check-in and the patient's own photo. */
  onStart: (mode: Mode, views: ViewKey[]) => void;
}

export function Start({ record, onStart }: StartProps): ReactElement {
  const [mode, setMode] = useState<Mode>('helper');
  const [whole, setWhole] = useState(false);
  const whose = useWhose();
  const retakes = openRetakes(record);
  const asked = viewsAskedAgain(retakes);
  const views = (whole || asked.length === 0 ? plannedViews(record) : asked).map(keyOf);
  const minutes = minutesFor(views.length, usePace());
  return (
    <Screen
      title={i18n.t('Home photos')}
      subtitle={looseLine([
        whose,
        i18n.t('About {minutes, plural, one {# minute} other {# minutes}}', { minutes }),
        i18n.t('{count, plural, one {# view} other {# views}}', { count: views.length }),
      ])}
      back={routes.home()}
      footer={<Button label={i18n.t('Start')} onPress={() => onStart(mode, views)} />}
    >
      {retakes.map((retake) => (
        <RetakeCard key={retake.id} retake={retake} />
      ))}
      {asked.length > 0 && (
        <Choice
          label={i18n.t('Which views')}
          hideLabel
          options={[
            { value: false, label: i18n.t('Only those asked for') },
            { value: true, label: i18n.t('A full set') },
          ]}
          value={whole}
          onChange={setWhole}
        />
      )}
      <Card overline={i18n.t('Before you start')}>
        {CHECKLIST.map(([icon, text]) => (
          <Inline key={text}>
            <Icon name={icon} color="accent" />
            <Text style={{ flex: 1 }}>{translated(text)}</Text>
          </Inline>
        ))}
      </Card>
      <Section title={i18n.t('Who takes the photos?')}>
        <Choice<Mode>
          label={i18n.t('Who takes the photos?')}
          hideLabel
          variant="cards"
          options={MODES.map((each) => ({
            ...each,
            label: translated(each.label),
            detail: translated(each.detail),
          }))}
          value={mode}
          onChange={setMode}
        />
        {mode === 'alone' && (
          <Card>
            <Inline wrap justify="center">
              <PoseDrawing angle="posterior" mode="alone" width={104} />
              <Stack grow style={{ minWidth: 150 }}>
                <Text>
                  {i18n.t(
                    'Turn the sound up. For each view you hear where to hold the phone, then three beeps and three shots.',
                  )}
                </Text>
              </Stack>
            </Inline>
            <PaceChoice />
          </Card>
        )}
      </Section>
      <Button
        variant="quiet"
        icon="image-outline"
        label={i18n.t('Send just one photo of your choosing')}
        onPress={() => onStart('helper', [])}
      />
      <UrgentNote practice={record.practice} />
      <DocumentationNote />
    </Screen>
  );
}
