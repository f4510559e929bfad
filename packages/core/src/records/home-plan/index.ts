export * from './kind';
export * from './schema';
