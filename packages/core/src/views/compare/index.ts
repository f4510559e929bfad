export * from './compare';
export * from './density';
export * from './lineUp';
