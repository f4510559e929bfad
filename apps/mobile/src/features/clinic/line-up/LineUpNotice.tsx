import { alignmentBetween, type Chart } from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { Button, Inline, Text } from '@/components/ui';
import { useLiningUp } from '@/state/alignments';
import { LineUpEditor, type LabelledPhoto } from './LineUpEditor';

/** Says whether due pins follow the framing of a new global photo, and lets the two photos be lined up by hand. */
export function LineUpNotice(props: { chart: Chart; from: LabelledPhoto; to: LabelledPhoto }): ReactElement {
  const { chart, from, to } = props;
  const [marking, setMarking] = useState(false);
  const linedUp = alignmentBetween(chart.alignments, from.photo.id, to.photo.id) !== undefined;
  const working = useLiningUp(linedUp ? [] : [{ from: from.photo, to: to.photo }]);
  const state = linedUp ? 'Lined up' : working ? 'Lining up' : 'Not lined up';
  return (
    <Inline gap={0} justify="space-between" wrap>
      <Text variant="caption" aria-live="polite">
        {state} with {from.label}
      </Text>
      <Button compact variant="quiet" label="Line up by hand" onPress={() => setMarking(true)} />
      {marking && <LineUpEditor {...props} onClose={() => setMarking(false)} />}
    </Inline>
  );
}
