import type { CloseUp, Site, Write } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Button, Dialog, messageOf, Notice } from '@/components/ui';
import { useWrite } from '@/state';
import { DetailFields, useDetailsForm } from './DetailFields';

interface EditDetailsDialogProps {
  closeUp: CloseUp;
  site: Site;
  onClose: () => void;
}

export function EditDetailsDialog({ closeUp, site, onClose }: EditDetailsDialogProps): ReactElement {
  const { submit } = useWrite();
  const form = useDetailsForm({
    label: site.label,
    magnification: closeUp.magnification,
    device_note: closeUp.device_note,
  });
  const { errors, isSubmitting } = form.formState;

  const save = form.handleSubmit(async ({ label, magnification, device_note }) => {
    // Only what changed is sent, so that a colleague's edit of another field stands.
    const body = {
      ...(magnification !== closeUp.magnification && { magnification }),
      ...(device_note !== closeUp.device_note && { device_note }),
    };
    const writes: Write[] = [];
    if (label !== site.label) writes.push({ kind: 'site.update', id: site.id, body: { label } });
    if (Object.keys(body).length > 0) writes.push({ kind: 'close_up.update', id: closeUp.id, body });
    try {
      if (writes.length > 0) await submit(writes);
      onClose();
    } catch (error) {
      form.setError('root', { message: messageOf(error) });
    }
  });

  return (
    <Dialog
      title="Label and device"
      message="A new label names the site from now on. Signed encounters keep the one they were signed with."
      onClose={onClose}
      actions={<Button label="Save" busy={isSubmitting} onPress={() => void save()} />}
    >
      <DetailFields form={form} withLabel />
      {errors.root && <Notice tone="error" message={errors.root.message} />}
    </Dialog>
  );
}
