import {
  CHART_TABLES,
  formatDate,
  KINDS,
  type Chart,
  type Definition,
  type Description,
  type Table,
} from '@dermomap/core';

/** A record as this device last saw it, in words. */
export interface Line extends Description {
  id: string;
  table: Table;
  /** The date of its encounter. */
  date?: string;
}

/** What one patient's chart held on this device, and the restored server does not. */
export interface MissingRecords {
  patient_name: string;
  lines: Line[];
  /** False until it has been compared with the server's chart. */
  compared: boolean;
}

export function linesOf(chart: Chart, definitions: readonly Definition[]): Line[] {
  const { patient } = chart;
  const labels = new Map(chart.sites.map(({ id, label }) => [id, label]));
  const dates = new Map(chart.encounters.map(({ id, date }) => [id, date]));
  const lookups = { definitions, siteLabel: (id: string) => labels.get(id) };
  const details = [patient.display_name, patient.chart_no, formatDate(patient.birth_date), patient.sex];
  return [
    { id: patient.id, table: 'patients', title: 'Patient details', content: details.join('\n') },
    ...chart.encounters.flatMap(({ id, date, notes, patient_note, signed_by_name }): Line[] => {
      const line = { id, table: 'encounters', date } as const;
      const parts = { Notes: notes, "Patient's note": patient_note, Signature: signed_by_name };
      return [
        { ...line, title: 'Encounter' },
        ...Object.entries(parts).flatMap(([title, content]) => (content ? { ...line, title, content } : [])),
      ];
    }),
    ...CHART_TABLES.filter((table) => table !== 'encounters').flatMap((table) =>
      chart[table].map((row): Line => ({
        id: row.id,
        table,
        date: 'encounter_id' in row ? dates.get(String(row.encounter_id)) : undefined,
        ...KINDS[table].describe(row as never, lookups),
      })),
    ),
  ];
}

export function linesNotIn(lines: readonly Line[], present: readonly Line[]): Line[] {
  const keyOf = ({ id, title, content, date }: Line): string =>
    JSON.stringify([id, title, content ?? (title === 'Encounter' && date)]);
  const found = new Set(present.map(keyOf));
  return lines.filter((line) => !found.has(keyOf(line)));
}
