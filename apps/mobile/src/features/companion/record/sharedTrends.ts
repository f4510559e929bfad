export { sharedTrends } from '@dermomap/core';
