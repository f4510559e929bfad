import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/components/ui';
import { radius } from '@/constants';
import { browserFile } from '@/services/files';
import type { DropZoneProps } from './DropZone';

export function DropZone({ onFiles, style, ...view }: DropZoneProps): ReactElement {
  const { colors } = useTheme();
  const zone = useRef<View>(null);
  const [over, setOver] = useState(false);
  const onDrag = useEffectEvent((event: DragEvent): void => {
    if (!event.dataTransfer?.types.includes('Files')) return;
    // Or else the browser would leave the app to show the file.
    event.preventDefault();
    setOver(event.type === 'dragover');
    if (event.type === 'drop') onFiles([...event.dataTransfer.files].map(browserFile));
  });
  useEffect(() => {
    // react-native-web passes on no drag events.
    const element = zone.current as unknown as HTMLElement;
    const listening = new AbortController();
    for (const type of ['dragover', 'dragleave', 'drop'] as const)
      element.addEventListener(type, (event) => onDrag(event), { signal: listening.signal });
    return () => listening.abort();
  }, []);
  const ring = { borderRadius: radius.card, boxShadow: `0 0 0 3px ${colors.accent}` };
  return <View {...view} ref={zone} style={[style, over && ring]} />;
}
