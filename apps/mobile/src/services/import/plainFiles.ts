import { File } from 'expo-file-system';
import { refuseIfTooLarge } from './header';
import type { Bytes } from './types';

/** Reads a copy that the camera, a picker or the manipulator left unencrypted, and deletes it whatever happens. */
export async function consume(uri: string, name = 'The photo'): Promise<Bytes> {
  const file = new File(uri);
  try {
    refuseIfTooLarge(name, file.size);
    return await file.bytes();
  } finally {
    if (file.exists) file.delete();
  }
}
