import {
  ANGLES,
  earlierClinicVisits,
  firstPhotoOf,
  formatDate,
  isolated,
  nextEmptyAngle,
  shotsOf,
  slotKey,
  slotName,
  slotOf,
  type AngleCode,
  type Slot,
} from '@dermomap/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { DarkRoom } from '@/components/camera/DarkRoom';
import { PhotoReview } from '@/components/camera/PhotoReview';
import { patientLine } from '@/components/patient/patientLine';
import { Button, goBack, Notice, useLeaveGuard } from '@/components/ui';
import { routes } from '@/constants';
import type { PreparedPhoto } from '@/services/import';
import { AngleSteps } from './AngleSteps';
import { CaptureGate, NoMorePhotos, type Capturing } from './CaptureGate';
import { ExtraLabelDialog } from './ExtraLabelDialog';
import { useRestingWords } from './resting';
import { ReviewNotice } from './ReviewNotice';
import { Shooting } from './Shooting';
import { useGlobalPhotoInReview } from './useInReview';
import { useQueuePhoto } from './useQueuePhoto';
import { useShot } from './useShot';

const HINTS: Record<AngleCode, string> = {
  frontal: 'From the front: hair held back, eyebrows in view.',
  vertex: 'The whole top of the head, from straight above.',
  left: "The patient's left side, ear in view.",
  right: "The patient's right side, ear in view.",
  posterior: 'The back of the head, from crown to nape.',
  midline_part: 'Hair parted down the middle, from above.',
};

const atAngle = (angle_code: AngleCode): Required<Slot> => ({ angle_code, label: null });

function GlobalCapture({ opened, ...capturing }: Capturing & { opened: string }): ReactElement {
  const { chart, encounterId, encounter } = capturing;
  const inReview = useGlobalPhotoInReview(chart.patient.id, encounterId);
  const [chosen, choose] = useState(() => slotOf(opened, chart.global_photos));
  const [relabelling, setRelabelling] = useState(false);
  const [saving, setSaving] = useState(false);
  const { photo, place: slot = chosen } = inReview.first ?? {};
  const shot = useShot((taken) => slot && inReview.add({ photo: taken, place: slot }));
  const queuePhoto = useQueuePhoto(chart.patient.id);
  const { describe } = useRestingWords(chart);
  const release = useLeaveGuard(photo !== undefined, inReview.drop);

  const back = routes.encounter(chart.patient.id, encounterId);
  const frame = { title: slot ? slotName(slot) : 'Extra photo', subtitle: patientLine(chart.patient), back };
  const moveTo = (to: Required<Slot>): void => {
    choose(to);
    inReview.relocate(to);
    setRelabelling(false);
  };
  const labelDialog = (onClose: () => void): ReactElement => (
    <ExtraLabelDialog
      chart={chart}
      onChoose={(label) => moveTo({ angle_code: null, label })}
      onClose={onClose}
    />
  );
  if (!inReview.loaded) return <DarkRoom {...frame} />;
  if (!photo && encounter?.state !== 'draft') return <NoMorePhotos {...capturing} />;
  if (!slot) return <DarkRoom {...frame}>{labelDialog(() => goBack(back))}</DarkRoom>;

  const angle = slot.angle_code ?? undefined;
  const earlier = firstPhotoOf(earlierClinicVisits(chart, encounterId), slotKey(slot));
  // The chart has the new photo a moment before the review closes.
  const [replaced] = saving ? [] : shotsOf(chart, encounterId, slotKey(slot));
  const next = angle && encounter?.state === 'draft' ? nextEmptyAngle(chart, encounterId, angle) : undefined;

  const save = async (accepted: PreparedPhoto, goOnTo?: AngleCode): Promise<void> => {
    setSaving(!replaced);
    await queuePhoto(accepted, (id, file) => ({
      kind: 'global_photo.create',
      id,
      body: { ...file, ...slot, encounter_id: encounterId },
    })).finally(() => setSaving(false));
    inReview.drop();
    if (goOnTo) return choose(atAngle(goOnTo));
    release();
    goBack(back);
  };
  const retake = (): void => {
    choose(slot);
    inReview.drop();
  };
  const relabel = !angle && (
    <Button compact variant="quiet" label="Change label" onPress={() => setRelabelling(true)} />
  );

  return (
    <DarkRoom {...frame}>
      {photo ? (
        <PhotoReview
          photo={photo}
          angle={angle}
          onSwapSides={(side) => moveTo(atAngle(side))}
          onRetake={retake}
          onAccept={save}
          next={
            next && {
              label: `Save and take ${ANGLES[next].label}`,
              onAccept: (accepted) => save(accepted, next),
            }
          }
        >
          <ReviewNotice photo={photo} encounter={encounter} />
          {replaced && encounter?.state === 'draft' && (
            <Notice
              title={`Replaces this encounter's ${isolated(frame.title)} photo`}
              message={`The earlier shot is kept. ${describe([replaced.id], { on: 'it' })}`.trim()}
            />
          )}
          {relabel}
        </PhotoReview>
      ) : (
        <Shooting
          shot={shot}
          subject={angle ? 'head' : 'extra'}
          hint={angle ? HINTS[angle] : 'Fill the frame, from the same distance each time.'}
          outline={earlier && { photo: earlier.photo, label: `Outline · ${formatDate(earlier.date)}` }}
        >
          {angle && (
            <AngleSteps
              current={angle}
              taken={(code) => shotsOf(chart, encounterId, code).length > 0}
              onChoose={(code) => choose(atAngle(code))}
            />
          )}
          {relabel}
        </Shooting>
      )}
      {relabelling && labelDialog(() => setRelabelling(false))}
    </DarkRoom>
  );
}

/** The route names a slot by its key. Any other word asks for the label of a new extra photo. */
export function GlobalCaptureScreen(): ReactElement {
  const { angle } = useLocalSearchParams<{ angle: string }>();
  return (
    <CaptureGate>
      {(place) => <GlobalCapture key={place.encounterId + angle} {...place} opened={angle} />}
    </CaptureGate>
  );
}
