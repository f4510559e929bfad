import { formatInstant, i18n, type Receipt } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Badge, Stack, Text } from '@/components/ui';
import { looseLine } from '@/components/visit/words';

export function NewBadge(): ReactElement {
  return <Badge label={i18n.t('New')} icon="ellipse" />;
}

/** A clinician's words, with who wrote them and when. */
export function Reply({ reply, lines }: { reply: Receipt['replies'][number]; lines?: number }): ReactElement {
  return (
    <Stack gap="xs">
      <Text numberOfLines={lines}>{reply.text}</Text>
      <Text variant="caption">{looseLine([reply.author_name, formatInstant(reply.created_at)])}</Text>
    </Stack>
  );
}
