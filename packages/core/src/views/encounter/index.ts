export * from './contents';
export * from './review';
export * from './slots';
