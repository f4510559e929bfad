export { previewAsJson } from './preview';
