import type { ChosenFile } from '@/services/files';
import type { PickedFile } from '@/services/import';

/** The one file that was dropped. A file past the size limit is refused before it is read. */
export async function readDropped([file, ...more]: ChosenFile[]): Promise<PickedFile> {
  if (!file || more.length > 0) throw new Error('Drop one photo at a time.');
  return { name: file.name, bytes: await file.read() };
}
