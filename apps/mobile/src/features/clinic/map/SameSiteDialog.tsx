import type { Pin, PlacedSite } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Button, Dialog } from '@/components/ui';
import { Photo } from '@/components/photo';

interface SameSiteDialogProps {
  site: PlacedSite;
  pin: Pin | undefined;
  /** Another site is near too, and is offered after a no. */
  more: boolean;
  onAnswer: (same: boolean) => void;
  onClose: () => void;
}

export function SameSiteDialog({ site, pin, more, onAnswer, onClose }: SameSiteDialogProps): ReactElement {
  const captured = pin && pin.state !== 'hollow';
  return (
    <Dialog
      title={`Same site as '${site.label}'?`}
      message={
        captured
          ? 'It already has a close-up in this encounter. The new one takes its place, and the earlier shot is kept.'
          : "The new close-up then joins that site's history."
      }
      onClose={onClose}
      actions={
        <>
          <Button label="Yes, same site" onPress={() => onAnswer(true)} />
          <Button
            variant="secondary"
            label={more ? 'No, another site' : 'No, new site'}
            onPress={() => onAnswer(false)}
          />
        </>
      }
    >
      {pin && (
        <Photo
          photo={pin.close_up}
          size="preview"
          label={`Last close-up of ${site.label}`}
          style={{ height: 160 }}
        />
      )}
    </Dialog>
  );
}
