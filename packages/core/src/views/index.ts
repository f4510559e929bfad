export * from './companion';
export * from './compare';
export * from './encounter';
export * from './map';
export * from './roster';
export * from './scores';
export * from './visits';
