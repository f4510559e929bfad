import { chartTrends, currentVersion, isCorrectable, isJudged, isUsable } from '@dermomap/core';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { Button, DocumentationNote, EmptyState, goBack, IconButton, Screen, Skeleton } from '@/components/ui';
import { routes } from '@/constants';
import { ApprovalNeeded } from '@/features/clinic/gates/ApprovalNeeded';
import { useCan } from '@/state';
import { ScoreForm } from '@/features/clinic/score-form/ScoreForm';
import { EarlierEntries, ScoreDetail } from './ScoreDetail';
import { UnsavedAnswers } from './UnsavedAnswers';
import type { ChartWithInstruments } from '@/features/clinic/gates/loaded';
import { useEntryDrafts } from '@/features/clinic/score-form/useUnsavedScores';

export type ScoreParams = { patientId: string; encounterId: string; code: string; correct?: string };

/** A score's form while its encounter is a draft, or its detail once signed. `?correct=` asks for a correction. */
export function EncounterScore({
  chart,
  instruments,
  subtitle,
  encounterId,
  code,
  correct,
}: ScoreParams & ChartWithInstruments): ReactElement {
  const drafts = useEntryDrafts(chart.patient.id, encounterId);
  const mayAssess = useCan('assess');
  const [amending, setAmending] = useState(false);
  const trend = useMemo(
    () => chartTrends(chart, instruments).find(({ definition }) => definition.code === code),
    [chart, instruments, code],
  );
  const encounter = chart.encounters.find(({ id }) => id === encounterId);
  const instrument = currentVersion(instruments, code);
  const entries = chart.score_entries.filter(
    (entry) => entry.encounter_id === encounterId && entry.instrument_code === code,
  );
  const back = routes.encounter(chart.patient.id, encounterId);
  const frame = { title: instrument?.name ?? 'Score', subtitle, back };
  const leave = { label: 'Back to the encounter', onPress: () => goBack(back) };

  if (!drafts.loaded) {
    return (
      <Screen {...frame}>
        <Skeleton rows={3} height={140} />
      </Screen>
    );
  }
  if (!encounter || !instrument) {
    const action = {
      label: 'Open the patient',
      onPress: () => router.replace(routes.patient(chart.patient.id)),
    };
    return (
      <Screen {...frame}>
        <EmptyState
          icon="search-outline"
          title={encounter ? 'No such instrument' : 'Encounter not found'}
          action={action}
        />
      </Screen>
    );
  }

  const open = encounter.state === 'draft';
  const saved = entries.find((entry) =>
    open ? !entry.superseded : entry.id === correct && isCorrectable(chart, entry),
  );
  const staffMayAnswer = open && !instrument.items.every(isJudged);
  const filling = mayAssess
    ? open || saved
    : staffMayAnswer && (!saved?.rated || amending || drafts.entries[code]);
  const detail = { chart, encounter, trend, definitions: instruments };
  if (filling && isUsable(instrument)) {
    const replaced = entries.filter(({ superseded }) => superseded);
    return (
      <ScoreForm
        key={`${encounterId} ${code} ${open}`}
        {...{ chart, encounter, instruments, instrument, saved, drafts, trend, subtitle }}
        role={!mayAssess ? 'staff' : open ? 'rater' : 'corrector'}
        earlier={open && replaced.length > 0 && <EarlierEntries {...detail} entries={replaced} />}
      />
    );
  }

  const openTrend = (): void => router.push(routes.trend(chart.patient.id, code, { visit: encounterId }));
  return (
    <Screen
      {...frame}
      action={
        trend && (
          <IconButton icon="analytics-outline" label={`${instrument.name} over time`} onPress={openTrend} />
        )
      }
    >
      {!open && <UnsavedAnswers {...{ chart, encounter, instrument, drafts }} />}
      {staffMayAnswer && saved && (
        <Button
          variant="secondary"
          icon="create-outline"
          label="Change symptoms or measurements"
          onPress={() => setAmending(true)}
        />
      )}
      {entries.length > 0 ? (
        <ScoreDetail {...detail} entries={entries} />
      ) : open && !isUsable(instrument) ? (
        <ApprovalNeeded instrument={instrument} />
      ) : (
        <EmptyState
          icon="calculator-outline"
          title={`No ${instrument.name} in this encounter`}
          message={open ? 'A clinician can add it.' : 'It was signed without one.'}
          action={leave}
        />
      )}
      <DocumentationNote />
    </Screen>
  );
}
