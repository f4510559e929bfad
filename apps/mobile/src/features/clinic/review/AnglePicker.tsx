import { ANGLE_CODES, ANGLES, type AngleCode } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Chip, FieldFrame, Inline } from '@/components/ui';

interface AnglePickerProps {
  label: string;
  value: readonly AngleCode[];
  onChange: (angles: AngleCode[]) => void;
  error?: string;
}

export function AnglePicker({ value, onChange, ...frame }: AnglePickerProps): ReactElement {
  return (
    <FieldFrame {...frame}>
      <Inline role="group" aria-label={frame.label} gap={6} wrap>
        {ANGLE_CODES.map((angle) => (
          <Chip
            key={angle}
            label={ANGLES[angle].label}
            selected={value.includes(angle)}
            onPress={() => onChange(ANGLE_CODES.filter((each) => value.includes(each) !== (each === angle)))}
          />
        ))}
      </Inline>
    </FieldFrame>
  );
}
