import {
  defaultSubject,
  defaultVisits,
  formatDate,
  imageOf,
  siteFinder,
  subjectsOf,
  visitsOf,
  type Chart,
  type Subject,
  type Visit,
} from '@dermomap/core';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  Choice,
  DocumentationNote,
  EmptyState,
  goBack,
  Inline,
  Notice,
  Screen,
  Stack,
  Text,
} from '@/components/ui';
import { routes } from '@/constants';
import { ChartGate } from '@/features/clinic/gates/ChartGate';
import { patientLine } from '@/components/patient/patientLine';
import { SideBySide, useZoom, Wipe, ZoomButtons, type Pane } from '@/components/photo';
import { useInstruments } from '@/state';
import { ComparePicker } from './ComparePicker';
import { VisitFigures } from './VisitFigures';

const MODES = [
  { value: 'side', label: 'Side by side' },
  { value: 'wipe', label: 'Wipe' },
] as const;

/** What the header, the pickers and the figures take of a window's height. */
const CHROME_HEIGHT = 380;

function Comparison({
  chart,
  subject,
  visits,
}: {
  chart: Chart;
  subject: Subject;
  visits: Visit[];
}): ReactElement {
  const { instruments: definitions } = useInstruments();
  const zoom = useZoom();
  useEffect(() => zoom.reset(), [zoom, subject.key]);
  const [mode, setMode] = useState<'side' | 'wipe'>('side');
  const maxHeight = Math.max(260, useWindowDimensions().height - CHROME_HEIGHT);
  const panes = visits.map((visit): Pane & { date: string } => ({
    key: visit.id,
    date: visit.date,
    photo: imageOf(visit, subject.key),
    label: formatDate(visit.date),
    missing: `No ${subject.kind === 'site' ? 'close-up of this site' : 'photo from this angle'} in this encounter`,
    footer: <VisitFigures chart={chart} visit={visit} subjectKey={subject.key} definitions={definitions} />,
  }));
  const pictured = panes.flatMap(({ photo, ...pane }) => (photo ? [{ ...pane, photo }] : []));
  const [before, after] = [pictured[0], pictured.slice(1).at(-1)];
  const wiping = mode === 'wipe' && before && after;

  return (
    <>
      {wiping ? (
        <Stack gap="sm" style={{ width: '100%', maxWidth: maxHeight * 1.5, alignSelf: 'center' }}>
          <Wipe testID="wipe" before={before} after={after} zoom={zoom} style={{ maxHeight }} />
          <Inline align="flex-start">
            {[before, after].map(({ key, label, footer }) => (
              <Stack key={key} gap="xs" grow>
                <Text variant="label" align="center">
                  {label}
                </Text>
                {footer}
              </Stack>
            ))}
          </Inline>
        </Stack>
      ) : (
        <SideBySide panes={panes} zoom={zoom} maxHeight={maxHeight} />
      )}
      {before && after && (
        <Text variant="caption" align="center">
          {before.date === after.date
            ? 'The same day'
            : `${formatDistanceStrict(after.date, before.date)} apart`}
          {pictured.length > 2 && ', from the first to the last'}
        </Text>
      )}
      <Inline justify="center" wrap gap="sm">
        <Choice
          label="View"
          hideLabel
          variant="chips"
          options={MODES.map((option) => ({ ...option, disabled: option.value === 'wipe' && !after }))}
          value={wiping ? 'wipe' : 'side'}
          onChange={setMode}
        />
        <ZoomButtons zoom={zoom} />
      </Inline>
    </>
  );
}

function Compare({ chart }: { chart: Chart }): ReactElement {
  const params = useLocalSearchParams<{ site?: string; angle?: string; encounters?: string }>();
  const visits = useMemo(() => visitsOf(chart), [chart]);
  const subjects = useMemo(() => subjectsOf(visits, chart.sites), [visits, chart.sites]);
  const [subjectKey, setSubjectKey] = useState(
    params.site ? siteFinder(chart.sites)(params.site)?.id : params.angle,
  );
  const [chosenIds, setChosenIds] = useState<string[]>();
  const subject = subjects.find(({ key }) => key === subjectKey) ?? defaultSubject(visits, subjects);
  const patient = routes.patient(chart.patient.id);
  const chosen = chosenIds
    ? visits.filter(({ id }) => chosenIds.includes(id))
    : defaultVisits(visits, subject?.key ?? '', params.encounters?.split(','));

  return (
    <Screen title="Compare" subtitle={patientLine(chart.patient)} back={patient} width="full">
      {subject && visits.length > 1 ? (
        <>
          <ComparePicker
            {...{ subjects, subject, visits }}
            onSubject={setSubjectKey}
            chosenIds={chosen.map(({ id }) => id)}
            onChoose={setChosenIds}
          />
          {chosen.length < 2 && <Notice message="Choose two or more encounters." />}
          {chosen.length > 0 && <Comparison chart={chart} subject={subject} visits={chosen} />}
          <DocumentationNote />
        </>
      ) : (
        <EmptyState
          icon="git-compare-outline"
          title="Nothing to compare yet"
          message="Compare needs photos and two encounters. Photograph the same angles or sites at the next one."
          action={{ label: 'Go back', onPress: () => goBack(patient) }}
        />
      )}
    </Screen>
  );
}

/** Takes an optional `site` or `angle`, and `encounters` as ids parted by commas. */
export function CompareScreen(): ReactElement {
  const { patientId } = useLocalSearchParams<{ patientId: string }>();
  return <ChartGate patientId={patientId}>{(chart) => <Compare key={patientId} chart={chart} />}</ChartGate>;
}
