export * from './AppProviders';
export * from './drafts';
export * from './photos';
export * from './records';
export * from './server';
export * from './session';
export * from './writes';
