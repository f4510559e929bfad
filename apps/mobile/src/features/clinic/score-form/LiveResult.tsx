import {
  changeFromBaseline,
  countOf,
  entrySummary,
  isGrade,
  progressOf,
  formatDate,
  baselineInputsFor,
  type Baseline,
  type Encounter,
} from '@dermomap/core';
import type { ReactElement } from 'react';
import { ResultRing } from '@/components/score/ResultRing';
import { Inline, Stack, Text, useCramped } from '@/components/ui';
import type { Answers } from './useAnswers';

interface LiveResultProps {
  answers: Answers;
  /** Left out while a definition is being tried. */
  against?: { baseline: Baseline | undefined; encounter: Pick<Encounter, 'id' | 'date'> };
  /** Said when there is nothing to compare with. */
  alone?: string;
}

function wordsFor({
  answers: { definition, inputs, result, blank },
  against,
  alone,
}: LiveResultProps): [string, string] {
  const measured = definition.items.every(({ kind }) => kind === 'measurement');
  const progress = `${progressOf(definition, inputs)} ${measured ? 'measured' : 'answered'}`;
  if (definition.has_total && result === null) {
    const missing = blank.length === 1 ? blank[0]?.label : countOf(blank.length, 'more answer');
    return [progress, `The total appears after ${missing}.`];
  }
  if (alone || !against?.baseline) return [progress, alone ?? 'No baseline to compare with.'];
  const { baseline, encounter } = against;
  if (baseline.encounter_id === encounter.id) return [progress, 'This visit is the baseline.'];
  const change = changeFromBaseline(definition, { result, date: encounter.date }, baseline);
  if (change) return [change.headline, change.detail];
  const from = baselineInputsFor({ date: encounter.date }, baseline);
  if (!from) return [progress, `This visit is before the baseline of ${formatDate(baseline.date)}.`];
  const graded = isGrade(definition) && definition.items.length === 1 && blank.length === 0;
  return [
    graded ? `Grade ${entrySummary(definition, inputs)}` : progress,
    `Baseline ${entrySummary(definition, from)}`,
  ];
}

/** The total as it stands and its change from baseline, or what is still missing. */
export function LiveResult(props: LiveResultProps): ReactElement {
  const { definition, result } = props.answers;
  const [headline, detail] = wordsFor(props);
  const growth = useCramped() && { maxFontSizeMultiplier: 1.3 };
  return (
    <Inline grow aria-live="polite" testID="live-result" style={{ minWidth: 160, minHeight: 66 }}>
      {result !== null && <ResultRing definition={definition} result={result} size={66} />}
      <Stack gap={2} grow>
        <Text variant={result === null && !isGrade(definition) ? 'overline' : 'strong'} tabular {...growth}>
          {headline}
        </Text>
        <Text variant="caption" {...growth}>
          {detail}
        </Text>
      </Stack>
    </Inline>
  );
}
