import { alignmentBetween } from '../../records/alignment/pairs';
import type { Chart } from '../../records/ledger/rows';
import { visitsOf, type VisitPhoto } from '../visits/visits';

/**
 * Each angle of an encounter that is not yet lined up, with the clinic's last photo of that angle before it or, in the
 * earliest visit, the first after it.
 */
export function pairsToLineUp(chart: Chart, encounterId: string): { from: VisitPhoto; to: VisitPhoto }[] {
  const visits = visitsOf(chart);
  const at = visits.findIndex(({ id }) => id === encounterId);
  const nearestFirst = [...visits.slice(0, at).reverse(), ...visits.slice(at + 1)];
  const clinic = nearestFirst.filter(({ source }) => source === 'clinic');
  const others = clinic.flatMap(({ photos }) => photos);
  return (visits[at]?.photos ?? []).flatMap((to) => {
    const from = others.find(({ angle_code }) => angle_code === to.angle_code);
    return from && !alignmentBetween(chart.alignments, from.id, to.id) ? { from, to } : [];
  });
}
