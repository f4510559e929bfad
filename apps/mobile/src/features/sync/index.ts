export * from './OfflineBanner';
export * from './PendingIcon';
export * from './StorageScreen';
