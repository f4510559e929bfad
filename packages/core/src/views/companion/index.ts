export * from './companion';
export * from './homePhotos';
export * from './progress';
export * from './receipts';
