export * from './accounts';
export * from './imaging';
export * from './instruments';
export * from './protocol';
export * from './records';
export * from './values';
export * from './views';
