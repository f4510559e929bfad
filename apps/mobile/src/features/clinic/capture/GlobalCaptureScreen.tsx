import {
  ANGLES,
  earlierClinicVisits,
  firstPhotoOf,
  formatDate,
  nextEmptyAngle,
  shotsOf,
  type AngleCode,
} from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { goBack, Notice, useLeaveGuard } from '@/components/ui';
import { routes } from '@/constants';
import { patientLine } from '@/components/patient/patientLine';
import type { PreparedPhoto } from '@/services/import';
import { AngleGate, type AtAngle } from './AngleGate';
import { AngleSteps } from './AngleSteps';
import { DarkRoom } from '@/components/camera/DarkRoom';
import { OtherDayNotice } from './OtherDayNotice';
import { PhotoReview } from '@/components/camera/PhotoReview';
import { useRestingWords } from './resting';
import { Shooting } from './Shooting';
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

function GlobalCapture({ chart, encounter, angle: opened }: AtAngle): ReactElement {
  const [angle, setAngle] = useState(opened);
  const shot = useShot();
  const queuePhoto = useQueuePhoto();
  const { describe } = useRestingWords(chart);
  const release = useLeaveGuard(shot.photo !== undefined);
  const [saving, setSaving] = useState(false);

  const home = routes.encounter(chart.patient.id, encounter.id);
  const { label } = ANGLES[angle];
  const earlier = firstPhotoOf(earlierClinicVisits(chart, encounter.id), angle);
  const [replaced] = saving ? [] : shotsOf(chart, encounter.id, angle);
  const next = nextEmptyAngle(chart, encounter.id, angle);

  const save = async (photo: PreparedPhoto): Promise<void> => {
    // The chart has the new photo a moment before the review closes.
    setSaving(!replaced);
    await queuePhoto(photo, (id, file) => [
      { kind: 'global_photo.create', id, body: { ...file, encounter_id: encounter.id, angle_code: angle } },
    ]);
  };
  const saveAndLeave = async (photo: PreparedPhoto): Promise<void> => {
    await save(photo);
    release();
    goBack(home);
  };
  const saveAndGoOn = async (photo: PreparedPhoto, to: AngleCode): Promise<void> => {
    await save(photo);
    shot.clear();
    setAngle(to);
    setSaving(false);
  };

  return (
    <DarkRoom title={label} subtitle={patientLine(chart.patient)} back={home}>
      <Shooting
        shot={shot}
        hint={HINTS[angle]}
        outline={earlier && { photo: earlier.photo, label: `Outline · ${formatDate(earlier.date)}` }}
        review={
          shot.photo && (
            <PhotoReview
              photo={shot.photo}
              angle={angle}
              onSwapSides={setAngle}
              onRetake={shot.clear}
              onAccept={saveAndLeave}
              next={
                next && {
                  label: `Save and take ${ANGLES[next].label}`,
                  onAccept: (photo) => saveAndGoOn(photo, next),
                }
              }
            >
              <OtherDayNotice photo={shot.photo} date={encounter.date} />
              {replaced && (
                <Notice
                  title={`Replaces this encounter's ${label} photo`}
                  message={`The earlier shot is kept. ${describe(replaced.id).replace('this photo', 'it')}`.trim()}
                />
              )}
            </PhotoReview>
          )
        }
      >
        <AngleSteps
          current={angle}
          taken={(code) => shotsOf(chart, encounter.id, code).length > 0}
          onChoose={setAngle}
        />
      </Shooting>
    </DarkRoom>
  );
}

export function GlobalCaptureScreen(): ReactElement {
  return <AngleGate draftOnly>{(place) => <GlobalCapture key={place.angle} {...place} />}</AngleGate>;
}
