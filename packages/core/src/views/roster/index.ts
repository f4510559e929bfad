export * from './roster';
export * from './patientImport';
export * from './namesakes';
