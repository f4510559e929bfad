import type { Definition } from '@dermomap/core';
import { json, table, text } from './table';

const version = { practice_id: text(), code: text(), version: text() };
const options = { primaryKey: ['practice_id' as const, 'code' as const, 'version' as const] };

/** What a practice adds to the built-in definitions. Rows are never changed. */
export const instrumentTables = {
  instrument_revisions: table({ ...version, definition: json<Definition>(), created_at: text() }, options),
  instrument_approvals: table({ ...version, approved_at: text(), approved_by_name: text() }, options),
};
