import { ANGLES, counterpartOf, LIMITS, type AngleCode, type Trend } from '@dermomap/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  Button,
  Field,
  goBack,
  IconButton,
  Inline,
  Notice,
  Stack,
  Text,
  useConfirm,
  useWide,
} from '@/components/ui';
import { routes } from '@/constants';
import { useChart } from '@/state';
import { CopyButton } from '@/components/forms/CopyButton';
import { FormFrame } from './FormFrame';
import { ItemList } from './ItemList';
import { JudgedPhoto } from './JudgedPhoto';
import { STARTS_FOCUSED } from './keys';
import { LiveResult } from './LiveResult';
import { PhotoStrip, SupportedItems } from './PhotoStrip';
import { FINISH } from './useAnswers';
import { useScoreEntry, type Scored } from './useScoreEntry';
import { REASON, useScoreSave } from './useScoreSave';
import { useSteps } from './useSteps';
import { ViewInput, ViewTabs } from './ViewSteps';
import { Working } from './Working';

/** What a phone needs besides the photo to show a view's tabs, input and result without scrolling. */
const AROUND_PHOTO = 550;

export function ScoreForm({
  trend,
  subtitle,
  ...scored
}: Scored & { trend: Trend | undefined; subtitle: string }): ReactElement {
  const { chart, encounterId, saved, correcting } = scored;
  const { answers, photos, support, setSupport, reason, setReason, unsaved, discard } = useScoreEntry(scored);
  const { definition } = answers;
  const { partial } = useChart(chart.patient.id);
  const wide = useWide();
  const { height } = useWindowDimensions();
  const confirm = useConfirm();
  const steps = useSteps(answers);
  const view = steps.item;
  const [enlargedId, setEnlargedId] = useState<string>();
  const encounterRoute = routes.encounter(chart.patient.id, encounterId);

  function go(id: string, focus = false): void {
    setEnlargedId(undefined);
    steps.go(id, { focus });
  }
  const { save, remove, busy, failure } = useScoreSave({
    ...{ encounterId, answers, support, saved, reason },
    show: (id) => (id === REASON ? answers.focus(id) : go(id, true)),
    onDone() {
      discard();
      goBack(encounterRoute);
    },
  });
  async function startAgain(): Promise<void> {
    const question = { title: 'Discard your changes?', confirmLabel: 'Discard changes', danger: true };
    if (await confirm(question)) discard();
  }

  const savedPoint = trend?.points.find(({ score }) => score.id === saved?.id);
  const baselinePoint = savedPoint && trend ? counterpartOf(savedPoint, trend) : trend?.baselinePoint;
  const baseline = trend?.baseline?.encounter_id === encounterId ? undefined : trend?.baseline;
  const enlarged = photos.find(({ id }) => id === enlargedId);
  const ofView = photos.find(
    ({ angle_code, site_label }) => angle_code === view?.angle && site_label === null,
  );
  const shown = enlarged ?? (view ? ofView : wide ? photos[0] : undefined);
  const supporting = { definition, support, setSupport };
  const capture = (angle: AngleCode): void =>
    router.push(routes.capture(chart.patient.id, encounterId, angle));
  const stageHeight = view ? Math.max(200, Math.min(460, height - AROUND_PHOTO)) : height * 0.32;

  const stage = (view || shown) && (
    <>
      <JudgedPhoto
        {...supporting}
        photo={shown}
        angle={view?.angle ?? 'vertex'}
        baselinePoint={baselinePoint}
        height={wide ? undefined : stageHeight}
        onCapture={correcting ? undefined : capture}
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
  const uncaptured = definition.items.flatMap(({ angle }) =>
    angle && !view && !correcting && !photos.some((photo) => photo.angle_code === angle && !photo.site_label)
      ? angle
      : [],
  );
  const strip = (
    <Stack gap={6}>
      <Inline justify="space-between" wrap>
        <Text variant="overline">Supporting photos</Text>
        <Text variant="caption">
          {photos.length === 0
            ? 'None in this encounter'
            : `${Object.values(support).filter(Boolean).length} chosen`}
        </Text>
      </Inline>
      {photos.length > 0 && (
        <PhotoStrip {...supporting} photos={photos} viewedId={shown?.id} onView={setEnlargedId} />
      )}
      {uncaptured.length > 0 && (
        <Inline wrap gap={6}>
          {uncaptured.map((angle) => (
            <Button
              key={angle}
              compact
              variant="secondary"
              icon="camera-outline"
              label={ANGLES[angle].label}
              aria-label={`Capture ${ANGLES[angle].label.toLowerCase()}`}
              onPress={() => capture(angle)}
            />
          ))}
        </Inline>
      )}
    </Stack>
  );
  const beside = wide && !!stage;
  const { nextBlank, next } = steps;
  const finished = answers.blank.length === 0 || !definition.has_total;

  return (
    <FormFrame
      title={correcting ? `Correct ${definition.name}` : definition.name}
      subtitle={subtitle}
      back={encounterRoute}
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
      footer={
        <>
          {failure && <Notice tone="error" message={failure} />}
          <Inline wrap justify="flex-end">
            <LiveResult
              answers={answers}
              baseline={baseline}
              alone={partial ? 'Earlier visits are not on this device.' : undefined}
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
      {reason !== undefined && (
        <Field
          ref={answers.focusRef(REASON)}
          label="Reason for the correction"
          hint="The signed score stays, struck through. This one replaces it, on the same photos."
          maxLength={LIMITS.message}
          value={reason}
          onChangeText={setReason}
        />
      )}
      {view ? (
        <>
          <ViewTabs answers={answers} item={view} onSelect={go} />
          {!wide && !enlarged && stage}
          <ViewInput
            answers={answers}
            item={view}
            onAnswered={() => next && go(nextBlank ?? next)}
            onSubmit={() => (next && !answers.problems[view.id] ? go(next, true) : save())}
          />
          <Working answers={answers} />
          {!beside && strip}
        </>
      ) : (
        <>
          {!beside && strip}
          {STARTS_FOCUSED && wide && definition.items.some(({ kind }) => kind === 'choice') && (
            <Text variant="caption">Keys: 0 picks an item's first answer, 1 its second, and so on.</Text>
          )}
          <ItemList answers={answers} />
          <Working answers={answers} />
        </>
      )}
      <Inline wrap gap="sm" justify="center">
        {view && nextBlank && unsaved && (
          <Button compact variant="secondary" label="Save as incomplete" onPress={save} />
        )}
        {savedPoint && trend && !unsaved && !correcting && <CopyButton point={savedPoint} trend={trend} />}
        {unsaved && (
          <Button compact variant="quiet" label="Discard changes" onPress={() => void startAgain()} />
        )}
        {saved && !correcting && <Button compact variant="danger" label="Delete entry" onPress={remove} />}
      </Inline>
    </FormFrame>
  );
}
