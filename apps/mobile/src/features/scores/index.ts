export * from './ResultRing';
