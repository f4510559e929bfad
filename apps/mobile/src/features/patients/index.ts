export { ChartGate } from './ChartGate';
export { birthAndChart, patientLine } from './patientLine';
export { useAfterPause } from './useAfterPause';
export { usePatientSearch } from './usePatientSearch';
