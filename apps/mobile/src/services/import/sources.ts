import type { ImportSource } from './types';

export const IMPORT_SOURCES: ImportSource[] = ['library', 'files'];
