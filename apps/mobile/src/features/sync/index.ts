export * from './OfflineBanner';
export * from './PendingIcon';
