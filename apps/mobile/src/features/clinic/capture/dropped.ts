import type { ChosenFile } from '@/services/files';
import { readChosenFile, type PickedFile } from '@/services/import';

/** The one file that was dropped. */
export async function readDropped([file, ...more]: ChosenFile[]): Promise<PickedFile> {
  if (!file || more.length > 0) throw new Error('Drop one photo at a time.');
  return readChosenFile(file);
}
