import {
  baselineInputsFor,
  baselineNote,
  changeFromBaseline,
  entrySummary,
  formatDate,
  MARK_NAMES,
  markOf,
  measuredChange,
  type Baseline,
  type TrendPoint,
} from '@dermomap/core';
import type { ReactElement } from 'react';
import { ResultRing } from '@/components/score/ResultRing';
import { Inline, Stack, Text, useFontScale } from '@/components/ui';

interface ScoreHeadlineProps {
  point: TrendPoint;
  baseline: Baseline | undefined;
  /** Why it does not count, such as "Entered in error". It is then struck through, with no change. */
  withdrawn?: string;
  size?: number;
}

function wordsFor(
  { score, definition }: TrendPoint,
  baseline: Baseline | undefined,
): [headline: string, detail?: string] {
  const change = changeFromBaseline(definition, score, baseline);
  if (change) return [change.headline, change.detail];
  if (score.result !== null) {
    return baseline
      ? ['Before the baseline', `Change is measured from ${formatDate(baseline.date)} on`]
      : ['No baseline yet', 'The first signed clinic score will be the baseline'];
  }
  const summary = entrySummary(definition, score.inputs);
  if (definition.has_total) return [summary];
  const from = baselineInputsFor(score, baseline);
  if (!from) return [summary, definition.full_name];
  const changes = definition.items.flatMap(
    (item) => measuredChange(item, score.inputs[item.id], from[item.id]) ?? [],
  );
  const whole = changes.length === definition.items.length;
  return [summary, `Baseline ${entrySummary(definition, from)}${whole ? `\n${changes.join(' · ')}` : ''}`];
}

/** A result in its ring, with its date, its state and its change from baseline. */
export function ScoreHeadline({ point, baseline, withdrawn, size }: ScoreHeadlineProps): ReactElement {
  const { visit, score, definition } = point;
  const fontScale = useFontScale();
  const state = [formatDate(visit.date), MARK_NAMES[markOf(visit)], score.corrected && 'Corrected'];
  const [headline, detail] = withdrawn ? [withdrawn] : wordsFor(point, baseline);
  const note = !withdrawn && baselineNote(baseline);
  return (
    <Inline gap={14} wrap>
      {definition.has_total && (
        <ResultRing definition={definition} result={score.result} size={size} struck={!!withdrawn} />
      )}
      <Stack gap={2} grow style={{ minWidth: 110 * fontScale }}>
        <Text variant="overline">{state.filter(Boolean).join(' · ')}</Text>
        <Text variant="heading">{headline}</Text>
        {detail && <Text variant="caption">{detail}</Text>}
        {note && (
          <Text variant="caption" color="waiting">
            {note}
          </Text>
        )}
      </Stack>
    </Inline>
  );
}
