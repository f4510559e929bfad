import { slotName, formatDate, type GlobalPhoto } from '@dermomap/core';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useWide } from '@/components/ui';
import { PinnedPhoto, type PhotoPin, type Zoom } from '@/components/photo';
import type { Pinning } from './usePinning';

interface MapPhotoProps {
  photo: GlobalPhoto;
  date: string;
  pinning: Pinning;
  zoom: Zoom;
  /** False when signed, and until the photo can be seen. */
  pinnable: boolean;
}

const NEW_PIN = 'new';

/** The global photo with its pins, and the cross-hair while one is being placed. */
export function MapPhoto({ photo, date, pinning, zoom, pinnable }: MapPhotoProps): ReactElement {
  const wide = useWide();
  const { height } = useWindowDimensions();
  const { placing, pins } = pinning;
  const crossHair = placing && { x: placing.x, y: placing.y, state: 'placing' as const, mark: undefined };
  const shown: PhotoPin[] = pins.map(({ state, ...pin }) => ({
    ...pin,
    ...(state === 'later' ? { state: 'hollow', note: 'from another visit' } : { state }),
    ...(pin.id === placing?.pinId && crossHair),
  }));
  if (crossHair && !placing.pinId) shown.push({ ...crossHair, id: NEW_PIN, label: 'New pin' });

  return (
    <PinnedPhoto
      testID="map"
      photo={photo}
      label={`${slotName(photo)}, ${formatDate(date)}`}
      zoom={zoom}
      fill={wide}
      style={!wide && { maxHeight: Math.max(height * 0.6, 240) }}
      pins={shown}
      onPinPress={({ id }) => {
        const pin = pins.find((each) => each.id === id);
        if (!placing && pin) pinning.open(pin);
      }}
      onPinMove={pinnable ? ({ id }, point) => pinning.drag(id, point) : undefined}
      onHold={pinnable && !placing ? pinning.drop : undefined}
      onTap={placing && ((point) => pinning.setPlacing({ ...placing, ...point }))}
    />
  );
}
