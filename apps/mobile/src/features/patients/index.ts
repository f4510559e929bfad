export { ChartGate } from './ChartGate';
export { patientLine } from './patientLine';
