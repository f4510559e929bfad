import { calendarDateOf, formatDate } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import type { PreparedPhoto } from '@/services/import';

/** Catches the wrong file, or the wrong encounter, when a photo says that it is from another day. */
export function OtherDayNotice({ photo, date }: { photo: PreparedPhoto; date: string }): ReactElement | null {
  const taken = calendarDateOf(new Date(photo.captured_at));
  // A file with no time of its own is stamped today, and that says nothing about a back-dated encounter.
  if (taken === date || taken === calendarDateOf(new Date())) return null;
  return (
    <Notice
      tone="waiting"
      icon="calendar-outline"
      title={`Taken on ${formatDate(taken)}`}
      message={`This encounter is dated ${formatDate(date)}. To file older photos, change its date.`}
    />
  );
}
