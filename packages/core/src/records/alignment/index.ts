export * from './kind';
export * from './pairs';
export * from './schema';
