export * from './kind';
export * from './schema';
export * from './sites';
export { siteLabelInput } from './writes';
