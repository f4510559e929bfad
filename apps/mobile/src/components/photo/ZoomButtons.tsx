import { i18n } from '@dermomap/core';
import type { ReactElement } from 'react';
import { IconButton, Inline } from '@/components/ui';
import { useZoomedPast, ZOOM_STEP, type Zoom } from './useZoom';

/** Zoom for a mouse, a switch or a screen reader. */
export function ZoomButtons({ zoom }: { zoom: Zoom }): ReactElement {
  const whole = !useZoomedPast(zoom, 1.001);
  return (
    <Inline gap={0}>
      <IconButton
        variant="plain"
        icon="remove-circle-outline"
        label={i18n.t('Zoom out')}
        disabled={whole}
        onPress={() => zoom.zoomBy(1 / ZOOM_STEP)}
      />
      <IconButton
        variant="plain"
        icon="add-circle-outline"
        label={i18n.t('Zoom in')}
        onPress={() => zoom.zoomBy(ZOOM_STEP)}
      />
      <IconButton
        variant="plain"
        icon="scan-outline"
        label={i18n.t('Show whole photo')}
        disabled={whole}
        onPress={zoom.reset}
      />
    </Inline>
  );
}
