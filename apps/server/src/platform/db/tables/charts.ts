import { CHART_TABLES, KINDS, type ChartSummary, type ChartTable, type Rows } from '@dermomap/core';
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
} from './table';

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

function inChart<T extends ChartTable>(name: T): TableDefinition<Rows[T]> {
  const { schema, references } = KINDS[name];
  return { columns: columnsOf<Rows[T]>(schema), references: { patient_id: 'patients', ...references } };
}

export const chartTables = {
  patients: table(
    {
      ...columnsOf<Rows['patients']>(KINDS.patients.schema),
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
  ...(Object.fromEntries(CHART_TABLES.map((name) => [name, inChart(name)])) as {
    [T in ChartTable]: TableDefinition<Rows[T]>;
  }),
};
