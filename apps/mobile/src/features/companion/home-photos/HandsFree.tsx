import { i18n } from '@dermomap/core';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { overPhoto, radius, space } from '@/constants';
import type { CameraHandle } from '@/components/camera/CameraStage';
import { pickFile, type ImportSource } from '@/services/import';
import { prepareSound } from '@/services/speech';
import { checkedPhoto } from './checked';
import { PaceChoice, usePace } from './PaceChoice';
import { phaseOf, secondsLeft, SHOTS_PER_VIEW } from './sequence';
import { StepFrame, type CaptureProps } from './StepFrame';
import { useHandsFree } from './useHandsFree';

/** Takes every view with the front camera and no tap. */
export function HandsFree({ onShots, ...frame }: CaptureProps): ReactElement | null {
  const camera = useRef<CameraHandle>(null);
  const [status, setStatus] = useState('starting');
  const [refused, setRefused] = useState<unknown>();
  const live = status === 'live';
  const { sequence, dispatch, problem } = useHandsFree({
    ...frame,
    pace: usePace(),
    live,
    onShots,
    shoot: () => camera.current?.shoot(),
  });
  const phase = phaseOf(sequence);
  const view = frame.views[sequence.at];
  if (!view) return null;

  const skip = (): void => {
    setRefused(undefined);
    dispatch({ type: 'skip' });
  };
  const importFrom = async (source: ImportSource): Promise<void> => {
    const file = await pickFile(source);
    if (file) await onShots(view, [await checkedPhoto(file)]).then(skip);
  };
  const paused = phase === 'paused';
  const words = paused
    ? i18n.t('Paused')
    : phase === 'shoot'
      ? i18n.t('Shot {place} of {count}', { place: sequence.shots + 1, count: SHOTS_PER_VIEW })
      : phase === 'count'
        ? i18n.t('Hold still')
        : i18n.t('Get in position');
  const countdown = (
    <View testID="countdown" style={styles.countdown}>
      {(phase === 'position' || phase === 'count') && (
        <Text variant="display" tabular maxFontSizeMultiplier={1}>
          {secondsLeft(sequence)}
        </Text>
      )}
      <Text variant="label" align="center" maxFontSizeMultiplier={1.3}>
        {words}
      </Text>
    </View>
  );
  return (
    <StepFrame
      {...frame}
      view={view}
      mode="alone"
      stage={{
        ref: camera,
        facing: 'front',
        onStatus: setStatus,
        onImport: (source) => void importFrom(source).catch(setRefused),
        children: countdown,
      }}
      problem={problem ?? refused}
      onSkip={skip}
      settings={live && paused && <PaceChoice onChange={(pace) => dispatch({ type: 'pace', pace })} />}
    >
      {live && (
        <Button
          variant={paused ? 'primary' : 'secondary'}
          icon={paused ? 'play' : 'pause'}
          label={paused ? i18n.t('Resume') : i18n.t('Pause')}
          onPress={() => {
            if (paused) prepareSound();
            dispatch({ type: paused ? 'resume' : 'pause' });
          }}
        />
      )}
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  countdown: {
    position: 'absolute',
    bottom: 52,
    alignSelf: 'center',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: overPhoto.pill,
    pointerEvents: 'none',
  },
});
