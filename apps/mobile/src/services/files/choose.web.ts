import { getDocumentAsync } from 'expo-document-picker';
import { browserFile, type ChosenFile } from './chosen';

/** A phone's browser offers its photo library in the same chooser. */
export async function chooseFiles(_from: 'library' | 'files', multiple: boolean): Promise<ChosenFile[]> {
  const { assets } = await getDocumentAsync({ base64: false, multiple });
  return (assets ?? []).flatMap(({ uri, file }) => {
    URL.revokeObjectURL(uri);
    return file ? browserFile(file) : [];
  });
}
