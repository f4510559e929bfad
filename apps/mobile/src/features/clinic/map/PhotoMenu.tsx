import { ANGLES, formatInstant, shotsOf, type GlobalPhoto } from '@dermomap/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button, Dialog, messageOf, Notice, Row, RowGroup, useToast } from '@/components/ui';
import { routes } from '@/constants';
import { useRestingWords } from '@/features/clinic/capture/resting';
import type { AtAngle } from '@/features/clinic/capture/AngleGate';
import { Photo, PhotoDialog } from '@/components/photo';
import { useCan, useWrite } from '@/state';
import { RefileToAngle, RefileToPatient } from './Refile';

type Step = 'menu' | 'retake' | 'delete' | 'angle' | 'patient' | 'shots';

export interface PhotoMenuProps extends AtAngle {
  photo: GlobalPhoto;
  onClose: () => void;
}

/** What can be done with a global photo. Each change first names the pins and scores that rest on it. */
export function PhotoMenu(props: PhotoMenuProps): ReactElement {
  const { chart, encounter, angle, editable, photo, onClose } = props;
  const [step, setStep] = useState<Step>('menu');
  const [enlarged, setEnlarged] = useState<GlobalPhoto>();
  const [problem, setProblem] = useState<string>();
  const { submit } = useWrite();
  const toast = useToast();
  const mayDelete = useCan('curate');
  const { describe } = useRestingWords(chart);
  const { label } = ANGLES[angle];
  const earlier = shotsOf(chart, encounter.id, angle).slice(1);
  const sentences = (...parts: (string | false)[]): string => parts.filter(Boolean).join(' ');
  const cancel = <Button variant="quiet" label="Cancel" onPress={onClose} />;

  const leaveFor = (route: string): void => {
    onClose();
    router.push(route);
  };
  const remove = async (): Promise<void> => {
    try {
      await submit({ kind: 'global_photo.delete', id: photo.id, body: {} });
      onClose();
      toast('Photo deleted');
    } catch (error) {
      setProblem(messageOf(error));
    }
  };

  if (enlarged) {
    return (
      <PhotoDialog
        photo={enlarged}
        title={`${label}, earlier shot`}
        subtitle={formatInstant(enlarged.captured_at)}
        onClose={() => setEnlarged(undefined)}
      />
    );
  }
  switch (step) {
    case 'angle':
      return <RefileToAngle {...props} />;
    case 'patient':
      return <RefileToPatient {...props} />;
    case 'retake':
      return (
        <Dialog
          title={`Retake the ${label} photo?`}
          message={sentences(
            'This one is kept as an earlier shot.',
            describe(photo.id, {
              pins: 'The close-ups stay, and their pins need placing on the new photo.',
              scores: 'The scores keep this one as their evidence.',
            }),
          )}
          onClose={onClose}
          actions={
            <>
              <Button
                label="Retake photo"
                onPress={() => leaveFor(routes.capture(chart.patient.id, encounter.id, angle))}
              />
              {cancel}
            </>
          }
        />
      );
    case 'delete':
      return (
        <Dialog
          title={`Delete the ${label} photo?`}
          message={sentences(
            describe(photo.id, {
              pins: 'The close-ups are kept, and their pins need placing again.',
              scores: 'The scores keep their values and lose this photo.',
            }),
            earlier.length > 0 && 'The shot before it takes its place.',
            'This cannot be undone.',
          )}
          onClose={onClose}
          actions={
            <>
              <Button variant="danger" label="Delete photo" onPress={remove} />
              {cancel}
            </>
          }
        >
          {problem && <Notice tone="error" message={problem} />}
        </Dialog>
      );
    case 'shots':
      return (
        <Dialog title="Earlier shots" message="A retake keeps the photo that it replaced." onClose={onClose}>
          <RowGroup>
            {earlier.map((shot) => (
              <Row
                key={shot.id}
                title={formatInstant(shot.captured_at)}
                subtitle={describe(shot.id)}
                leading={<Photo photo={shot} side={56} />}
                onPress={() => setEnlarged(shot)}
              />
            ))}
          </RowGroup>
        </Dialog>
      );
    case 'menu':
      return (
        <Dialog
          title={`${label} photo`}
          message={sentences(`Taken ${formatInstant(photo.captured_at)}.`, describe(photo.id))}
          onClose={onClose}
        >
          <RowGroup>
            <Row
              icon="git-compare-outline"
              title="Compare over time"
              onPress={() => leaveFor(routes.compare(chart.patient.id, { angle, encounters: encounter.id }))}
            />
            {earlier.length > 0 && (
              <Row
                icon="albums-outline"
                title="Earlier shots"
                value={String(earlier.length)}
                onPress={() => setStep('shots')}
              />
            )}
            {editable && <Row icon="camera-outline" title="Retake" onPress={() => setStep('retake')} />}
            {editable && (
              <Row icon="swap-horizontal" title="Refile to another angle" onPress={() => setStep('angle')} />
            )}
            {editable && (
              <Row
                icon="person-outline"
                title="Refile to another patient"
                onPress={() => setStep('patient')}
              />
            )}
            {editable && mayDelete && (
              <Row danger icon="trash-outline" title="Delete" onPress={() => setStep('delete')} />
            )}
          </RowGroup>
        </Dialog>
      );
  }
}
