import {
  counterpartOf,
  isolated,
  LIMITS,
  slotKey,
  slotOfItem,
  type Encounter,
  type Slot,
  type Trend,
} from '@dermomap/core';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { CopyButton } from '@/components/forms/CopyButton';
import {
  Button,
  Field,
  goBack,
  IconButton,
  Inline,
  Notice,
  Text,
  useConfirm,
  useWide,
} from '@/components/ui';
import { routes } from '@/constants';
import { useChart } from '@/state';
import { FormFrame } from './FormFrame';
import { ItemList } from './ItemList';
import { JudgedPhoto } from './JudgedPhoto';
import { STARTS_FOCUSED } from './keys';
import { LiveResult } from './LiveResult';
import { NewerPhotosOffer, ReportedOffer } from './Offers';
import { SupportedItems } from './PhotoStrip';
import { SupportingPhotos } from './SupportingPhotos';
import { FINISH } from './useAnswers';
import { useScoreEntry, type Scored } from './useScoreEntry';
import { REASON, useScoreSave } from './useScoreSave';
import { useSteps } from './useSteps';
import { photoOfView, ViewPage } from './ViewPage';
import { Working } from './Working';

interface ScoreFormProps extends Omit<Scored, 'encounterId'> {
  encounter: Encounter;
  trend: Trend | undefined;
  subtitle: string;
  /** The entries that the saved one replaced, beneath the form. */
  earlier: ReactNode;
}

export function ScoreForm({ encounter, trend, subtitle, earlier, ...scored }: ScoreFormProps): ReactElement {
  const { chart, saved, role } = scored;
  const entry = useScoreEntry({ ...scored, encounterId: encounter.id });
  const { answers, scoring, support, setSupport, unsaved, discard } = entry;
  const { definition, photos } = scoring;
  const { partial } = useChart(chart.patient.id);
  const wide = useWide();
  const { height } = useWindowDimensions();
  const confirm = useConfirm();
  const [room, setRoom] = useState(0);
  const [enlargedId, setEnlargedId] = useState<string>();
  const steps = useSteps(answers, () => setEnlargedId(undefined));
  const { item: view, nextBlank, go } = steps;
  const back = routes.encounter(chart.patient.id, encounter.id);
  const { save, remove, busy, failure } = useScoreSave({
    ...{ scoring, answers },
    replacesAnother: !!earlier,
    show: (id) => (id === REASON ? answers.focus(id) : go(id, true)),
    onDone() {
      discard();
      goBack(back);
    },
  });
  async function startAgain(): Promise<void> {
    if (await confirm({ title: 'Discard your changes?', confirmLabel: 'Discard changes', danger: true }))
      discard();
  }

  const savedPoint = trend?.points.find(({ score }) => score.id === saved?.id);
  const enlarged = photos.find(({ id }) => id === enlargedId);
  const first = photos.find(({ id }) => support[id]) ?? photos[0];
  const shown = enlarged ?? (view ? photoOfView(entry, view.id) : wide ? first : undefined);
  const slot = shown ?? (view && slotOfItem(view));
  const supporting = { definition, support, setSupport };
  const onCapture =
    role === 'rater'
      ? (missing: Slot): void => router.push(routes.capture(chart.patient.id, encounter.id, slotKey(missing)))
      : undefined;

  const stage = slot && role !== 'staff' && (
    <>
      <JudgedPhoto
        {...{ ...supporting, chart, slot, onCapture }}
        photo={shown}
        tracing={shown && entry.tracings[shown.id]?.tracing}
        counterpart={trend && counterpartOf({ visit: encounter }, trend)}
        height={enlarged && !wide ? height * 0.32 : undefined}
      />
      {shown && (wide || enlarged) && (
        <Inline gap="sm" justify="space-between">
          <SupportedItems {...supporting} photo={shown} />
          {!wide && (
            <IconButton
              variant="well"
              icon="close"
              label="Close photo"
              onPress={() => setEnlargedId(undefined)}
            />
          )}
        </Inline>
      )}
    </>
  );
  const strip = role !== 'staff' && (
    <SupportingPhotos
      {...supporting}
      photos={photos}
      viewedId={shown?.id}
      onView={setEnlargedId}
      onCapture={view ? undefined : onCapture}
    />
  );
  const beside = wide && !!stage;
  const finished = answers.blank.length === 0 || !definition.has_total;
  const preamble = (
    <>
      {role === 'corrector' && (
        <Field
          ref={answers.focusRef(REASON)}
          label="Reason for the correction"
          hint="The signed score stays, struck through. This one replaces it."
          maxLength={LIMITS.message}
          value={scoring.draft.reason ?? ''}
          onChangeText={entry.setReason}
        />
      )}
      {role === 'staff' && (
        <Notice
          message={
            saved?.rated
              ? `${isolated(saved.entered_by_name)} has saved this score. If you change an answer, a clinician must save it again.`
              : 'Enter what the patient reports and what you measure. It becomes a score when a clinician saves it.'
          }
        />
      )}
      <NewerPhotosOffer entry={entry} />
      {role !== 'corrector' && <ReportedOffer {...{ chart, encounter, entry }} />}
    </>
  );

  return (
    <FormFrame
      title={role === 'corrector' ? `Correct ${definition.name}` : definition.name}
      {...{ subtitle, back }}
      action={
        <IconButton
          icon="information-circle-outline"
          label={`About ${definition.name}`}
          onPress={() => router.push(routes.instrument(definition.code))}
        />
      }
      photo={
        beside ? (
          <>
            {stage}
            {strip}
          </>
        ) : (
          enlarged && stage
        )
      }
      onRoom={setRoom}
      footer={
        <>
          {failure && <Notice tone="error" message={failure} />}
          <Inline wrap justify="flex-end">
            <LiveResult
              answers={answers}
              against={{ baseline: trend?.baseline, encounter }}
              alone={
                role === 'staff'
                  ? 'A clinician completes and saves it.'
                  : partial
                    ? 'Earlier visits are not on this device.'
                    : undefined
              }
            />
            {view && nextBlank ? (
              <Button label="Next" iconAfter="arrow-forward" onPress={() => go(nextBlank)} />
            ) : (
              <Button
                ref={answers.focusRef(FINISH)}
                variant={finished ? 'primary' : 'secondary'}
                label="Save"
                busy={busy}
                onPress={save}
              />
            )}
          </Inline>
        </>
      }
    >
      {view ? (
        <>
          <ViewPage
            {...{ entry, steps, room, subtitle }}
            item={view}
            stage={!wide && !enlarged && stage}
            onSave={save}
          >
            {preamble}
          </ViewPage>
          <Working answers={answers} />
          {!beside && strip}
        </>
      ) : (
        <>
          {preamble}
          {!beside && strip}
          {STARTS_FOCUSED && wide && definition.has_total && (
            <Text variant="caption">Keys: 0 picks an item's first answer, 1 its second, and so on.</Text>
          )}
          <ItemList answers={answers} credits={entry.credits} />
          <Working answers={answers} />
        </>
      )}
      <Inline wrap gap="sm" justify="center">
        {view && nextBlank && unsaved && (
          <Button compact variant="secondary" label="Save as incomplete" onPress={save} />
        )}
        {savedPoint && trend && !unsaved && role === 'rater' && (
          <CopyButton point={savedPoint} trend={trend} />
        )}
        {unsaved && (
          <Button compact variant="quiet" label="Discard changes" onPress={() => void startAgain()} />
        )}
        {saved && role === 'rater' && (
          <Button compact variant="danger" label="Delete entry" onPress={remove} />
        )}
      </Inline>
      {role === 'rater' && earlier}
    </FormFrame>
  );
}
