export type * from './types';
export { openSettings, SETTINGS_HINT } from './settings';
export { useCamera } from './useCamera';
