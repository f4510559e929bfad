export * from './map';
export * from './pins';
