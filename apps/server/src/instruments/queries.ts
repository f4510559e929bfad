import { BUILT_IN_DEFINITIONS, findVersion, type Instrument } from '@dermomap/core';
import type { Store } from '../store/store';

/** Every version of every instrument that the practice holds. */
export async function practiceInstruments(store: Store): Promise<Instrument[]> {
  const rows = await store.select('instruments').selectAll().execute();
  const own = rows.map(({ definition, approved_at, approved_by_name }) => ({
    ...definition,
    approved_at,
    approved_by_name,
  }));
  const builtIn = BUILT_IN_DEFINITIONS.map(
    (definition) =>
      findVersion(own, definition.code, definition.version) ?? {
        ...definition,
        approved_at: null,
        approved_by_name: null,
      },
  );
  return [...new Set([...builtIn, ...own])];
}
