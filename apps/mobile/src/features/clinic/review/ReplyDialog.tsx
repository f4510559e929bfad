import { LIMITS } from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { WriteDialog } from '@/components/forms/WriteDialog';
import { FormField } from '@/components/ui';
import { newId } from '@/state';

export function ReplyDialog({ setId, onClose }: { setId: string; onClose: () => void }): ReactElement {
  const form = useForm({ defaultValues: { reply: '' } });
  const [review_id] = useState(newId);
  form.register('reply', {
    validate: (reply) => reply.trim() !== '' || 'Write a reply, or close this and choose Mark reviewed.',
  });
  return (
    <WriteDialog
      title="Reply to the patient"
      message="They see it on this set, with your name. The set is marked reviewed; nothing is signed or released."
      saveLabel="Send reply"
      form={form}
      writeFor={({ reply }) => ({ kind: 'home_set.review', id: setId, body: { review_id, reply } })}
      onClose={onClose}
    >
      <FormField
        multiline
        autoFocus
        control={form.control}
        name="reply"
        label="Reply"
        maxLength={LIMITS.message}
      />
    </WriteDialog>
  );
}
