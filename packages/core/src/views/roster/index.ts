export * from './roster';
export * from './patientImport';
export * from './namesakes';
export * from './summaryCodes';
