import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui';
import { overPhoto, radius, space } from '@/constants';

export interface PendingIconProps {
  /** Pass `pendingIds.has(id)`. Nothing shows when it is false. */
  pending?: boolean;
  /** On a dark disc, to lie over a photo. */
  onPhoto?: boolean;
}

/** Marks a record or photo that the server does not have yet. */
export function PendingIcon({ pending = true, onPhoto = false }: PendingIconProps): ReactElement | null {
  if (!pending) return null;
  const icon = { name: 'cloud-upload-outline', label: 'Upload pending' } as const;
  if (!onPhoto) return <Icon {...icon} size={18} color="waiting" />;
  return (
    <View style={{ padding: space.xs, borderRadius: radius.round, backgroundColor: overPhoto.pill }}>
      <Icon {...icon} size={16} tint={overPhoto.ink} />
    </View>
  );
}
