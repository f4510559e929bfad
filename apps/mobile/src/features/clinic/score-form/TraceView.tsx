import {
  formatResult,
  resultOf,
  tracedLoss,
  type ScoredImage,
  type TraceableItem,
  type Tracing,
} from '@dermomap/core';
import type { ReactElement } from 'react';
import { Text } from '@/components/ui';
import { TraceEditor } from '@/features/clinic/tracing/TraceEditor';
import type { EntryState } from './useScoreEntry';

interface TraceViewProps {
  entry: EntryState;
  item: TraceableItem;
  photo: ScoredImage;
  subtitle: string;
  onClose: () => void;
}

/** The tracing editor for one view, with the total as it would then stand. */
export function TraceView({ entry, item, photo, subtitle, onClose }: TraceViewProps): ReactElement {
  const { definition, inputs } = entry.answers;
  function accept(tracing: Tracing): void {
    const percent = tracedLoss(tracing);
    if (percent !== null) entry.setTracing(item.id, photo.id, { tracing, percent });
    onClose();
  }
  function total(percent: number | null): ReactElement | null {
    const result = percent === null ? null : resultOf(definition, { ...inputs, [item.id]: percent });
    if (result === null) return null;
    return (
      <Text variant="caption" tabular testID="traced-total">
        {definition.name} would be {formatResult(definition, result)}
      </Text>
    );
  }
  return (
    <TraceEditor
      {...{ photo, subtitle, onClose }}
      angle={item.angle}
      title={`Trace ${item.label.toLowerCase()}`}
      tracing={entry.tracings[photo.id]?.tracing}
      footer={total}
      onDone={accept}
    />
  );
}
