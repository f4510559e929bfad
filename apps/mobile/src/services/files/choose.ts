import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import type { ChosenFile } from './chosen';

/** Both pickers hand over a copy in the app's cache, never the user's own file. */
function copyAt(uri: string, name: string): ChosenFile {
  const file = new File(uri);
  return {
    name,
    size: file.size,
    read: () => file.bytes(),
    release: () => void (file.exists && file.delete()),
  };
}

/** None when the user cancels. Release each file when done with it. */
export async function chooseFiles(from: 'library' | 'files', multiple: boolean): Promise<ChosenFile[]> {
  if (from === 'files') {
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true, multiple });
    return (assets ?? []).map(({ uri, name }) => copyAt(uri, name));
  }
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: multiple,
    // These two keep the original file from being compressed again.
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  return (assets ?? []).map(({ uri, fileName }) => copyAt(uri, fileName ?? 'The photo'));
}
