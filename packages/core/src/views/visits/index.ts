export * from './visits';
export * from './scores';
