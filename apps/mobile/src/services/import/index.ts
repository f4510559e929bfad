export { pickFile, readChosenFile } from './pick';
export * from './prepare';
export { refuseIfTooLarge } from './refused';
export { IMPORT_SOURCES } from './sources';
export { LibraryDenied, type Bytes, type ImportSource, type PickedFile } from './types';
