export * from './photoCheck';
