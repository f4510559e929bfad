import type { Definition } from '@dermomap/core';
import { json, nullable, table, text } from '../table';

export const instrumentTables = {
  /** A version that a practice has approved or corrected. A built-in one that it has not touched needs no row. */
  instruments: table(
    {
      practice_id: text(),
      code: text(),
      version: text(),
      definition: json<Definition>(),
      approved_at: nullable(text()),
      approved_by_name: nullable(text()),
    },
    { primaryKey: ['practice_id', 'code', 'version'] },
  ),
};
