export * from './roster';
export * from './patientImport';
