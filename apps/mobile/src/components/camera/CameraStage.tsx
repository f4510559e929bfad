import { useIsFocused } from 'expo-router';
import { useEffect, useImperativeHandle, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { Button, EmptyState, SchemeScope, Stack } from '@/components/ui';
import { overPhoto, space } from '@/constants';
import { fitInside } from '@/components/photo';
import { openSettings, SETTINGS_HINT, useCamera, type CameraStatus, type Facing } from '@/services/camera';
import { IMPORT_SOURCES, type ImportSource, type PickedFile } from '@/services/import';
import { FramingMarks } from './FramingMarks';
import { Level } from './Level';
import { Outline, type OutlinePhoto } from './Outline';
import { IMPORT_BUTTONS } from './ShutterRow';

export interface CameraHandle {
  /** An unmirrored JPEG, for `preparePhoto` or `reencodePhoto`. It rejects unless the status is `live`. */
  shoot: () => Promise<PickedFile>;
}

export interface CameraStageProps {
  ref?: Ref<CameraHandle>;
  facing?: Facing;
  outline?: OutlinePhoto;
  /** A close-up has no oval and no level. */
  subject?: 'head' | 'close-up';
  onStatus?: (status: CameraStatus) => void;
  onLevel?: (level: boolean) => void;
  /** Offered when the camera is refused or missing. */
  onImport: (source: ImportSource) => void;
  /** Drawn over the preview, such as a countdown. */
  children?: ReactNode;
}

const NO_CAMERA = {
  denied: {
    title: 'The camera is not allowed',
    message: `Dermomap needs the camera to photograph the scalp. ${SETTINGS_HINT} Or import a photo instead.`,
  },
  unavailable: {
    title: 'No camera was found',
    message: 'Connect one, or close the app that is using it. Or import a photo instead.',
  },
};

/** The camera's whole picture, as large as its parent has room for, with the aids that lie over it. */
export function CameraStage(props: CameraStageProps): ReactElement {
  const { ref, facing = 'back', outline, subject = 'head', onStatus, onLevel, onImport, children } = props;
  const camera = useCamera(facing, useIsFocused());
  const { status } = camera;
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const picture = fitInside(room, camera.aspect);
  const failure = status === 'denied' || status === 'unavailable' ? NO_CAMERA[status] : null;

  useImperativeHandle(ref, () => ({
    shoot: async () => ({ name: 'The photo', bytes: await camera.take() }),
  }));
  useEffect(() => onStatus?.(status), [status, onStatus]);

  return (
    <SchemeScope value="dark">
      <View
        testID="camera-stage"
        style={styles.stage}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
      >
        <View style={[picture, failure && styles.hidden]}>
          {camera.preview}
          {status === 'starting' && (
            <ActivityIndicator
              aria-label="Starting the camera"
              color={overPhoto.ink}
              style={StyleSheet.absoluteFill}
            />
          )}
          {status === 'live' && (
            <>
              {outline && <Outline {...outline} mirrored={camera.mirrored} />}
              <FramingMarks {...picture} oval={subject === 'head'} />
              {subject === 'head' && <Level onChange={onLevel} />}
              {children}
            </>
          )}
        </View>
        {failure && (
          <ScrollView style={StyleSheet.absoluteFill} contentContainerStyle={styles.failure}>
            <EmptyState icon="videocam-off-outline" {...failure}>
              <Stack gap="sm">
                {IMPORT_SOURCES.map((source, index) => (
                  <Button
                    key={source}
                    {...IMPORT_BUTTONS[source]}
                    variant={index === 0 ? 'primary' : 'secondary'}
                    onPress={() => onImport(source)}
                  />
                ))}
                {status === 'denied' && openSettings && (
                  <Button
                    variant="secondary"
                    icon="settings-outline"
                    label="Open settings"
                    onPress={openSettings}
                  />
                )}
                <Button variant="quiet" label="Try the camera again" onPress={camera.retry} />
              </Stack>
            </EmptyState>
          </ScrollView>
        )}
      </View>
    </SchemeScope>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    minHeight: 160,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: overPhoto.stage,
  },
  hidden: { display: 'none' },
  failure: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.edge },
});
