import { i18n, type Receipt } from '@dermomap/core';
import type { BadgeProps, IconName } from '@/components/ui';

interface StatusWords {
  label: string;
  /** For Home, where the set itself is not in view. */
  title: string;
  detail: string;
  icon: IconName;
  tone: BadgeProps['tone'];
}

export function statusWords({ status, photos }: Pick<Receipt, 'status' | 'photos'>): StatusWords {
  const count = photos.length;
  switch (status) {
    case 'waiting':
      return {
        label: i18n.t('Waiting to send'),
        title: count > 0 ? i18n.t('Home photos waiting to send') : i18n.t('Check-in waiting to send'),
        detail: i18n.t('Sending goes on while the app is open and online.'),
        icon: 'cloud-upload-outline',
        tone: 'waiting',
      };
    case 'received':
      return {
        label: i18n.t('Received'),
        title: count > 0 ? i18n.t('Home photos received') : i18n.t('Check-in received'),
        detail: i18n.t('Not yet reviewed.'),
        icon: 'checkmark',
        tone: 'accent',
      };
    case 'reviewed':
      return {
        label: i18n.t('Reviewed'),
        title: count > 0 ? i18n.t('Home photos reviewed') : i18n.t('Check-in reviewed'),
        detail: i18n.t('Your clinic has looked at this.'),
        icon: 'checkmark-done',
        tone: 'done',
      };
    case 'failed':
      return {
        label: i18n.t('Not received'),
        title: i18n.t('Home photos not received'),
        detail: i18n.t('The files could not be read, so please take them again.'),
        icon: 'alert-circle-outline',
        tone: 'error',
      };
    case 'moved':
      return {
        label: i18n.t('Moved'),
        title: i18n.t('A home set was moved'),
        detail: i18n.t('Your clinic moved this set to another person’s record.'),
        icon: 'swap-horizontal',
        tone: 'secondary',
      };
    case 'removed':
      return {
        label: i18n.t('Removed'),
        title: i18n.t('A home set was removed'),
        detail: i18n.t('Your clinic removed this set from the record.'),
        icon: 'remove-circle-outline',
        tone: 'secondary',
      };
  }
}

/** What the clinic did to a set of which something is left. */
export function changesInWords({ status, moved_count, removed_count, moved_here }: Receipt): string[] {
  if (status === 'moved' || status === 'removed') return [];
  return [
    moved_here && i18n.t('Your clinic moved this here from another record.'),
    moved_count > 0 &&
      i18n.t(
        'Your clinic moved {count, plural, one {# photo} other {# photos}} to another person’s record.',
        { count: moved_count },
      ),
    removed_count > 0 &&
      i18n.t('Your clinic removed {count, plural, one {# photo} other {# photos}}.', {
        count: removed_count,
      }),
  ].filter((sentence) => sentence !== false);
}
