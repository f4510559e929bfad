export * from './AssessmentsPanel';
export * from './ResultRing';
export { useUnsavedScores } from './useUnsavedScores';
