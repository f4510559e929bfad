import { i18n, type Photo } from '@dermomap/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui';
import { PendingIcon } from '@/components/status/PendingIcon';

/** In the corner of a photo that the server does not have. */
export function UploadMark({ photo }: { photo: Photo }): ReactElement | null {
  if (photo.upload_state === 'stored') return null;
  return (
    <View style={styles.mark}>
      {photo.upload_state === 'failed' ? (
        <Badge tone="photo" icon="alert-circle" label={i18n.t('Failed')} />
      ) : (
        <PendingIcon onPhoto />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', right: 4, bottom: 4, pointerEvents: 'none' },
});
