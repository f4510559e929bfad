import { countOf, localSettings, practiceInput, type PracticeSummary } from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import {
  Button,
  Dialog,
  Field,
  messageOf,
  Notice,
  useToast,
  type FieldProps,
  type IconName,
} from '@/components/ui';
import { useCloseGuard } from '@/components/forms/useCloseGuard';
import { useAdminChange } from './queries';

export type SettingName = Exclude<
  keyof typeof practiceInput.shape,
  'paper' | 'second_factor_required' | 'unused_instruments'
>;

export const SETTINGS: Record<SettingName, FieldProps & { icon: IconName }> = {
  seat_count: {
    label: 'Seats',
    icon: 'people-outline',
    inputMode: 'numeric',
    hint: 'Going past this number warns you. It blocks nothing.',
  },
  billing_contact: {
    label: 'Billing contact',
    icon: 'card-outline',
    autoCapitalize: 'none',
    hint: 'A name or an e-mail address.',
  },
  name: {
    label: 'Practice name',
    icon: 'business-outline',
    hint: 'Shown to members and patients, and on reports.',
  },
  phone: {
    label: 'Phone',
    icon: 'call-outline',
    inputMode: 'tel',
    hint: 'Patients are given this number for urgent matters.',
  },
  retention_days: {
    label: 'Retention',
    icon: 'hourglass-outline',
    inputMode: 'numeric',
    unit: 'days',
    hint: 'How long a deleted patient can be restored. Ten years is 3650. Leave it blank to never purge.',
  },
  time_zone: {
    label: 'Time zone',
    icon: 'globe-outline',
    autoCapitalize: 'none',
    autoCorrect: false,
    hint: 'For the times in reports, and so that reminders go out by day. Such as America/New_York.',
  },
  lock_minutes: {
    label: 'Lock when idle',
    icon: 'lock-closed-outline',
    inputMode: 'numeric',
    unit: 'minutes',
    hint: 'On every device where a member is signed in. From 1 to 720.',
  },
};

interface SettingDialogProps {
  name: SettingName;
  practice: PracticeSummary;
  onClose: () => void;
}

export function SettingDialog({ name, practice, onClose }: SettingDialogProps): ReactElement {
  const change = useAdminChange();
  const toast = useToast();
  const [saved] = useState(String(practice[name] ?? ''));
  const [typed, setTyped] = useState(saved);
  const close = useCloseGuard(typed !== saved, onClose);
  const [submitted, setSubmitted] = useState(false);
  const { data: value, error } = practiceInput.shape[name].safeParse(typed);
  const { label } = SETTINGS[name];

  const here = localSettings().time_zone;

  function save(): void {
    setSubmitted(true);
    if (error) return;
    const onSuccess = (): void => {
      toast(`${label} saved`);
      onClose();
    };
    change.mutate({ method: 'patch', path: '/practice', body: { [name]: value } }, { onSuccess });
  }

  return (
    <Dialog
      title={label}
      onClose={close}
      actions={<Button label="Save" busy={change.isPending} onPress={save} />}
    >
      <Field
        {...SETTINGS[name]}
        hideLabel
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
        error={submitted ? error?.issues[0]?.message : undefined}
      />
      {name === 'time_zone' && typed !== here && (
        <Button
          compact
          variant="secondary"
          label={`Use ${here}, as this device does`}
          onPress={() => setTyped(here)}
        />
      )}
      {name === 'retention_days' && typeof value === 'number' && (
        <Notice
          tone="waiting"
          message={`Patients deleted more than ${countOf(value, 'day')} ago, including those already deleted, will be purged with their photos. That cannot be undone.`}
        />
      )}
      {change.error && <Notice tone="error" message={messageOf(change.error)} />}
    </Dialog>
  );
}
