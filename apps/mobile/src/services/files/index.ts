import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Download } from '../api';

const SHARED = 'shared';
/** Where the camera, the pickers and the share sheet leave plain files. */
const PLAIN_FOLDERS = ['Camera', 'ImagePicker', 'DocumentPicker', 'ImageManipulator', 'import', SHARED];
const ANDROID_READ_MS = 60_000;

function remove(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Offers a file through the share sheet, which can only take a plain one, and then deletes it. */
export async function saveFile({ bytes, type }: Download, name: string): Promise<void> {
  const folder = new Directory(Paths.cache, SHARED);
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  file.write(bytes);
  try {
    await shareAsync(file.uri, { mimeType: type.split(';')[0] });
  } finally {
    // Android reports back before the receiving app has read the file.
    if (Platform.OS === 'android') setTimeout(() => remove(file), ANDROID_READ_MS);
    else remove(file);
  }
}

/** Removes the plain files that a crash left behind. */
export function sweepPlainFiles(): void {
  for (const name of PLAIN_FOLDERS) remove(new Directory(Paths.cache, name));
}
