import { ROW_SCHEMAS, type ChartSummary, type ChartTable, type Rows } from '@dermomap/core';
import { z } from 'zod';
import {
  integer,
  json,
  nullable,
  table,
  text,
  type Column,
  type ColumnKind,
  type TableDefinition,
} from '../table';

function kindOf(field: z.core.$ZodType): ColumnKind {
  if (field instanceof z.ZodString || field instanceof z.ZodEnum) return 'text';
  if (field instanceof z.ZodNumber) return field.format === 'safeint' ? 'integer' : 'real';
  return field instanceof z.ZodBoolean ? 'boolean' : 'json';
}

/** A column for each field of one of core's records. */
function columnsOf<Row>(record: z.ZodObject & z.ZodType<Row>): TableDefinition<Row>['columns'] {
  const columns = Object.entries(record.shape).map(([name, field]): [string, Column] => [
    name,
    field instanceof z.ZodNullable
      ? { kind: kindOf(field.unwrap()), nullable: true }
      : { kind: kindOf(field), nullable: false },
  ]);
  return Object.fromEntries(columns) as TableDefinition<Row>['columns'];
}

function inChart<T extends ChartTable>(
  name: T,
  references: { [Field in keyof Rows[T]]?: ChartTable } = {},
): TableDefinition<Rows[T]> {
  const record: z.ZodObject = ROW_SCHEMAS[name];
  return {
    columns: columnsOf(record as z.ZodObject & z.ZodType<Rows[T]>),
    references: { patient_id: 'patients', ...references },
  };
}

const inEncounter = { encounter_id: 'encounters' } as const;

export const chartTables = {
  patients: table(
    {
      ...columnsOf<Rows['patients']>(ROW_SCHEMAS.patients),
      revision: integer(),
      /** Null while the patient is deleted, which frees the number. */
      chart_no_key: nullable(text()),
      search_text: text(),
      summary: json<ChartSummary>(),
      roster_version: integer(),
    },
    {
      unique: [['practice_id', 'chart_no_key']],
      indexes: [
        ['practice_id', 'deleted_at', 'search_text', 'id'],
        ['practice_id', 'roster_version'],
      ],
    },
  ),
  encounters: inChart('encounters'),
  global_photos: inChart('global_photos', inEncounter),
  sites: inChart('sites', { merged_into: 'sites' }),
  close_ups: inChart('close_ups', { ...inEncounter, site_id: 'sites', global_photo_id: 'global_photos' }),
  density_entries: inChart('density_entries', { ...inEncounter, closeup_id: 'close_ups' }),
  score_entries: inChart('score_entries', { ...inEncounter, addendum_id: 'addenda' }),
  addenda: inChart('addenda', inEncounter),
  baselines: inChart('baselines', { score_id: 'score_entries' }),
  trend_labels: inChart('trend_labels'),
};
