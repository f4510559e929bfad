import type { ImportSource } from './types';

/** A phone's browser offers its photo library in the same chooser. */
export const IMPORT_SOURCES: ImportSource[] = ['files'];
