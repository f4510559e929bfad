export * from './kind';
export * from './schema';
export { patientInput } from './writes';
