import { hasAnswers, i18n, LIMITS, Refusal, type CompanionRecord } from '@dermomap/core';
import { router } from 'expo-router';
import { Fragment, useState, type ReactElement } from 'react';
import { Button, DocumentationNote, Field, messageOf, Notice, Screen, useConfirm } from '@/components/ui';
import { looseLine } from '@/components/visit/words';
import { routes } from '@/constants';
import { newId, today, useWrite } from '@/state';
import { UrgentNote } from '../record/UrgentNote';
import { useWhose } from '../record/useWhose';
import { CheckInCard } from './CheckInCard';
import {
  answersIn,
  chosenPhotos,
  dayTaken,
  hasContent,
  missingViews,
  withSidesSwapped,
  withSlot,
  type Draft,
} from './draft';
import { SlotCard } from './SlotCard';
import { OWN_PHOTO, viewOf, type ViewKey } from './views';

interface SetReviewProps {
  record: CompanionRecord;
  draft: Draft;
  onChange: (change: (draft: Draft) => Draft) => Promise<void>;
  onTake: (views: ViewKey[]) => void;
  onClear: () => Promise<void>;
}

function refusalInWords(error: unknown): string {
  if (!(error instanceof Refusal) || error.code !== 'daily_limit') return messageOf(error);
  return i18n.t(
    'You can send {count} photos in 24 hours. These are safe on this device: please send them again tomorrow.',
    {
      count: LIMITS.homePhotosPerDay,
    },
  );
}

/** The whole set and its check-in, before they are sent. A set that was stopped part-way opens here too. */
export function SetReview({ record, draft, onChange, onTake, onClear }: SetReviewProps): ReactElement {
  const { submit } = useWrite();
  const confirm = useConfirm();
  const whose = useWhose();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();
  const chosen = chosenPhotos(draft);
  const missing = missingViews(draft);
  const views = draft.angles.length;
  const asked = record.questionnaires.filter(({ code }) => record.plan.instrument_codes.includes(code));
  const answers = answersIn(draft, asked);
  const show = (error: unknown): void => setProblem(refusalInWords(error));
  const set = (fields: Partial<Draft>): void => void onChange((now) => ({ ...now, ...fields })).catch(show);
  const hasSides = draft.angles.includes('left') && Boolean(draft.slots.left ?? draft.slots.right);

  async function send(): Promise<void> {
    const files = chosen.map(({ view, photo }) => ({ ...photo, id: newId(), view }));
    const photos = files.map(({ id, view, sha256, width, height, captured_at }) => ({
      id,
      ...viewOf(view),
      sha256,
      width,
      height,
      captured_at,
    }));
    const words = {
      patient_note: draft.note,
      photo_note: draft.slots[OWN_PHOTO] && draft.photoNote,
      answers,
    };
    await submit(
      {
        kind: 'home_set.send',
        id: draft.id,
        body: { patient_id: record.patient.id, date: dayTaken(files, today()), photos, ...words },
      },
      files.map(({ id, bytes, thumb, preview }) => ({ id, bytes, thumb, preview })),
    );
    router.dismissTo(routes.photos());
    await onClear();
  }
  async function discard(): Promise<void> {
    const question = {
      title: i18n.t('Delete this?'),
      message: i18n.t('It has not been sent, and is on this device only.'),
      confirmLabel: i18n.t('Delete'),
      danger: true,
    };
    if (await confirm(question)) await onClear();
  }

  return (
    <Screen
      title={views === 0 && asked.length > 0 ? i18n.t('Check-in') : i18n.t('Check and send')}
      subtitle={looseLine([
        whose,
        views > 0 &&
          i18n.t('{taken} of {views, plural, one {# view} other {# views}} taken', {
            taken: views - missing.length,
            views,
          }),
        i18n.t('Not sent yet'),
      ])}
      back={routes.home()}
      footer={
        <>
          {problem && <Notice tone="error" message={problem} />}
          <Button
            icon="paper-plane-outline"
            label={i18n.t('Send to the clinic')}
            busy={busy}
            disabled={chosen.length === 0 && !hasAnswers(answers)}
            onPress={() => {
              setBusy(true);
              send()
                .catch(show)
                .finally(() => setBusy(false));
            }}
          />
        </>
      }
    >
      {missing.length > 0 && (
        <Notice
          message={i18n.t(
            '{count, plural, one {# view} other {# views}} still to take. You can carry on, or send what you have.',
            {
              count: missing.length,
            },
          )}
        >
          <Button
            compact
            variant="secondary"
            icon="camera-outline"
            label={i18n.t('Carry on')}
            onPress={() => onTake(missing)}
          />
        </Notice>
      )}
      {asked.length > 0 && (
        <CheckInCard
          questionnaires={asked}
          answers={draft.answers ?? {}}
          onChange={(typed) => set({ answers: typed })}
        />
      )}
      {[...new Set([...draft.angles, OWN_PHOTO])].map((view) => (
        <Fragment key={view}>
          {view === 'right' && hasSides && (
            <Button
              compact
              variant="quiet"
              icon="swap-vertical"
              label={i18n.t('Swap left and right')}
              onPress={() => void onChange(withSidesSwapped).catch(show)}
            />
          )}
          <SlotCard
            view={view}
            slot={draft.slots[view]}
            onChange={(slot) => onChange((now) => withSlot(now, view, slot))}
            onRetake={() => onTake([view])}
          >
            {view === OWN_PHOTO && draft.slots[view] && (
              <Field
                multiline
                label={i18n.t('What does it show?')}
                maxLength={LIMITS.message}
                value={draft.photoNote ?? ''}
                onChangeText={(photoNote) => set({ photoNote })}
              />
            )}
          </SlotCard>
        </Fragment>
      ))}
      <Field
        multiline
        label={i18n.t('Note for the clinic (optional)')}
        maxLength={LIMITS.message}
        value={draft.note}
        onChangeText={(note) => set({ note })}
      />
      <UrgentNote practice={record.practice} />
      {(views > 0 || hasContent(draft)) && (
        <Button
          variant="quiet"
          label={i18n.t('Delete and start again')}
          onPress={() => void discard().catch(show)}
        />
      )}
      <DocumentationNote />
    </Screen>
  );
}
