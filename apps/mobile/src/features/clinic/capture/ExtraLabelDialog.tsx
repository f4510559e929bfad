import { extraLabelInput, extraLabelsOf, type Chart } from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { Button, Choice, Dialog, Field } from '@/components/ui';

interface ExtraLabelDialogProps {
  chart: Chart;
  onChoose: (label: string) => void;
  onClose: () => void;
}

export function ExtraLabelDialog({ chart, onChoose, onClose }: ExtraLabelDialogProps): ReactElement {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  function chooseTyped(): void {
    const label = extraLabelInput.safeParse(typed);
    if (label.success) onChoose(label.data);
    else setError(label.error.issues[0]?.message);
  }
  return (
    <Dialog
      title="Extra photo"
      message="Photos with the same label are compared from visit to visit."
      onClose={onClose}
      actions={<Button label="Use this label" onPress={chooseTyped} />}
    >
      <Choice
        label="What it shows"
        variant="chips"
        options={extraLabelsOf(chart).map((label) => ({ value: label, label }))}
        value={undefined}
        onChange={onChoose}
      />
      <Field
        label="Another label"
        value={typed}
        error={error}
        onChangeText={setTyped}
        onSubmitEditing={chooseTyped}
      />
    </Dialog>
  );
}
