import type { ChartTable } from '@dermomap/core';
import { integer, table, text } from './table';

export const changeTables = {
  /** The revision at which each row last changed in a chart, or left it. */
  chart_changes: table(
    {
      practice_id: text(),
      patient_id: text(),
      id: text(),
      table_name: text<ChartTable>(),
      revision: integer(),
    },
    {
      primaryKey: ['patient_id', 'id'],
      indexes: [['patient_id', 'revision']],
      references: { patient_id: 'patients' },
    },
  ),
};
