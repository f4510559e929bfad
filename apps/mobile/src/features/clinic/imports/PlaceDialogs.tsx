import {
  ANGLE_CODES,
  ANGLES,
  calendarDate,
  EXTRA_LABELS,
  foldText,
  extraLabelInput,
  siteLabelInput,
  type AngleCode,
} from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { Button, Choice, DateField, Dialog, Field, Toggle } from '@/components/ui';
import { newId, today } from '@/state';
import type { SiteChoice } from './oldPhotos';

export const ANGLE_OPTIONS = ANGLE_CODES.map((value) => ({ value, label: ANGLES[value].label }));

interface Asking<Answer> {
  onDone(answer: Answer): void;
  onClose(): void;
}

export function SiteDialog({
  sites,
  onDone,
  onClose,
}: Asking<SiteChoice> & { sites: SiteChoice[] }): ReactElement {
  const [typed, setTyped] = useState('');
  const [angle, setAngle] = useState<AngleCode>();
  const [tried, setTried] = useState(false);
  const { data: label, error } = siteLabelInput.safeParse(typed);
  function add(): void {
    setTried(true);
    if (!label || !angle) return;
    const same = sites.find((site) => site.angle_code === angle && foldText(site.label) === foldText(label));
    onDone(same ?? { id: newId(), label, angle_code: angle });
  }
  return (
    <Dialog
      title="Which site?"
      message="The close-up is filed without a pin. You can place it on the visit's photo afterwards."
      onClose={onClose}
      actions={<Button label="Use a new site" onPress={add} />}
    >
      {sites.length > 0 && (
        <Choice
          label="This patient's sites"
          variant="chips"
          options={sites.map(({ id, label, angle_code }) => ({
            value: id,
            label,
            detail: ANGLES[angle_code].label,
          }))}
          value={null}
          onChange={(id) => sites.filter((site) => site.id === id).forEach(onDone)}
        />
      )}
      <Field
        label="New site's label"
        value={typed}
        onChangeText={setTyped}
        error={tried ? error?.issues[0]?.message : undefined}
      />
      <Choice
        label="New site's angle"
        variant="chips"
        options={ANGLE_OPTIONS}
        value={angle}
        onChange={setAngle}
        error={tried && !angle ? 'Choose the angle that shows this site.' : undefined}
      />
    </Dialog>
  );
}

export function LabelDialog({ used, onDone, onClose }: Asking<string> & { used: string[] }): ReactElement {
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();
  function add(): void {
    const { data, error } = extraLabelInput.safeParse(typed);
    if (data) onDone(data);
    else setProblem(error?.issues[0]?.message);
  }
  return (
    <Dialog
      title="What does it show?"
      onClose={onClose}
      actions={<Button label="Use this label" onPress={add} />}
    >
      <Choice
        label="Usual labels"
        variant="chips"
        options={[...new Set([...EXTRA_LABELS, ...used])].map((label) => ({ value: label, label }))}
        value={null}
        onChange={onDone}
      />
      <Field
        label="Another label"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={add}
        error={problem}
      />
    </Dialog>
  );
}

interface DayDialogProps extends Asking<{ date: string; all: boolean }> {
  date: string | undefined;
  born: string;
  /** How many other photos have the same day, or none. */
  others: number;
}

export function DayDialog({ date: known, born, others, onDone, onClose }: DayDialogProps): ReactElement {
  const [date, setDate] = useState(known ?? '');
  const [all, setAll] = useState(false);
  const [problem, setProblem] = useState<string>();
  function set(): void {
    const { error } = calendarDate('Date')
      .refine((day) => day >= born && day <= today(), "Date must be between the patient's birth and today.")
      .safeParse(date);
    if (error) setProblem(error.issues[0]?.message);
    else onDone({ date, all });
  }
  return (
    <Dialog
      title="When was it taken?"
      onClose={onClose}
      actions={<Button label="Use this date" onPress={set} />}
    >
      <DateField label="Date" value={date} onChange={setDate} min={born} max={today()} error={problem} />
      {others > 0 && (
        <Toggle
          flush
          label={`For all ${others + 1} photos ${known ? 'of this day' : 'with no date'}`}
          value={all}
          onChange={setAll}
        />
      )}
    </Dialog>
  );
}
