import { i18n } from '@dermomap/core';
import { addWeeks } from 'date-fns/addWeeks';
import { differenceInWeeks } from 'date-fns/differenceInWeeks';
import { parseISO } from 'date-fns/parseISO';

/** It shows on a locked screen, so it names no patient, clinic or condition. */
export function reminderText(): string {
  return i18n.t('Your next photos are due.');
}

/** 18:00 on the due day and a week later. Once that has passed, the next two weekly repeats. */
export function reminderTimes(due: string, now: Date): [Date, Date] {
  const onTheDay = parseISO(`${due}T18:00`);
  const missed = onTheDay > now ? 0 : differenceInWeeks(now, onTheDay) + 1;
  return [addWeeks(onTheDay, missed), addWeeks(onTheDay, missed + 1)];
}
