export * from './map';
export * from './pins';
export * from './sites';
