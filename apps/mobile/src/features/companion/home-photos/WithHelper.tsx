import { i18n, viewName } from '@dermomap/core';
import { useRef, useState, type ReactElement } from 'react';
import { DocumentationNote, IconButton, Notice } from '@/components/ui';
import { DarkRoom } from '@/components/camera/DarkRoom';
import { PhotoReview } from '@/components/camera/PhotoReview';
import { ShutterRow } from '@/components/camera/ShutterRow';
import type { CameraHandle } from '@/components/camera/CameraStage';
import { pickFile, type ImportSource, type PickedFile } from '@/services/import';
import { looseLine } from '@/components/visit/words';
import { useWhose } from '../record/useWhose';
import { checkedPhoto } from './checked';
import type { CheckedPhoto } from './draft';
import { StepFrame, type CaptureProps } from './StepFrame';
import { adviceOn } from './steps';
import { viewOf } from './views';

/** One press of the shutter for each view, and a look at each photo before the next. */
export function WithHelper({ onShots, ...frame }: CaptureProps): ReactElement | null {
  const camera = useRef<CameraHandle>(null);
  const whose = useWhose();
  const [at, setAt] = useState(0);
  const [front, setFront] = useState(false);
  const [status, setStatus] = useState('starting');
  const [shot, setShot] = useState<{ busy?: boolean; photo?: CheckedPhoto; problem?: unknown }>({});
  const view = frame.views[at];
  if (!view) return null;

  function take(file: Promise<PickedFile | null> | undefined): void {
    const started = { busy: true };
    setShot(started);
    // A photo that is ready only after a skip belongs to no view.
    const finish = (result: typeof shot): void => setShot((now) => (now === started ? result : now));
    Promise.resolve(file)
      .then(async (picked) => finish(picked ? { photo: await checkedPhoto(picked) } : {}))
      .catch((problem: unknown) => finish({ problem }));
  }
  function next(): void {
    setShot({});
    if (at + 1 < frame.views.length) setAt(at + 1);
    else frame.onDone();
  }
  const onImport = (source: ImportSource): void => take(pickFile(source));

  const { photo } = shot;
  if (photo) {
    const flawed = photo.flaws.length > 0;
    return (
      <DarkRoom
        title={viewName(viewOf(view))}
        subtitle={looseLine([whose, i18n.t('Is it sharp and in view?')])}
        back={() => setShot({})}
      >
        <PhotoReview
          everyday
          photo={photo}
          acceptLabel={flawed ? i18n.t('Use it anyway') : i18n.t('Use photo')}
          onAccept={(accepted) => onShots(view, [{ ...accepted, flaws: photo.flaws }]).then(next)}
          onRetake={() => setShot({})}
        >
          {flawed && <Notice tone="waiting" icon="bulb-outline" {...adviceOn(photo.flaws)} />}
          <DocumentationNote />
        </PhotoReview>
      </DarkRoom>
    );
  }
  return (
    <StepFrame
      {...frame}
      view={view}
      mode="helper"
      stage={{ ref: camera, facing: front ? 'front' : 'back', onStatus: setStatus, onImport }}
      problem={shot.problem}
      onSkip={next}
    >
      {(status === 'live' || status === 'starting') && (
        <ShutterRow
          ready={status === 'live'}
          busy={shot.busy}
          onShoot={() => take(camera.current?.shoot())}
          onImport={onImport}
        >
          <IconButton
            variant="well"
            icon="camera-reverse-outline"
            label={i18n.t('Switch camera')}
            onPress={() => setFront(!front)}
          />
        </ShutterRow>
      )}
    </StepFrame>
  );
}
