import { chooseFiles, type ChosenFile } from '../files';
import { refuseIfTooLarge } from './refused';
import { LibraryDenied, type ImportSource, type PickedFile } from './types';

/** Reads a chosen or dropped file, unless it is too large, and releases it whatever happens. */
export async function readChosenFile(file: ChosenFile): Promise<PickedFile> {
  try {
    refuseIfTooLarge(file.name, file.size);
    return { name: file.name, bytes: await file.read() };
  } finally {
    file.release();
  }
}

/** Any file can be chosen, since its content decides. Null when the user cancels. */
export async function pickFile(source: ImportSource): Promise<PickedFile | null> {
  const [file] = await chooseFiles(source, false).catch((error: Error & { code?: string }) => {
    throw /PERMISSION/.test(error.code ?? '') ? new LibraryDenied() : error;
  });
  return file ? readChosenFile(file) : null;
}
