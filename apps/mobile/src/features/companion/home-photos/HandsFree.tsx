import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { overPhoto, radius, space } from '@/constants';
import type { CameraHandle } from '@/components/camera/CameraStage';
import { pickFile, type ImportSource } from '@/services/import';
import { checkedPhoto } from './checked';
import { PaceChoice } from './PaceChoice';
import { phaseOf, secondsLeft, SHOTS_PER_VIEW, type Pace } from './sequence';
import { StepFrame, type CaptureProps } from './StepFrame';
import { useHandsFree } from './useHandsFree';

/** Takes every view with the front camera and no tap. */
export function HandsFree({
  pace,
  onPace,
  onShots,
  ...frame
}: CaptureProps & { pace: Pace; onPace: (pace: Pace) => void }): ReactElement | null {
  const camera = useRef<CameraHandle>(null);
  const [status, setStatus] = useState('starting');
  const [refused, setRefused] = useState<unknown>();
  const live = status === 'live';
  const { sequence, dispatch, problem } = useHandsFree({
    ...frame,
    pace,
    live,
    onShots,
    shoot: () => camera.current?.shoot(),
  });
  const phase = phaseOf(sequence);
  const angle = frame.angles[sequence.at];
  if (!angle) return null;

  const skip = (): void => {
    setRefused(undefined);
    dispatch({ type: 'skip' });
  };
  const importFrom = async (source: ImportSource): Promise<void> => {
    const file = await pickFile(source);
    if (file) await onShots(angle, [await checkedPhoto(file)]).then(skip);
  };
  const paused = phase === 'paused';
  const words = paused
    ? 'Paused'
    : phase === 'shoot'
      ? `Shot ${sequence.shots + 1} of ${SHOTS_PER_VIEW}`
      : phase === 'count'
        ? 'Hold still'
        : 'Get in position';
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
      angle={angle}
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
      settings={
        live &&
        paused && (
          <PaceChoice
            value={sequence.pace}
            onChange={(chosen) => {
              onPace(chosen);
              dispatch({ type: 'pace', pace: chosen });
            }}
          />
        )
      }
    >
      {live && (
        <Button
          variant={paused ? 'primary' : 'secondary'}
          icon={paused ? 'play' : 'pause'}
          label={paused ? 'Resume' : 'Pause'}
          onPress={() => dispatch({ type: paused ? 'resume' : 'pause' })}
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
