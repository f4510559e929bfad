import { format } from 'date-fns/format';
import { reminderText, reminderTimes } from './times';

/** An iCalendar file with one event and its alarm. The time has no zone, so it is local wherever it is opened. */
export function calendarEntry(id: string, due: string, now: Date): string {
  const [start] = reminderTimes(due, now);
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Dermomap//Companion//EN',
    'BEGIN:VEVENT',
    `UID:${id}`,
    `DTSTAMP:${now.toISOString().replace(/[-:]|\.\d+/g, '')}`,
    `DTSTART:${format(start, "yyyyMMdd'T'HHmmss")}`,
    'DURATION:PT10M',
    `SUMMARY:${reminderText()}`,
    'BEGIN:VALARM',
    'ACTION:DISPLAY',
    `DESCRIPTION:${reminderText()}`,
    'TRIGGER:PT0S',
    'END:VALARM',
    'END:VEVENT',
    'END:VCALENDAR',
    '',
  ].join('\r\n');
}
