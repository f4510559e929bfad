import { calendarDateOf, countOf, LIMITS, type AngleCode, type CompanionRecord } from '@dermomap/core';
import { router } from 'expo-router';
import { Fragment, useState, type ReactElement } from 'react';
import {
  Button,
  DocumentationNote,
  Field,
  messageOf,
  Notice,
  Screen,
  useConfirm,
  useToast,
} from '@/components/ui';
import { routes } from '@/constants';
import { UrgentNote } from '../record/UrgentNote';
import { useWhose } from '../record/useWhose';
import { newId, useWrite } from '@/state';
import { chosenPhotos, dayTaken, missingAngles, withSidesSwapped, withSlot, type Draft } from './draft';
import { SlotCard } from './SlotCard';

interface SetReviewProps {
  record: CompanionRecord;
  draft: Draft;
  onChange: (change: (draft: Draft) => Draft) => Promise<void>;
  onTake: (angles: AngleCode[]) => void;
  onClear: () => Promise<void>;
}

/** The whole set before it is sent. A set that was stopped part-way opens here too. */
export function SetReview({ record, draft, onChange, onTake, onClear }: SetReviewProps): ReactElement {
  const { submit } = useWrite();
  const confirm = useConfirm();
  const toast = useToast();
  const whose = useWhose();
  const [note, setNote] = useState(draft.note);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();
  const chosen = chosenPhotos(draft);
  const missing = missingAngles(draft);
  const show = (error: unknown): void => setProblem(messageOf(error));
  const hasSides = draft.angles.includes('left') && Boolean(draft.slots.left ?? draft.slots.right);

  async function send(): Promise<void> {
    const files = chosen.map(({ angle, photo }) => ({ ...photo, id: newId(), angle_code: angle }));
    const photos = files.map(({ id, angle_code, sha256, width, height, captured_at }) => ({
      id,
      angle_code,
      sha256,
      width,
      height,
      captured_at,
    }));
    const date = dayTaken(files, calendarDateOf(new Date()));
    await submit(
      {
        kind: 'home_set.send',
        id: draft.id,
        body: { patient_id: record.patient.id, date, patient_note: note, photos },
      },
      files.map(({ id, bytes, thumb, preview }) => ({ id, bytes, thumb, preview })),
    );
    toast('Your photos are saved for sending');
    router.dismissTo(routes.photos());
    await onClear();
  }
  async function discard(): Promise<void> {
    if (
      await confirm({
        title: 'Delete these photos?',
        message: 'They have not been sent.',
        confirmLabel: 'Delete photos',
        danger: true,
      })
    )
      await onClear();
  }

  return (
    <Screen
      title="Check your photos"
      subtitle={[whose, `${chosen.length} of ${countOf(draft.angles.length, 'view')}`, 'not sent yet']
        .filter(Boolean)
        .join(' · ')}
      back={routes.home()}
      footer={
        <>
          {problem && <Notice tone="error" message={problem} />}
          <Button
            icon="paper-plane-outline"
            label="Send to the clinic"
            busy={busy}
            disabled={chosen.length === 0}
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
          message={`${countOf(missing.length, 'view')} still to take. You can carry on, or send what you have.`}
        >
          <Button
            compact
            variant="secondary"
            icon="camera-outline"
            label="Carry on"
            onPress={() => onTake(missing)}
          />
        </Notice>
      )}
      {draft.angles.map((angle) => (
        <Fragment key={angle}>
          {angle === 'right' && hasSides && (
            <Button
              compact
              variant="quiet"
              icon="swap-vertical"
              label="Swap left and right"
              onPress={() => void onChange(withSidesSwapped).catch(show)}
            />
          )}
          <SlotCard
            angle={angle}
            slot={draft.slots[angle]}
            onChange={(slot) => onChange((now) => withSlot(now, angle, slot))}
            onRetake={() => onTake([angle])}
          />
        </Fragment>
      ))}
      <Field
        multiline
        label="Note for the clinic (optional)"
        maxLength={LIMITS.message}
        value={note}
        onChangeText={(text) => {
          setNote(text);
          onChange((now) => ({ ...now, note: text })).catch(show);
        }}
      />
      <UrgentNote practice={record.practice} />
      <Button variant="quiet" label="Delete and start again" onPress={() => void discard().catch(show)} />
      <DocumentationNote />
    </Screen>
  );
}
