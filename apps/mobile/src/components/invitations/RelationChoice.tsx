import type { Relation } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Choice } from '@/components/ui';

const RELATIONS = [
  { value: 'self', label: 'The patient' },
  { value: 'guardian', label: 'A guardian' },
] as const;

interface RelationChoiceProps {
  value: Relation;
  onChange: (relation: Relation) => void;
  label?: string;
}

export function RelationChoice({ label = 'Who is invited', ...choice }: RelationChoiceProps): ReactElement {
  return <Choice label={label} options={RELATIONS} {...choice} />;
}
