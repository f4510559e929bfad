export * from './apply';
export * from './catalogue';
export * from './kinds';
export * from './ledger';

export * from './addendum';
export * from './alignment';
export * from './baseline';
export * from './close-up';
export * from './density';
export * from './encounter';
export * from './global-photo';
export * from './patient';
export * from './photo';
export * from './score';
export * from './site';
export * from './trend-label';
