export * from './kind';
export * from './schema';
export { densityInput } from './writes';
