export * from './answering';
export * from './breakdown';
export * from './definitions';
export * from './definitions/schema';
export * from './engine';
export * from './everyday';
export * from './revise';
