import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import type { ChosenFile } from '@/services/files';

export interface DropZoneProps extends ViewProps {
  onFiles(files: ChosenFile[]): void;
}

/** Takes files that are dropped on it, in a browser. Always offer a button as well. */
export function DropZone({ onFiles: _onFiles, ...view }: DropZoneProps): ReactElement {
  return <View {...view} />;
}
