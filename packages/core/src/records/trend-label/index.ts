export * from './kind';
export * from './schema';
export { trendLabelInput } from './writes';
