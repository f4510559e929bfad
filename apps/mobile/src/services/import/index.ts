export { FileRefused } from './header';
export { IMPORT_SOURCES, pickFile } from './pick';
export * from './prepare';
export { LibraryDenied, type Bytes, type ImportSource, type PickedFile } from './types';
