export * from './colors';
export * from './layout';
export * from './routes';
export * from './sans';
export * from './typography';
