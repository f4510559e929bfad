import { i18n } from '@dermomap/core';
import { useIsFocused } from 'expo-router';
import { useEffect, useImperativeHandle, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { Button, EmptyState, SchemeScope, SelectField, Stack } from '@/components/ui';
import { overPhoto, size, space } from '@/constants';
import { fitInside } from '@/components/photo';
import {
  openSettings,
  SETTINGS_HINT,
  useCamera,
  type CameraStatus,
  type CameraSubject,
  type Facing,
} from '@/services/camera';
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
  /** Only a head has the oval and the level. */
  subject?: CameraSubject;
  onStatus?: (status: CameraStatus) => void;
  onLevel?: (level: boolean) => void;
  /** Offered when the camera is refused or missing. */
  onImport: (source: ImportSource) => void;
  /** Drawn over the preview, such as a countdown. */
  children?: ReactNode;
}

function whyNoCamera(status: CameraStatus): { title: string; message: string } | undefined {
  const instead = i18n.t('Or import a photo instead.');
  if (status === 'denied') {
    const need = i18n.t('Dermomap needs the camera to photograph the scalp.');
    return {
      title: i18n.t('The camera is not allowed'),
      message: `${need} ${i18n.t(SETTINGS_HINT)} ${instead}`,
    };
  }
  if (status !== 'unavailable') return undefined;
  const remedy = i18n.t('Connect one, or close the app that is using it.');
  return { title: i18n.t('No camera was found'), message: `${remedy} ${instead}` };
}

/** The camera's whole picture, as large as its parent has room for, with the aids that lie over it. */
export function CameraStage(props: CameraStageProps): ReactElement {
  const { ref, facing = 'back', outline, subject = 'head', onStatus, onLevel, onImport, children } = props;
  const camera = useCamera(facing, useIsFocused(), subject);
  const { status, choice } = camera;
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const picture = fitInside(room, camera.aspect);
  const failure = whyNoCamera(status);
  const marks = <FramingMarks {...picture} oval={subject === 'head'} />;

  useImperativeHandle(ref, () => ({
    shoot: async () => ({
      name: 'The photo',
      bytes: await camera.take(),
      captured_at: new Date().toISOString(),
    }),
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
              aria-label={i18n.t('Starting the camera')}
              color={overPhoto.ink}
              style={StyleSheet.absoluteFill}
            />
          )}
          {status === 'live' && (
            <>
              {outline ? (
                <Outline {...outline} mirrored={camera.mirrored}>
                  {marks}
                </Outline>
              ) : (
                marks
              )}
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
                    icon={IMPORT_BUTTONS[source].icon}
                    label={i18n.t(IMPORT_BUTTONS[source].label)}
                    variant={index === 0 ? 'primary' : 'secondary'}
                    onPress={() => onImport(source)}
                  />
                ))}
                {status === 'denied' && openSettings && (
                  <Button
                    variant="secondary"
                    icon="settings-outline"
                    label={i18n.t('Open settings')}
                    onPress={openSettings}
                  />
                )}
                <Button variant="quiet" label={i18n.t('Try the camera again')} onPress={camera.retry} />
              </Stack>
            </EmptyState>
          </ScrollView>
        )}
      </View>
      {choice && (
        <View style={styles.choice}>
          <SelectField
            label={i18n.t('Camera')}
            hideLabel
            options={choice.cameras.map(({ id, label }) => ({ value: id, label }))}
            value={choice.id}
            onChange={choice.choose}
          />
        </View>
      )}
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
  choice: { width: '100%', maxWidth: size.formWidth, alignSelf: 'center', paddingHorizontal: space.edge },
  hidden: { display: 'none' },
  failure: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.edge },
});
