export { chooseFiles } from './choose';
export { browserFile, type ChosenFile } from './chosen';
export { saveFile, sweepPlainFiles } from './save';
