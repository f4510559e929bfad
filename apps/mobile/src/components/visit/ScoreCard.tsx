import {
  changeFromBaseline,
  findVersion,
  i18n,
  patientSummary,
  translated,
  type CompanionRecord,
  type VisitScore,
} from '@dermomap/core';
import type { ReactElement } from 'react';
import { Card, Inline, Notice, Stack, Text, useFontScale } from '@/components/ui';
import { ResultRing } from '@/components/score/ResultRing';
import { ScoreBreakdown } from '@/components/score/ScoreBreakdown';

interface ScoreCardProps {
  record: CompanionRecord;
  score: VisitScore;
}

/** A score as a patient reads it: the result, what it measures, its parts and the photos that it rests on. */
export function ScoreCard({ record, score }: ScoreCardProps): ReactElement | null {
  const fontScale = useFontScale();
  const definition = findVersion(record.definitions, score.instrument_code, score.instrument_version);
  if (!definition) return null;
  const baseline = record.baselines.find(({ instrument_code }) => instrument_code === definition.code);
  const change = changeFromBaseline(definition, score, baseline);
  const unfinished = definition.has_total && score.result === null;
  return (
    <Card>
      <Inline gap="lg" wrap>
        {definition.has_total && <ResultRing definition={definition} result={score.result} />}
        <Stack gap={2} grow style={{ minWidth: 120 * fontScale }}>
          <Text variant="heading" level={3}>
            {translated(definition.name)}
          </Text>
          {change && (
            <Text variant="strong" tabular>
              {change.headline}
            </Text>
          )}
          <Text variant="caption">
            {unfinished
              ? i18n.t('Not every part was scored, so there is no total.')
              : (change?.detail ?? translated(definition.full_name))}
          </Text>
        </Stack>
      </Inline>
      <Text>{patientSummary(definition)}</Text>
      {score.corrected && <Notice message={i18n.t('Your clinic corrected this score after the visit.')} />}
      {score.evidence_in_error && (
        <Notice message={i18n.t('A photo that this score was based on has been taken out.')} />
      )}
      <ScoreBreakdown definition={definition} score={score} />
    </Card>
  );
}
