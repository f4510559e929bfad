export * from './compare';
export * from './density';
