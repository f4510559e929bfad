export * from './schema';
export { usualCompany, whereabouts } from './shots';
