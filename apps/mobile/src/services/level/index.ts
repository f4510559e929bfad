export type { Tilt } from './tilt';
export { watchTilt } from './watch';
