export { ChartGate } from './ChartGate';
export { birthAndChart, patientLine } from './patientLine';
export { usePatientSearch } from './usePatientSearch';
