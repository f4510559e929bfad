export * from './kind';
export * from './schema';
export { hasAnswers } from './answers';
