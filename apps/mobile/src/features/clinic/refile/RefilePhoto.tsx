import {
  ANGLE_CODES,
  closeUpsMovingWith,
  extraLabelsOf,
  isolated,
  shotsOf,
  slotKey,
  slotName,
  whereabouts,
  type Chart,
  type Encounter,
  type GlobalPhoto,
  type Slot,
  type Write,
} from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { Button, Choice, Notice, Text, useToast } from '@/components/ui';
import { ExtraLabelDialog } from '@/features/clinic/capture/ExtraLabelDialog';
import { useRestingWords } from '@/features/clinic/capture/resting';
import { ChoosePatient, TO_PATIENT, type ChosenPatient } from './ChoosePatient';
import { RefileDialog } from './RefileDialog';
import { useCompany } from './useCompany';

export interface RefilePhotoProps {
  chart: Chart;
  encounter: Encounter;
  photo: GlobalPhoto;
  onClose: () => void;
}

const idsOf = (rows: readonly { id: string }[]): string[] => rows.map(({ id }) => id);
const buries = (slot: Slot): string =>
  `It takes the place of the ${isolated(slotName(slot))} photo there, which is kept as an earlier shot.`;

function ResultNotice({ message }: { message: string }): ReactElement | null {
  return message === '' ? null : <Notice message={message} />;
}

interface ToSlotProps extends RefilePhotoProps {
  /** Opens ready to swap with this slot. */
  swapWith?: Slot;
  onMoved?: (key: string) => void;
}

/** To another angle or label of the same encounter, or a swap with the photo that is there. */
export function RefileToSlot({
  chart,
  encounter,
  photo,
  swapWith,
  onMoved,
  onClose,
}: ToSlotProps): ReactElement {
  const [slot, setSlot] = useState(swapWith);
  const [wantsSwap, setWantsSwap] = useState(swapWith !== undefined);
  const [typing, setTyping] = useState(false);
  const toast = useToast();
  const { describe } = useRestingWords(chart);
  const [from] = useState(slotKey(photo));
  const key = slot ? slotKey(slot) : '';
  const shots = shotsOf(chart, encounter.id, from);
  const { going, with_ids, choices } = useCompany(photo, shots, whereabouts(encounter.id, key));
  const there = shotsOf(chart, encounter.id, key);
  const other = photo.superseded ? undefined : there[0];
  const swapped = wantsSwap ? other : undefined;

  const labels = extraLabelsOf(chart).map((label) => ({ angle_code: null, label }));
  const slots: Slot[] = [...ANGLE_CODES.map((angle_code) => ({ angle_code })), ...labels];
  if (slot && !slots.some((one) => slotKey(one) === key)) slots.push(slot);
  const to = slot && { angle_code: slot.angle_code, label: slot.label };
  const write: Write | undefined = swapped
    ? { kind: 'global_photo.swap', id: photo.id, body: { with_id: swapped.id, to } }
    : to && { kind: 'global_photo.refile', id: photo.id, body: { ...to, with_ids } };
  const moved = swapped ? [...shots, ...there] : going;
  const pinless = slot?.angle_code === null || (swapped && photo.angle_code === null);

  if (typing) {
    const choose = (label: string): void => {
      if (slotKey({ angle_code: null, label }) !== from) setSlot({ angle_code: null, label });
      setTyping(false);
    };
    return <ExtraLabelDialog chart={chart} onChoose={choose} onClose={() => setTyping(false)} />;
  }
  return (
    <RefileDialog
      title={swapWith ? 'Swap left and right' : 'Refile to another angle'}
      action={swapped ? 'Swap photos' : 'Move photo'}
      writes={write && [write]}
      onMoved={() => {
        onMoved?.(key);
        toast(swapped ? 'Photos swapped' : `Moved to ${slot && slotName(slot)}`);
      }}
      onClose={onClose}
    >
      {swapWith ? (
        <Text>The two angles change places, each with its earlier shots.</Text>
      ) : (
        <>
          <Choice
            label="Angle or label"
            variant="chips"
            options={slots
              .filter((one) => slotKey(one) !== from)
              .map((one) => ({ value: slotKey(one), label: slotName(one) }))}
            value={key}
            onChange={(value) => setSlot(slots.find((one) => slotKey(one) === value))}
          />
          <Button compact variant="quiet" label="Type another label" onPress={() => setTyping(true)} />
          {other && (
            <Choice
              label={`The ${isolated(slotName(other))} photo that is there`}
              options={[
                { value: false, label: 'Keep as an earlier shot' },
                { value: true, label: `Swap to ${isolated(slotName(photo))}` },
              ]}
              value={wantsSwap}
              onChange={setWantsSwap}
            />
          )}
          {!other && there[0] && <Notice message={buries(there[0])} />}
          {!swapped && choices}
        </>
      )}
      <ResultNotice
        message={describe(idsOf(moved), {
          on: moved.length > 1 ? 'these photos' : undefined,
          pins: pinless
            ? 'An extra photo takes no pins, so those close-ups stay on their angle, not placed.'
            : 'The close-ups move along. A site with earlier visits stays behind, and is rejoined if they move back.',
          scores: "A score's answers do not move: check them.",
        })}
      />
    </RefileDialog>
  );
}

function ToChosenPatient({
  chart,
  encounter,
  photo,
  onClose,
  theirs,
  heading,
  draftId,
  start,
  into,
}: RefilePhotoProps & ChosenPatient): ReactElement {
  const toast = useToast();
  const { describe } = useRestingWords(chart);
  const key = slotKey(photo);
  const shots = shotsOf(chart, encounter.id, key);
  const { going, with_ids, choices } = useCompany(photo, shots, whereabouts(draftId, key));
  const closeUps = closeUpsMovingWith(
    chart,
    going,
    { id: draftId, patient_id: theirs.patient.id },
    photo.angle_code,
  );
  return (
    <RefileDialog
      title={TO_PATIENT}
      action="Move photo"
      writes={[
        ...start,
        { kind: 'global_photo.refile', id: photo.id, body: { encounter_id: draftId, with_ids } },
      ]}
      onMoved={() => toast(`Moved to ${isolated(theirs.patient.display_name)}`)}
      onClose={onClose}
    >
      {heading}
      <Text>{into}</Text>
      {shotsOf(theirs, draftId, key).length > 0 && <Notice message={buries(photo)} />}
      {choices}
      <ResultNotice
        message={describe(idsOf([...going, ...closeUps]), {
          on: going.length > 1 ? 'these photos' : undefined,
          pins: 'The close-ups move along, with their labels and density.',
          scores: 'Scores stay here, and lose these photos and any tracing on them.',
        })}
      />
    </RefileDialog>
  );
}

export function RefilePhotoToPatient(props: RefilePhotoProps): ReactElement {
  return (
    <ChoosePatient from={props.encounter} onClose={props.onClose}>
      {(chosen) => <ToChosenPatient {...props} {...chosen} />}
    </ChoosePatient>
  );
}
