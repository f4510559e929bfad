import { slotName, labelOf, type Chart } from '@dermomap/core';

export interface Content {
  value: string;
  label: string;
  /** Set for a score. */
  code?: string;
}

/** What an addendum can mark "entered in error", each with its name. */
export function contentsOf(chart: Chart, encounterId: string): Content[] {
  const inside = (row: { encounter_id: string }): boolean => row.encounter_id === encounterId;
  const replaced = (row: { superseded: boolean }): string => (row.superseded ? ' (replaced)' : '');
  return [
    ...chart.score_entries
      .filter((row) => inside(row) && !row.superseded)
      .map(({ id, instrument_code: code, addendum_id }) => ({
        value: id,
        code,
        label: `${code} score${addendum_id ? ' (corrected)' : ''}`,
      })),
    ...chart.global_photos
      .filter(inside)
      .map((row) => ({ value: row.id, label: `${slotName(row)} photo${replaced(row)}` })),
    ...chart.close_ups
      .filter(inside)
      .map((row) => ({ value: row.id, label: `Close-up of ${labelOf(chart, row)}${replaced(row)}` })),
    { value: encounterId, label: 'The whole encounter' },
  ];
}
