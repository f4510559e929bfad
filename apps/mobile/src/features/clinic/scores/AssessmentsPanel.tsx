import { countOf } from '@dermomap/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { DocumentationNote, Stack } from '@/components/ui';
import { routes, space } from '@/constants';
import { WhoApproves } from '@/features/clinic/gates/ApprovalNeeded';
import { useCan, useChart, useInstruments } from '@/state';
import { assessmentsOf, densityLinesOf } from './panel/assessments';
import { PanelDetails } from './panel/PanelDetails';
import { PinnedSheet } from './panel/PinnedSheet';
import { Tiles } from './panel/Tiles';
import { useEntryDrafts } from '@/features/clinic/score-form/useUnsavedScores';

/**
 * An encounter's scores and density entries, pinned at the bottom. Put it last in a full-height column, after the
 * screen: it reserves its own height there.
 */
export function AssessmentsPanel({
  patientId,
  encounterId,
}: {
  patientId: string;
  encounterId: string;
}): ReactElement | null {
  const { chart } = useChart(patientId);
  const { instruments } = useInstruments();
  const { entries: drafts } = useEntryDrafts(encounterId);
  const mayAssess = useCan('assess');
  const encounter = chart?.encounters.find(({ id }) => id === encounterId);
  if (!chart || !encounter) return null;

  const assessments = assessmentsOf(chart, encounter, instruments, drafts);
  const densities = densityLinesOf(chart, encounterId);
  const locked = assessments
    .filter(({ state }) => state === 'unapproved')
    .map(({ instrument }) => instrument);
  const onOpen = (code: string): void => router.push(routes.score(patientId, encounterId, code));
  return (
    <PinnedSheet
      title="Assessments"
      aside={`Density · ${densities.length === 0 ? 'none' : countOf(densities.length, 'site')}`}
      summary={
        <>
          <Tiles
            assessments={assessments}
            mayAdd={mayAssess && encounter.state === 'draft'}
            onOpen={onOpen}
          />
          <Stack gap="xs" style={{ paddingHorizontal: space.edge, paddingBottom: space.md }}>
            {locked.length > 0 && <WhoApproves instruments={locked} />}
            <DocumentationNote />
          </Stack>
        </>
      }
    >
      <PanelDetails {...{ chart, encounterId, instruments, assessments, densities, onOpen }} />
    </PinnedSheet>
  );
}
