import {
  isolated,
  OTHER_SIDE,
  shotsOf,
  slotKey,
  slotName,
  takenLine,
  type Chart,
  type Encounter,
  type GlobalPhoto,
} from '@dermomap/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useQuickWrite } from '@/components/forms/useQuickWrite';
import { Photo, PhotoDialog } from '@/components/photo';
import { Dialog, Row, RowGroup, useConfirm, useToast } from '@/components/ui';
import { routes } from '@/constants';
import { sentences, useRestingWords } from '@/features/clinic/capture/resting';
import { SavePhotoButton } from '@/features/clinic/exports/ExportButton';
import { RefilePhotoToPatient, RefileToSlot } from '@/features/clinic/refile/RefilePhoto';
import { useCan } from '@/state';

type Step = 'menu' | 'enlarged' | 'slot' | 'sides' | 'patient';

interface PhotoMenuProps {
  chart: Chart;
  encounter: Encounter;
  /** The current photo of a slot, or an earlier shot. */
  photo: GlobalPhoto;
  /** Called with the key of the slot that it was refiled to. */
  onMoved?: (key: string) => void;
  onClose: () => void;
}

/** What can be done with a global photo. Each change first names the pins and scores that rest on it. */
export function PhotoMenu({ onMoved, ...props }: PhotoMenuProps): ReactElement {
  const { chart, encounter, photo, onClose } = props;
  const [step, setStep] = useState<Step>('menu');
  const write = useQuickWrite();
  const confirm = useConfirm();
  const toast = useToast();
  const mayDelete = useCan('curate');
  const { describe } = useRestingWords(chart);

  const editable = encounter.state === 'draft';
  const key = slotKey(photo);
  const name = isolated(slotName(photo));
  const title = photo.superseded ? `${name}, earlier shot` : `${name} photo`;
  const shots = shotsOf(chart, encounter.id, key);
  const otherSide = !photo.superseded && photo.angle_code && OTHER_SIDE[photo.angle_code];
  const [opposite] = otherSide ? shotsOf(chart, encounter.id, otherSide) : [];
  const whenReplaced = {
    pins: 'The close-ups stay, and their pins need placing again.',
    scores: 'The scores keep it as their evidence until you change them.',
  };

  function leaveFor(route: string): void {
    onClose();
    router.push(route);
  }
  const done = (message: string) => (): void => {
    onClose();
    toast(message);
  };
  async function retake(): Promise<void> {
    const message = sentences('This one is kept as an earlier shot.', describe([photo.id], whenReplaced));
    if (await confirm({ title: `Retake the ${name} photo?`, message, confirmLabel: 'Retake photo' }))
      leaveFor(routes.capture(chart.patient.id, encounter.id, key));
  }
  function makeCurrent(): void {
    const current = shots.slice(0, 1).map(({ id }) => id);
    const message = sentences(
      'The current photo is kept as an earlier shot.',
      describe(current, { ...whenReplaced, on: 'it' }),
    );
    write(
      { kind: 'global_photo.make_current', id: photo.id, body: {} },
      { title: `Make this the ${name} photo?`, message, confirmLabel: 'Make it current' },
      done('Photo made current'),
    );
  }
  function remove(): void {
    const message = sentences(
      describe([photo.id], {
        pins: 'The close-ups are kept, and their pins need placing again.',
        scores: 'The scores keep their answers, and lose this photo and any tracing on it.',
      }),
      !photo.superseded && shots.length > 1 && 'The shot before it takes its place.',
      'This cannot be undone.',
    );
    write(
      { kind: 'global_photo.delete', id: photo.id, body: {} },
      {
        title: photo.superseded ? 'Delete this earlier shot?' : `Delete the ${name} photo?`,
        message,
        confirmLabel: 'Delete photo',
        danger: true,
      },
      done('Photo deleted'),
    );
  }

  if (step === 'patient') return <RefilePhotoToPatient {...props} />;
  if (step === 'enlarged')
    return (
      <PhotoDialog photo={photo} title={title} subtitle={takenLine(photo)} onClose={() => setStep('menu')} />
    );
  if (step !== 'menu')
    return (
      <RefileToSlot
        {...props}
        swapWith={step === 'sides' && otherSide ? { angle_code: otherSide } : undefined}
        onMoved={onMoved}
      />
    );
  return (
    <Dialog title={title} message={sentences(`${takenLine(photo)}.`, describe([photo.id]))} onClose={onClose}>
      {photo.superseded && (
        <Photo
          photo={photo}
          size="preview"
          label="Enlarge"
          style={{ height: 200 }}
          onPress={() => setStep('enlarged')}
        />
      )}
      {(editable || !photo.superseded) && (
        <RowGroup>
          {!photo.superseded && (
            <Row
              icon="git-compare-outline"
              title="Compare over time"
              onPress={() =>
                leaveFor(routes.compare(chart.patient.id, { angle: key, encounters: encounter.id }))
              }
            />
          )}
          {editable && !photo.superseded && <Row icon="camera-outline" title="Retake" onPress={retake} />}
          {editable && photo.superseded && (
            <Row icon="arrow-undo-outline" title="Make current" onPress={makeCurrent} />
          )}
          {editable && opposite && (
            <Row icon="repeat" title="Swap left and right" onPress={() => setStep('sides')} />
          )}
          {editable && (
            <Row icon="swap-horizontal" title="Refile to another angle" onPress={() => setStep('slot')} />
          )}
          {editable && (
            <Row icon="person-outline" title="Refile to another patient" onPress={() => setStep('patient')} />
          )}
          {editable && mayDelete && <Row danger icon="trash-outline" title="Delete" onPress={remove} />}
        </RowGroup>
      )}
      <SavePhotoButton photo={photo} />
    </Dialog>
  );
}
