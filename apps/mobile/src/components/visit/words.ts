import { ANGLES, formatDate, type AngleCode, type PhotoSet, type Receipt } from '@dermomap/core';
import type { BadgeProps, IconName } from '@/components/ui';

export const SOURCE_NAMES: Record<PhotoSet['source'], string> = {
  clinic: 'Clinic visit',
  patient: 'Home photos',
};

/** For chips, where the everyday name is too long. */
export const SHORT_VIEW_NAMES: Record<AngleCode, string> = {
  frontal: 'Hairline',
  vertex: 'Top',
  left: 'Left',
  right: 'Right',
  posterior: 'Back',
  midline_part: 'Parting',
};

export function longDate(date: string): string {
  return formatDate(date, 'd MMMM yyyy');
}

/** "hairline, your left side and back of the head". */
export function viewsInWords(angles: readonly AngleCode[]): string {
  const names = angles.map((angle) => ANGLES[angle].everyday.toLowerCase());
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}

/** "every 4 weeks". */
export function intervalInWords(days: number): string {
  if (days === 7) return 'every week';
  if (days === 365) return 'every year';
  if (days % 91 === 0) return `every ${(days / 91) * 3} months`;
  return days % 7 === 0 ? `every ${days / 7} weeks` : `every ${days} days`;
}

interface StatusWords {
  label: string;
  title: string;
  detail: string;
  icon: IconName;
  tone: BadgeProps['tone'];
}

export const STATUS_WORDS: Record<Receipt['status'], StatusWords> = {
  waiting: {
    label: 'Waiting to send',
    title: 'Home photos waiting to send',
    detail: 'they go when the app is open and online',
    icon: 'cloud-upload-outline',
    tone: 'waiting',
  },
  received: {
    label: 'Received',
    title: 'Home photos received',
    detail: 'not yet reviewed',
    icon: 'checkmark',
    tone: 'accent',
  },
  reviewed: {
    label: 'Reviewed',
    title: 'Home photos reviewed',
    detail: 'your clinic has looked at them',
    icon: 'checkmark-done',
    tone: 'done',
  },
  failed: {
    label: 'Not received',
    title: 'Home photos not received',
    detail: 'the files could not be read, so please take them again',
    icon: 'alert-circle-outline',
    tone: 'error',
  },
};
