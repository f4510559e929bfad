import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton, messageOf, Notice, Stack, Text } from '@/components/ui';
import { size, space } from '@/constants';
import { openSettings, type CameraStatus, type Facing } from '@/services/camera';
import { LibraryDenied } from '@/services/import';
import { CameraStage, type CameraHandle, type CameraStageProps } from '@/components/camera/CameraStage';
import { ShutterRow } from '@/components/camera/ShutterRow';
import { DropZone } from '@/components/files';
import { readDropped } from './dropped';
import type { Shot } from './useShot';

interface ShootingProps extends Pick<CameraStageProps, 'outline' | 'subject'> {
  shot: Shot;
  /** One sentence on how to frame it. */
  hint: string;
  /** Beneath the shutter. */
  children?: ReactNode;
}

/** The clinic's camera with its shutter and imports. In a browser, a file can be dropped on it. */
export function Shooting({ shot, hint, children, ...stage }: ShootingProps): ReactElement {
  const camera = useRef<CameraHandle>(null);
  const [facing, setFacing] = useState<Facing>('back');
  const [status, setStatus] = useState<CameraStatus>('starting');
  const { bottom } = useSafeAreaInsets();

  const panel = { width: '100%', maxWidth: size.formWidth, alignSelf: 'center' } as const;
  return (
    <DropZone style={{ flex: 1, gap: space.md }} onFiles={(files) => shot.take(() => readDropped(files))}>
      <CameraStage {...stage} ref={camera} facing={facing} onStatus={setStatus} onImport={shot.importFrom} />
      <Stack style={[panel, { paddingHorizontal: space.edge, paddingBottom: bottom + space.lg }]}>
        {shot.problem !== undefined && (
          <Notice tone="error" message={messageOf(shot.problem)}>
            {shot.problem instanceof LibraryDenied && openSettings && (
              <Button compact variant="secondary" label="Open settings" onPress={openSettings} />
            )}
          </Notice>
        )}
        {(status === 'starting' || status === 'live') && (
          <>
            {shot.problem === undefined && <Text align="center">{hint}</Text>}
            <ShutterRow
              ready={status === 'live'}
              busy={shot.busy}
              onShoot={() => shot.take(() => camera.current?.shoot())}
              onImport={shot.importFrom}
            >
              <IconButton
                variant="well"
                icon="camera-reverse-outline"
                label={facing === 'back' ? 'Use the front camera' : 'Use the rear camera'}
                onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
              />
            </ShutterRow>
          </>
        )}
        {children}
      </Stack>
    </DropZone>
  );
}
