import {
  densityOf,
  entrySummary,
  findVersion,
  imageOf,
  type Chart,
  type Definition,
  type Visit,
} from '@dermomap/core';
import type { ReactElement } from 'react';
import { Stack, Text } from '@/components/ui';

interface VisitFiguresProps {
  chart: Chart;
  visit: Visit;
  subjectKey: string;
  definitions: readonly Definition[];
}

/** What goes beneath a visit's image: its scores and, for a close-up, magnification and density. */
export function VisitFigures({ chart, visit, subjectKey, definitions }: VisitFiguresProps): ReactElement {
  const image = imageOf(visit, subjectKey);
  const power = image && 'magnification' in image && image.magnification;
  const density = image && densityOf(chart, image.id);
  const notes = [
    visit.source === 'patient' ? 'Home photos' : visit.state === 'draft' && 'Draft',
    power && `${power}×`,
    density?.hairs_per_cm2 != null && `${density.hairs_per_cm2} hairs/cm²`,
  ].filter(Boolean);
  return (
    <Stack gap={2}>
      {notes.length > 0 && (
        <Text variant="caption" align="center" tabular>
          {notes.join(' · ')}
        </Text>
      )}
      {visit.scores.map(({ id, instrument_code, instrument_version, inputs }) => {
        const definition = findVersion(definitions, instrument_code, instrument_version);
        return (
          definition && (
            <Text key={id} align="center" tabular>
              {definition.name} {entrySummary(definition, inputs)}
            </Text>
          )
        );
      })}
      {visit.scores.length === 0 && (
        <Text variant="caption" align="center">
          No scores
        </Text>
      )}
    </Stack>
  );
}
