import {
  counterpartPhoto,
  placeOf,
  slotName,
  type Chart,
  type Counterpart,
  type ScoredImage,
  type Slot,
  type Tracing,
} from '@dermomap/core';
import type { ReactElement } from 'react';
import { Button, Text } from '@/components/ui';
import { PhotoStage } from './PhotoStage';
import { shotName, toggled, type SupportProps } from './PhotoStrip';

interface JudgedPhotoProps extends SupportProps {
  chart: Chart;
  photo: ScoredImage | undefined;
  tracing: Tracing | undefined;
  /** The view to offer for capture while there is no photo. */
  slot: Slot;
  counterpart: Counterpart | undefined;
  height: number | undefined;
  onCapture: ((slot: Slot) => void) | undefined;
}

/** The stage for one of the encounter's photos, or for a view that it lacks. */
export function JudgedPhoto({
  chart,
  photo,
  tracing,
  slot,
  counterpart,
  height,
  onCapture,
  ...props
}: JudgedPhotoProps): ReactElement {
  const { support, setSupport } = props;
  const name = photo ? shotName(photo) : slotName(slot);
  const earlier = counterpart && counterpartPhoto(photo ?? placeOf(slot), counterpart);
  return (
    <PhotoStage
      key={photo?.id ?? name}
      {...{ chart, name, photo, tracing, height }}
      earlier={
        earlier &&
        counterpart && {
          photo: earlier,
          name: counterpart.name === 'Baseline' ? 'Baseline' : 'Earliest',
          date: counterpart.visit.date,
        }
      }
      supports={!!photo && !!support[photo.id]}
      onSupport={photo && !tracing ? () => setSupport(photo.id, toggled(props, photo)) : undefined}
      missing={
        <>
          <Text color="secondary" align="center">
            No {name.toLowerCase()} photo in this encounter
          </Text>
          {onCapture && (
            <Button
              compact
              variant="secondary"
              label={`Capture ${name.toLowerCase()}`}
              onPress={() => onCapture(slot)}
            />
          )}
        </>
      }
    />
  );
}
