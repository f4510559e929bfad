import { File } from 'expo-file-system';
import { refuseIfTooLarge } from './refused';
import type { Bytes } from './types';

/** Reads a copy that the camera or the manipulator left unencrypted, and deletes it whatever happens. */
export async function consume(uri: string): Promise<Bytes> {
  const file = new File(uri);
  try {
    refuseIfTooLarge('The photo', file.size);
    return await file.bytes();
  } finally {
    if (file.exists) file.delete();
  }
}
