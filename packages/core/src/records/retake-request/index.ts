export * from './kind';
export * from './schema';
export { retakeBodyFor, viewsNamed } from './writes';
