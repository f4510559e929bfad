import { densityOf, type Chart, type CloseUp, type Site, type Write } from '@dermomap/core';
import type { ReactElement } from 'react';
import { WriteDialog } from '@/components/forms/WriteDialog';
import { sentences } from '@/features/clinic/capture/resting';
import { DetailFields, useDetailsForm, type Details } from './DetailFields';

interface EditDetailsDialogProps {
  chart: Chart;
  closeUp: CloseUp;
  site: Site;
  onClose: () => void;
}

export function EditDetailsDialog({ chart, closeUp, site, onClose }: EditDetailsDialogProps): ReactElement {
  const form = useDetailsForm({
    label: site.label,
    magnification: closeUp.magnification,
    device_note: closeUp.device_note,
  });

  function writesFor({ label, magnification, device_note }: Details): Write[] {
    // Only what changed is sent, so that a colleague's edit of another field stands.
    const body = {
      ...(magnification !== closeUp.magnification && { magnification }),
      ...(device_note !== closeUp.device_note && { device_note }),
    };
    const writes: Write[] = [];
    if (label !== site.label) writes.push({ kind: 'site.update', id: site.id, body: { label } });
    if (Object.keys(body).length > 0) writes.push({ kind: 'close_up.update', id: closeUp.id, body });
    return writes;
  }

  return (
    <WriteDialog
      title="Label and device"
      message={sentences(
        'A new label names the site from now on. Signed encounters keep the one they were signed with.',
        densityOf(chart, closeUp.id)?.count?.field_mm != null &&
          'Changing the device or magnification removes its counted density until you save the count again.',
      )}
      onClose={onClose}
      form={form}
      writeFor={writesFor}
    >
      <DetailFields form={form} withLabel />
    </WriteDialog>
  );
}
