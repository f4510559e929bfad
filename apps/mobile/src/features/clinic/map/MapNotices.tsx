import {
  countOf,
  earlierClinicVisits,
  firstPhotoOf,
  formatDate,
  idsInError,
  slotKey,
  takesPins,
  type GlobalPhoto,
} from '@dermomap/core';
import type { ReactElement } from 'react';
import { Button, Notice } from '@/components/ui';
import type { OpenEncounter } from '@/features/clinic/gates/EncounterGate';
import { LineUpNotice } from '@/features/clinic/line-up/LineUpNotice';
import type { Pinning } from './usePinning';

interface MapNoticesProps extends OpenEncounter {
  photo: GlobalPhoto | undefined;
  pinning: Pinning;
  onRetake: () => void;
}

/** Whatever stands between a photo and its pins. */
export function MapNotices({
  chart,
  encounter,
  editable,
  photo,
  pinning,
  onRetake,
}: MapNoticesProps): ReactElement {
  const inError = idsInError(chart);
  const failed = photo?.upload_state === 'failed';
  const unplaced = pinning.pins.filter((pin) => pin.state === 'unplaced').length;
  const due = editable && photo && takesPins(photo) && pinning.due > 0;
  const earlier = due ? firstPhotoOf(earlierClinicVisits(chart, encounter.id), slotKey(photo)) : undefined;
  return (
    <>
      {due && earlier && takesPins(earlier.photo) && (
        <LineUpNotice
          chart={chart}
          from={{ photo: earlier.photo, label: formatDate(earlier.date) }}
          to={{ photo, label: formatDate(encounter.date) }}
        />
      )}
      {pinning.problem && <Notice tone="error" message={pinning.problem} />}
      {failed && (
        <Notice
          tone="error"
          title="The server refused this photo's file"
          message="It takes no pins and supports no score."
        >
          {editable && <Button compact variant="secondary" label="Retake" onPress={onRetake} />}
        </Notice>
      )}
      {(inError.has(encounter.id) || (photo && inError.has(photo.id))) && (
        <Notice
          tone="waiting"
          title="Entered in error"
          message="An addendum took this photo out of the record."
        />
      )}
      {editable && photo?.angle_code && photo.width === null && !failed && (
        <Notice tone="waiting" message="Pins can be placed once this photo has uploaded." />
      )}
      {editable && takesPins(photo) && unplaced > 0 && !pinning.placing && (
        <Notice
          tone="waiting"
          title={`${countOf(unplaced, 'pin')} to place`}
          message="Dashed pins were set on another shot. Drag each to its spot on this one."
        >
          <Button
            compact
            variant="secondary"
            label="They are in the right place"
            onPress={pinning.keepPlaces}
          />
        </Notice>
      )}
    </>
  );
}
