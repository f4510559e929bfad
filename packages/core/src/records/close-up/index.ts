export * from './kind';
export * from './schema';
export { closeUpDetailsInput } from './writes';
export * from './moving';
