export * from './calibration';
export * from './kind';
export * from './schema';
export * from './wording';
export { densityInput } from './writes';
