import type { ReactElement } from 'react';
import { Choice, type ChoiceProps } from '@/components/ui';
import type { Pace } from './sequence';

const OPTIONS = [
  { value: 'slow', label: 'Slow' },
  { value: 'steady', label: 'Steady' },
  { value: 'quick', label: 'Quick' },
] as const;

export function PaceChoice(props: Pick<ChoiceProps<Pace>, 'value' | 'onChange'>): ReactElement {
  return <Choice<Pace> label="Pace" options={OPTIONS} {...props} />;
}
