import {
  datedByImage,
  defaultSubject,
  defaultVisits,
  siteFinder,
  subjectsOf,
  visitsOf,
  type Chart,
} from '@dermomap/core';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { patientLine } from '@/components/patient/patientLine';
import { DocumentationNote, EmptyState, goBack, Notice, Screen } from '@/components/ui';
import { routes } from '@/constants';
import { ChartGate } from '@/features/clinic/gates/ChartGate';
import { ComparePicker } from './ComparePicker';
import { Comparison } from './Comparison';

function Compare({ chart }: { chart: Chart }): ReactElement {
  const params = useLocalSearchParams<{ site?: string; angle?: string; encounters?: string }>();
  const all = useMemo(() => visitsOf(chart), [chart]);
  const subjects = useMemo(() => subjectsOf(all, chart.sites), [all, chart.sites]);
  const [subjectKey, setSubjectKey] = useState(
    params.site ? siteFinder(chart.sites)(params.site)?.id : params.angle,
  );
  const [chosenIds, setChosenIds] = useState<string[]>();
  const subject = subjects.find(({ key }) => key === subjectKey) ?? defaultSubject(all, subjects);
  const visits = useMemo(() => datedByImage(all, subject?.key ?? ''), [all, subject?.key]);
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
          {chosen.length > 0 && <Comparison {...{ chart, subject, visits, chosen }} />}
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

/** Takes an optional `site` or `angle` (which may be an extra photo's key), and `encounters` as ids parted by commas. */
export function CompareScreen(): ReactElement {
  const { patientId } = useLocalSearchParams<{ patientId: string }>();
  return <ChartGate patientId={patientId}>{(chart) => <Compare key={patientId} chart={chart} />}</ChartGate>;
}
