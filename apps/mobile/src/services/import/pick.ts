import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { consume } from './plainFiles';
import { LibraryDenied, type ImportSource, type PickedFile } from './types';

export const IMPORT_SOURCES: ImportSource[] = ['library', 'files'];

async function fromLibrary(): Promise<{ uri: string; name: string } | undefined> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    // These two keep the original file from being compressed again.
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  }).catch((error: Error & { code?: string }) => {
    throw /PERMISSION/.test(error.code ?? '') ? new LibraryDenied() : error;
  });
  return assets?.[0] && { uri: assets[0].uri, name: assets[0].fileName ?? 'The photo' };
}

/** Any file can be chosen, since its content decides. Null when the user cancels. */
export async function pickFile(source: ImportSource): Promise<PickedFile | null> {
  // Both pickers hand over a copy in the app's cache, never the user's own file.
  const copy =
    source === 'library'
      ? await fromLibrary()
      : (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  return copy ? { name: copy.name, bytes: await consume(copy.uri, copy.name) } : null;
}
