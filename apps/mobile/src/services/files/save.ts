import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Download } from '../api';

const SHARED = 'shared';
/** Where the camera, the pickers and the share sheet leave plain files. */
const PLAIN_FOLDERS = ['Camera', 'ImagePicker', 'DocumentPicker', 'ImageManipulator', 'import', SHARED];
const ANDROID_READ_MS = 60_000;
const ZIP_END = { length: 22, mark: 'PK\x05\x06' };
const CUT_OFF = /* i18n */ 'The download was cut off. Check your connection, then try again.';

function remove(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Writes a body as it arrives, so that its size is bound by the disk alone. */
async function receive(response: Response, file: File): Promise<void> {
  const reader = response.body?.getReader();
  file.create({ overwrite: true });
  const handle = file.open();
  let tail: number[] = [];
  try {
    for (let chunk = await reader?.read(); chunk?.value; chunk = await reader?.read()) {
      handle.writeBytes(chunk.value);
      tail = [...tail, ...chunk.value.subarray(-ZIP_END.length)].slice(-ZIP_END.length);
    }
  } finally {
    handle.close();
  }
  // Android ends a body that was cut off as if it were whole. A zip's length is not known ahead, but its end is.
  const length = response.headers.has('content-encoding') ? null : response.headers.get('content-length');
  const whole = file.name.endsWith('.zip')
    ? String.fromCharCode(...tail).startsWith(ZIP_END.mark)
    : length === null || Number(length) === file.size;
  if (!whole) throw new Error(CUT_OFF);
}

/** Offers a file through the share sheet, which can only take a plain one, and then deletes it. */
export async function saveFile(content: Response | Download, name: string): Promise<void> {
  const folder = new Directory(Paths.cache, SHARED);
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  const type = 'headers' in content ? (content.headers.get('content-type') ?? '') : content.type;
  try {
    if ('headers' in content) await receive(content, file);
    else file.write(content.bytes);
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
