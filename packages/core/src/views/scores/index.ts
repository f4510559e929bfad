export * from './baseline';
export * from './change';
export * from './chartLayout';
export * from './describe';
export * from './trend';
