import { LIMITS, retakeBodyFor, type HomeView, type Retake, type Write } from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { WriteDialog } from '@/components/forms/WriteDialog';
import { FormField } from '@/components/ui';
import { newId } from '@/state';
import { ViewPicker } from './ViewPicker';

interface RetakeDialogProps {
  setId: string;
  /** What can be asked for. */
  options: HomeView[];
  /** The request to change. Without one, it makes a new one. */
  retake?: Retake;
  onClose: () => void;
}

export function RetakeDialog({ setId, options, retake, onClose }: RetakeDialogProps): ReactElement {
  const open = retake?.views.filter((view) => !view.answered_in) ?? [];
  const answered = retake?.views.filter((view) => view.answered_in) ?? [];
  const [review_id] = useState(newId);
  const form = useForm<{ views: HomeView[]; retake_reason: string }>({
    defaultValues: { views: open, retake_reason: retake?.reason ?? '' },
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'views',
    rules: { validate: (views) => retake !== undefined || views.length > 0 || 'Choose at least one view.' },
  });
  const writeFor = (views: HomeView[], retake_reason: string): Write =>
    retake
      ? {
          kind: 'retake_request.update',
          id: retake.id,
          body: { ...retakeBodyFor([...answered, ...views]), retake_reason },
        }
      : { kind: 'home_set.review', id: setId, body: { review_id, ...retakeBodyFor(views), retake_reason } };
  return (
    <WriteDialog
      title={retake ? 'Change the request' : 'Ask for a retake'}
      message={
        retake
          ? 'Clear every view to call it off.'
          : 'The patient sees the views and your reason. The set is marked reviewed.'
      }
      saveLabel={retake ? undefined : 'Ask for a retake'}
      form={form}
      writeFor={({ views, retake_reason }) => writeFor(views, retake_reason)}
      onClose={onClose}
    >
      <ViewPicker
        label="Views"
        options={retake ? open : options}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <FormField
        multiline
        control={form.control}
        name="retake_reason"
        label="Reason"
        maxLength={LIMITS.message}
      />
    </WriteDialog>
  );
}
