export * from './kind';
export * from './schema';
export * from './handling';
