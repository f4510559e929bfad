export { watchTilt } from './watch';
