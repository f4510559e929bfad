import { slotKey, slotName, type HomeView } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Chip, FieldFrame, Inline } from '@/components/ui';

interface ViewPickerProps {
  label: string;
  options: readonly HomeView[];
  value: readonly HomeView[];
  onChange: (views: HomeView[]) => void;
  error?: string;
}

/** Any number of angles or extra photos. */
export function ViewPicker({ options, value, onChange, ...frame }: ViewPickerProps): ReactElement {
  const isChosen = (view: HomeView): boolean => value.some((chosen) => slotKey(chosen) === slotKey(view));
  return (
    <FieldFrame {...frame}>
      <Inline role="group" aria-label={frame.label} gap={6} wrap>
        {options.map((view) => (
          <Chip
            key={slotKey(view)}
            label={slotName(view)}
            selected={isChosen(view)}
            onPress={() => onChange(options.filter((each) => isChosen(each) !== (each === view)))}
          />
        ))}
      </Inline>
    </FieldFrame>
  );
}
