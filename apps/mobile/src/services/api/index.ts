export { type Api } from './client';
export { ApiError, isRefused, isUnanswered } from './errors';
export type { Download } from './transport';
