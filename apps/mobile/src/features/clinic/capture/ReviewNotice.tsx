import { calendarDateOf, formatDate, type Encounter } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import type { PreparedPhoto } from '@/services/import';
import { today } from '@/state';

interface ReviewNoticeProps {
  photo: PreparedPhoto;
  encounter: Encounter | undefined;
  /** The global photo that a close-up was pinned on has left its angle. */
  photoLeft?: boolean;
}

/** Says when the record has moved on during the review, or when the photo may be from another day than the visit. */
export function ReviewNotice({ photo, encounter, photoLeft }: ReviewNoticeProps): ReactElement | null {
  const overtaken = !encounter
    ? 'This encounter was discarded or refiled'
    : encounter.state === 'signed'
      ? 'This encounter was signed'
      : photoLeft && 'The photo that this is pinned on was refiled or deleted';
  if (overtaken) {
    return (
      <Notice
        tone="waiting"
        title={overtaken}
        message="Use photo keeps it in Uploads, where you can file it."
      />
    );
  }
  const taken = photo.captured_at && calendarDateOf(new Date(photo.captured_at));
  if (!encounter || (taken ?? today()) === encounter.date) return null;
  return (
    <Notice
      tone="waiting"
      icon="calendar-outline"
      title={taken ? `Taken on ${formatDate(taken)}` : 'This file has no date'}
      message={`This encounter is dated ${formatDate(encounter.date)}. Check that the photo belongs to it.`}
    />
  );
}
