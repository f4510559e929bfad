import {
  placeOf,
  samePlace,
  slotKey,
  slotName,
  slotOfItem,
  type ScoredImage,
  type Slot,
} from '@dermomap/core';
import type { ReactElement } from 'react';
import { Button, Inline, Stack, Text } from '@/components/ui';
import { PhotoStrip, type SupportProps } from './PhotoStrip';

interface SupportingPhotosProps extends SupportProps {
  photos: readonly ScoredImage[];
  viewedId: string | undefined;
  onView: (photoId: string) => void;
  /** Offers each photo that an item is judged on and the encounter lacks. */
  onCapture: ((slot: Slot) => void) | undefined;
}

export function SupportingPhotos({ onCapture, ...strip }: SupportingPhotosProps): ReactElement {
  const { definition, support, photos } = strip;
  const slots = new Map(
    definition.items.flatMap((item) => slotOfItem(item) ?? []).map((slot) => [slotKey(slot), slot]),
  );
  const missing = [...slots.values()].filter(
    (slot) => !photos.some((photo) => samePlace(photo, placeOf(slot))),
  );
  return (
    <Stack gap={6}>
      <Inline justify="space-between" wrap>
        <Text variant="overline">Supporting photos</Text>
        <Text variant="caption">
          {photos.length === 0
            ? 'None in this encounter'
            : `${Object.values(support).filter(Boolean).length} chosen`}
        </Text>
      </Inline>
      {photos.length > 0 && <PhotoStrip {...strip} />}
      {onCapture && missing.length > 0 && (
        <Inline wrap gap={6}>
          {missing.map((slot) => (
            <Button
              key={slotKey(slot)}
              compact
              variant="secondary"
              icon="camera-outline"
              label={slotName(slot)}
              aria-label={`Capture ${slotName(slot).toLowerCase()}`}
              onPress={() => onCapture(slot)}
            />
          ))}
        </Inline>
      )}
    </Stack>
  );
}
