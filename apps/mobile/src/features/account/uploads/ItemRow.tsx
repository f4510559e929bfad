import { formatInstant } from '@dermomap/core';
import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { IconDisc, Inline, Stack, Text, themedStyles } from '@/components/ui';
import { radius } from '@/constants';
import { contentOf, titleOf } from '@/services/sync/outbox/describe';
import type { Item } from '@/services/sync/queue/items';
import { usePhotoUri } from '@/state';
import { useHeld } from '@/state/engine';

const SIDE = 48;

export interface ItemRowProps {
  item: Item;
  /** Whether to name the patient, and the time that it was saved. */
  inList?: boolean;
  children?: ReactNode;
}

/** One unsent change: what it is, its photo, and what was entered. */
export function ItemRow({ item, inList = false, children }: ItemRowProps): ReactElement {
  const styles = useStyles();
  const [id] = item.photo_ids;
  const unsent = {
    media_key: null,
    width: null,
    height: null,
    captured_at: item.queued_at,
    upload_state: 'queued',
  } as const;
  const { uri } = usePhotoUri(id ? { id, ...unsent } : undefined, 'thumb');
  const instruments = useHeld((held) => held.instruments);
  const detail = inList
    ? `${item.subject.patient_name} · ${formatInstant(item.queued_at)}`
    : contentOf(item, instruments ?? []);
  return (
    <Inline align="flex-start">
      {uri ? (
        <Image
          source={{ uri }}
          cachePolicy="memory"
          accessibilityLabel={titleOf(item)}
          style={styles.photo}
        />
      ) : (
        <IconDisc name={id ? 'image-outline' : 'document-text-outline'} size={SIDE} />
      )}
      <Stack gap={2} grow justify="center" style={styles.words}>
        <Text variant="strong">{titleOf(item)}</Text>
        {detail ? (
          <Text variant={inList ? 'caption' : 'body'} selectable>
            {detail}
          </Text>
        ) : null}
        {children}
      </Stack>
    </Inline>
  );
}

const useStyles = themedStyles((colors) => ({
  photo: { width: SIDE, height: SIDE, borderRadius: radius.photo, backgroundColor: colors.photoGround },
  words: { minHeight: SIDE },
}));
