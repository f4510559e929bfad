import type { Kysely } from 'kysely';
import type { RowOf, TableDefinition } from './tables/table';
import { accountTables } from './tables/accounts';
import { changeTables } from './tables/changes';
import { calibrationTables } from './tables/calibrations';
import { chartTables } from './tables/charts';
import { instrumentTables } from './tables/instruments';
import { companionTables } from './tables/companion';
import { ledgerTables } from './tables/ledgers';
import { upkeepTables } from './tables/upkeep';

/** Each area declares its tables in a file of its own, and lists it here. */
const definitions = {
  ...accountTables,
  ...changeTables,
  ...calibrationTables,
  ...chartTables,
  ...instrumentTables,
  ...companionTables,
  ...ledgerTables,
  ...upkeepTables,
};

export type TableName = keyof typeof definitions;
export type Tables = { [Name in TableName]: RowOf<(typeof definitions)[Name]> };

/** The whole database, or a transaction on it. Handlers of a practice's records get a `Store` instead. */
export type Db = Kysely<Tables>;

export const SCHEMA: Record<TableName, TableDefinition> = definitions;

export interface ForeignKey {
  columns: string[];
  target: TableName;
  targetColumns: string[];
}

export function foreignKeysOf(name: TableName): ForeignKey[] {
  const inPractice = (table: TableName): boolean => 'practice_id' in SCHEMA[table].columns;
  const references = { ...(inPractice(name) && { practice_id: 'practices' }), ...SCHEMA[name].references };
  return (Object.entries(references) as [string, TableName][]).map(([column, target]) => {
    const scope = inPractice(name) && inPractice(target) ? ['practice_id'] : [];
    return { columns: [column, ...scope], target, targetColumns: ['id', ...scope] };
  });
}

function parentsFirst(): TableName[] {
  const ordered = new Set<TableName>();
  function visit(name: TableName): void {
    if (ordered.has(name)) return;
    for (const { target } of foreignKeysOf(name)) if (target !== name) visit(target);
    ordered.add(name);
  }
  for (const name of Object.keys(SCHEMA)) visit(name as TableName);
  return [...ordered];
}

/** Every table, each after those that it refers to. */
export const TABLE_NAMES = parentsFirst();
