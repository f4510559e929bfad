export { draw, plan } from './documents/index';
