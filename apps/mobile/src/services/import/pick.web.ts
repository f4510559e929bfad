import { getDocumentAsync } from 'expo-document-picker';
import { refuseIfTooLarge } from './header';
import type { ImportSource, PickedFile } from './types';

/** A phone's browser offers its photo library in the same chooser. */
export const IMPORT_SOURCES: ImportSource[] = ['files'];

export async function pickFile(_source: ImportSource): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset?.file) return null;
  URL.revokeObjectURL(asset.uri);
  refuseIfTooLarge(asset.name, asset.file.size);
  return { name: asset.name, bytes: new Uint8Array(await asset.file.arrayBuffer()) };
}
