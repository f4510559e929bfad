import { findVersion, type Definition } from '../../instruments';
import { sortedBy } from '../../values/lists';
import type { Visit, VisitScore } from '../visits';
import type { CompanionRecord } from './companion';

type Scored = Pick<CompanionRecord, 'visits' | 'definitions'>;

export interface NamedScore {
  score: VisitScore;
  definition: Definition;
}

/** A visit's scores in an order that is the same for every visit: the instrument with the most totals first. */
export function scoresInOrder({ visits, definitions }: Scored, visit: Pick<Visit, 'scores'>): NamedScore[] {
  const totals = visits.flatMap(({ scores }) => scores.filter(({ result }) => result !== null));
  const byName = sortedBy(visit.scores, (score) => score.instrument_code);
  return sortedBy(
    byName,
    (score) => -totals.filter((other) => other.instrument_code === score.instrument_code).length,
  ).flatMap((score) => {
    const definition = findVersion(definitions, score.instrument_code, score.instrument_version);
    return definition ? { score, definition } : [];
  });
}

/** The totals to show beside photos of these visits, by visit. All are of one instrument: the one that most have. */
export function comparableTotals(record: Scored, visitIds: readonly string[]): Map<string, NamedScore> {
  const visits = record.visits.filter(({ id }) => visitIds.includes(id));
  const totals = scoresInOrder(record, { scores: visits.flatMap((visit) => visit.scores) }).filter(
    ({ score }) => score.result !== null,
  );
  const sameAs = (one?: NamedScore): NamedScore[] =>
    totals.filter(({ definition }) => definition.code === one?.definition.code);
  const chosen = sameAs(sortedBy(totals, (total) => -sameAs(total).length)[0]);
  return new Map(
    visits.flatMap(({ id, scores }) =>
      chosen.filter(({ score }) => scores.includes(score)).map((total) => [id, total] as const),
    ),
  );
}
