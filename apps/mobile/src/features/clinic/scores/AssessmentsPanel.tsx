import { assessmentsOf, countOf, isJudged, type Instrument } from '@dermomap/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { DocumentationNote, Section, Stack } from '@/components/ui';
import { routes, space } from '@/constants';
import { WhoApproves } from '@/features/clinic/gates/ApprovalNeeded';
import { useEntryDrafts } from '@/features/clinic/score-form/useUnsavedScores';
import { useCan, useChart, useInstruments, useUnusedInstruments } from '@/state';
import { densityLinesOf } from './panel/densities';
import { PanelDetails } from './panel/PanelDetails';
import { PinnedSheet } from './panel/PinnedSheet';
import { Tiles } from './panel/Tiles';

interface AssessmentsPanelProps {
  patientId: string;
  encounterId: string;
  /** A plain column with everything in view, to stand beside the photos in a wide window. */
  beside?: boolean;
}

/**
 * An encounter's scores and density entries. Unless it is `beside`, it is pinned at the bottom: put it last in a
 * full-height column, after the screen, where it reserves its own height.
 */
export function AssessmentsPanel({
  patientId,
  encounterId,
  beside,
}: AssessmentsPanelProps): ReactElement | null {
  const { chart } = useChart(patientId);
  const { instruments } = useInstruments();
  const unused = useUnusedInstruments();
  const { entries: drafts } = useEntryDrafts(patientId, encounterId);
  const mayAssess = useCan('assess');
  const encounter = chart?.encounters.find(({ id }) => id === encounterId);
  if (!chart || !encounter) return null;

  const assessments = assessmentsOf(chart, encounter, instruments, drafts, unused);
  const densities = densityLinesOf(chart, encounterId);
  // A locked grade explains itself when opened. Naming all four here would bury the two scores.
  const locked = assessments.flatMap(({ state, instrument }) =>
    state === 'unapproved' && instrument.has_total ? instrument : [],
  );
  const mayAdd = ({ items }: Instrument): boolean =>
    encounter.state === 'draft' && (mayAssess || !items.every(isJudged));
  const onOpen = (code: string): void => router.push(routes.score(patientId, encounterId, code));
  const tiles = <Tiles {...{ assessments, mayAdd, onOpen }} wrapped={beside} />;
  const details = <PanelDetails {...{ chart, encounter, instruments, assessments, densities, onOpen }} />;
  const notes = (
    <>
      {locked.length > 0 && <WhoApproves instruments={locked} />}
      <DocumentationNote />
    </>
  );

  if (beside) {
    return (
      <Section role="region" aria-label="Assessments" title="Assessments" style={{ marginVertical: 0 }}>
        {tiles}
        {notes}
        {details}
      </Section>
    );
  }
  return (
    <PinnedSheet
      title="Assessments"
      aside={`Density · ${densities.length === 0 ? 'none' : countOf(densities.length, 'site')}`}
      summary={
        <>
          {tiles}
          <Stack gap="xs" style={{ paddingHorizontal: space.edge, paddingBottom: space.md }}>
            {notes}
          </Stack>
        </>
      }
    >
      <Stack style={{ padding: space.edge, paddingTop: space.sm }}>{details}</Stack>
    </PinnedSheet>
  );
}
