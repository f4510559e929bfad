import { ANGLES } from '@dermomap/core';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useReducer, useRef, useState, type Dispatch } from 'react';
import { AppState } from 'react-native';
import type { PickedFile } from '@/services/import';
import { hush, say, signal } from '@/services/speech';
import { noteActivity } from '@/state/activity';
import { checkedPhoto } from './checked';
import type { CheckedPhoto } from './draft';
import { advance, phaseOf, startSequence, type Pace, type Sequence, type SequenceEvent } from './sequence';
import type { CaptureProps } from './StepFrame';
import { STEPS } from './steps';

interface Options extends Omit<CaptureProps, 'record'> {
  pace: Pace;
  /** The clock waits for the camera. */
  live: boolean;
  shoot: () => Promise<PickedFile> | undefined;
}

/** Runs the sequence: its clock, its voice, its tones and its shutter. */
export function useHandsFree({ angles, pace, live, shoot, onShots, onDone }: Options): {
  sequence: Sequence;
  dispatch: Dispatch<SequenceEvent>;
  problem: unknown;
} {
  const [sequence, dispatch] = useReducer(advance, startSequence(angles.length, pace));
  const [problem, setProblem] = useState<unknown>();
  const taken = useRef<CheckedPhoto[]>([]);
  const { at, elapsed, shots, shooting } = sequence;
  const phase = phaseOf(sequence);
  const angle = angles[at];
  const running = live && phase !== 'paused' && phase !== 'done';
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    if (!running || shooting) return;
    const timer = setInterval(() => {
      noteActivity();
      dispatch({ type: 'second' });
    }, 1000);
    return () => clearInterval(timer);
  }, [running, shooting, at]);

  useEffect(() => {
    if (!running || !angle) return;
    setProblem(undefined);
    say(`${ANGLES[angle].everyday}. ${STEPS[angle].alone}`);
    return hush;
  }, [running, angle, sequence.pace]);

  useEffect(() => {
    if (phase === 'count') signal('tick');
  }, [phase, elapsed]);

  const capture = useEffectEvent(async (wanted: () => boolean) => {
    const file = await shoot();
    if (!file || !angle) throw new Error('The camera stopped. Resume to try this view again.');
    signal('shutter');
    const photo = await checkedPhoto(file);
    if (!wanted()) return;
    taken.current = [...taken.current.slice(0, shots), photo];
    await onShots(angle, taken.current);
    if (wanted()) dispatch({ type: 'shot' });
  });
  useEffect(() => {
    if (!shooting) return;
    let wanted = true;
    capture(() => wanted).catch((error: unknown) => {
      if (!wanted) return;
      setProblem(error);
      dispatch({ type: 'pause' });
      // After the pause has silenced the step.
      setTimeout(() => say('Paused. Please look at the screen.'), 300);
    });
    return () => void (wanted = false);
  }, [shooting]);

  const finish = useEffectEvent(onDone);
  useEffect(() => {
    if (phase !== 'done') return;
    say('All done. You can look at the screen now.');
    finish();
  }, [phase]);

  useEffect(() => {
    const watching = AppState.addEventListener('change', (state) => {
      if (state === 'background') dispatch({ type: 'pause' });
    });
    return () => watching.remove();
  }, []);

  return { sequence, dispatch, problem };
}
