import { pairsToLineUp, type Chart } from '@dermomap/core';
import { useMemo } from 'react';
import { useLiningUp } from '@/state/alignments';

/** Lines each of an encounter's angles up with that angle's earlier photo, in the background. */
export function useAutoAlignment(chart: Chart, encounterId: string): void {
  useLiningUp(useMemo(() => pairsToLineUp(chart, encounterId), [chart, encounterId]));
}
