export * from './kind';
export * from './schema';
export { addendumTextInput } from './writes';
