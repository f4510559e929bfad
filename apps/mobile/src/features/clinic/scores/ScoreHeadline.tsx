import {
  changeFromBaseline,
  entrySummary,
  formatDate,
  MARK_NAMES,
  markOf,
  type Baseline,
  type TrendPoint,
} from '@dermomap/core';
import type { ReactElement } from 'react';
import { Inline, Stack, Text, useFontScale } from '@/components/ui';
import { ResultRing } from '@/components/score/ResultRing';

interface ScoreHeadlineProps {
  point: TrendPoint;
  baseline: Baseline | undefined;
  /** Why it no longer counts, such as "Entered in error". It is then struck through, with no change. */
  withdrawn?: string;
  size?: number;
}

/** A result in its ring, with its date, its state and its change from baseline. */
export function ScoreHeadline({ point, baseline, withdrawn, size }: ScoreHeadlineProps): ReactElement {
  const { visit, score, definition } = point;
  const fontScale = useFontScale();
  const change = withdrawn ? undefined : changeFromBaseline(definition, score, baseline);
  const state = [formatDate(visit.date), MARK_NAMES[markOf(visit)], score.corrected && 'Corrected'];
  const unchanged = score.result === null ? entrySummary(definition, score.inputs) : 'No baseline yet';
  const waiting =
    score.result !== null && !withdrawn ? 'The first signed clinic score will be the baseline' : '';
  const detail = change?.detail ?? (definition.has_total ? waiting : definition.full_name);
  return (
    <Inline gap={14} wrap>
      {definition.has_total && (
        <ResultRing definition={definition} result={score.result} size={size} struck={!!withdrawn} />
      )}
      <Stack gap={2} grow style={{ minWidth: 110 * fontScale }}>
        <Text variant="overline">{state.filter(Boolean).join(' · ')}</Text>
        <Text variant="heading">{withdrawn ?? change?.headline ?? unchanged}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </Stack>
    </Inline>
  );
}
