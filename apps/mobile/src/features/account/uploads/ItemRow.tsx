import { factLine, formatInstant } from '@dermomap/core';
import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { IconDisc, Inline, Stack, Text, themedStyles } from '@/components/ui';
import { radius } from '@/constants';
import { contentOf, titleOf } from '@/services/sync/outbox/describe';
import type { Item } from '@/services/sync/queue/items';
import { usePhotoUri } from '@/state';
import { useHeld } from '@/state/engine';

const SIDE = 48;

export interface WorkRowProps {
  title: string;
  detail?: string;
  /** The detail is a caption, and not something that the user entered. */
  quiet?: boolean;
  /** A photo that is on this device. */
  photoId?: string;
  children?: ReactNode;
}

const ON_DEVICE = {
  media_key: null,
  width: null,
  height: null,
  captured_at: '',
  upload_state: 'queued',
} as const;

/** Something that only this device has. */
export function WorkRow({ title, detail, quiet = false, photoId: id, children }: WorkRowProps): ReactElement {
  const styles = useStyles();
  const { uri } = usePhotoUri(id ? { id, ...ON_DEVICE } : undefined, 'thumb');
  return (
    <Inline align="flex-start">
      {uri ? (
        <Image source={{ uri }} cachePolicy="memory" accessibilityLabel={title} style={styles.photo} />
      ) : (
        <IconDisc name={id ? 'image-outline' : 'document-text-outline'} size={SIDE} />
      )}
      <Stack gap={2} grow justify="center" style={styles.words}>
        <Text variant="strong">{title}</Text>
        {detail ? (
          <Text variant={quiet ? 'caption' : 'body'} selectable>
            {detail}
          </Text>
        ) : null}
        {children}
      </Stack>
    </Inline>
  );
}

export interface ItemRowProps {
  item: Item;
  /** Whether to name the patient, and the time that it was saved. */
  inList?: boolean;
  children?: ReactNode;
}

/** One unsent change: what it is, its photo, and what was entered. */
export function ItemRow({ item, inList = false, children }: ItemRowProps): ReactElement {
  const instruments = useHeld((held) => held.instruments);
  const detail = inList
    ? factLine([item.subject.patient_name, formatInstant(item.queued_at)])
    : contentOf(item, instruments ?? []);
  return (
    <WorkRow title={titleOf(item)} detail={detail} quiet={inList} photoId={item.photo_ids[0]}>
      {children}
    </WorkRow>
  );
}

const useStyles = themedStyles((colors) => ({
  photo: { width: SIDE, height: SIDE, borderRadius: radius.photo, backgroundColor: colors.photoGround },
  words: { minHeight: SIDE },
}));
