export * from './kind';
export type { Change, Ledger } from './ledger';
export * from './rows';
export type { Ref, WriteContext } from './rule';
