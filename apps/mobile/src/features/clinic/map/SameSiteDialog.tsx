import { formatDate, isCaptured, isolated, type Pin } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Photo } from '@/components/photo';
import { Button, Dialog, Stack, Text } from '@/components/ui';

interface SameSiteDialogProps {
  pin: Pin;
  /** Another site is near too, and is offered after a no. */
  more: boolean;
  onAnswer: (same: boolean) => void;
  onClose: () => void;
}

export function SameSiteDialog({ pin, more, onAnswer, onClose }: SameSiteDialogProps): ReactElement {
  return (
    <Dialog
      title={`Same site as '${isolated(pin.label)}'?`}
      message={
        isCaptured(pin)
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
      <Stack gap="xs">
        <Photo
          photo={pin.close_up}
          size="preview"
          label={`Close-up of ${pin.label}`}
          style={{ height: 160 }}
        />
        <Text variant="caption" align="center">
          {formatDate(pin.date)}
        </Text>
      </Stack>
    </Dialog>
  );
}
