import { changeFromBaseline, countOf, progressOf, type Baseline } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Inline, Stack, Text, useCramped } from '@/components/ui';
import { ResultRing } from '@/components/score/ResultRing';
import type { Answers } from './useAnswers';

function wordsFor(
  { definition, inputs, result, blank }: Answers,
  baseline: Baseline | undefined,
  alone: string,
): [string, string] {
  const progress = `${progressOf(definition, inputs)} ${definition.has_total ? 'answered' : 'measured'}`;
  if (!definition.has_total) return [progress, 'Plain measurements have no total.'];
  if (result === null) {
    const missing = blank.length === 1 ? blank[0]?.label : countOf(blank.length, 'more answer');
    return [progress, `The total appears after ${missing}.`];
  }
  const change = changeFromBaseline(definition, { result }, baseline);
  if (change) return [change.headline, change.detail];
  return [progress, alone];
}

interface LiveResultProps {
  answers: Answers;
  baseline?: Baseline;
  /** Said beside a total that has no baseline. */
  alone?: string;
}

/** The total as it stands and its change from baseline, or what is still missing. */
export function LiveResult({
  answers,
  baseline,
  alone = 'No baseline to compare with.',
}: LiveResultProps): ReactElement {
  const { definition, result } = answers;
  const [headline, detail] = wordsFor(answers, baseline, alone);
  const growth = useCramped() && { maxFontSizeMultiplier: 1.3 };
  return (
    <Inline grow aria-live="polite" testID="live-result" style={{ minWidth: 160, minHeight: 66 }}>
      {result !== null && <ResultRing definition={definition} result={result} size={66} />}
      <Stack gap={2} grow>
        <Text variant={result === null ? 'overline' : 'strong'} tabular {...growth}>
          {headline}
        </Text>
        <Text variant="caption" {...growth}>
          {detail}
        </Text>
      </Stack>
    </Inline>
  );
}
