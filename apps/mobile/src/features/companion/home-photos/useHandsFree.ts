import { i18n } from '@dermomap/core';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useReducer, useRef, useState, type Dispatch } from 'react';
import { AppState } from 'react-native';
import type { PickedFile } from '@/services/import';
import { hush, prepareSound, releaseSound, say, signal } from '@/services/speech';
import { noteActivity } from '@/state/activity';
import { checkedPhoto } from './checked';
import type { CheckedPhoto } from './draft';
import { advance, phaseOf, startSequence, type Pace, type Sequence, type SequenceEvent } from './sequence';
import type { CaptureProps } from './StepFrame';
import { spokenStep } from './steps';
import { viewOf } from './views';

interface Options extends Omit<CaptureProps, 'record'> {
  pace: Pace;
  /** The clock waits for the camera. */
  live: boolean;
  shoot: () => Promise<PickedFile> | undefined;
}

const KEEP_AWAKE = 'hands-free';

/** Runs the sequence: its clock, its voice, its tones and its shutter. */
export function useHandsFree({ views, pace, live, shoot, onShots, onDone }: Options): {
  sequence: Sequence;
  dispatch: Dispatch<SequenceEvent>;
  problem: unknown;
} {
  const [sequence, dispatch] = useReducer(advance, startSequence(views.length, pace));
  const [problem, setProblem] = useState<unknown>();
  const taken = useRef<CheckedPhoto[]>([]);
  const { at, elapsed, shots, shooting } = sequence;
  const phase = phaseOf(sequence);
  const view = views[at];
  const underWay = phase !== 'paused' && phase !== 'done';
  const running = live && underWay;

  // Asked for again on resuming, since a browser drops the lock when its page is hidden.
  useEffect(() => {
    if (!underWay) return;
    prepareSound();
    // A browser may lack the lock, or refuse it on a low battery. The sequence runs all the same.
    const awake = activateKeepAwakeAsync(KEEP_AWAKE);
    awake.catch(() => undefined);
    return () => {
      awake.then(() => deactivateKeepAwake(KEEP_AWAKE)).catch(() => undefined);
      releaseSound();
    };
  }, [underWay]);

  useEffect(() => {
    if (!running || shooting) return;
    const timer = setInterval(() => {
      noteActivity();
      dispatch({ type: 'second' });
    }, 1000);
    return () => clearInterval(timer);
  }, [running, shooting, at]);

  useEffect(() => {
    if (!running || !view) return;
    setProblem(undefined);
    say(spokenStep(viewOf(view)));
    return hush;
  }, [running, view, sequence.pace]);

  useEffect(() => {
    if (phase === 'count') signal('tick');
  }, [phase, elapsed]);

  const capture = useEffectEvent(async (wanted: () => boolean) => {
    const file = await shoot();
    if (!file || !view) throw new Error(i18n.t('The camera stopped. Resume to try this view again.'));
    signal('shutter');
    const photo = await checkedPhoto(file);
    if (!wanted()) return;
    taken.current = [...taken.current.slice(0, shots), photo];
    await onShots(view, taken.current);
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
      setTimeout(() => say(i18n.t('Paused. Please look at the screen.')), 300);
    });
    return () => void (wanted = false);
  }, [shooting]);

  const finish = useEffectEvent(onDone);
  useEffect(() => {
    if (phase !== 'done') return;
    say(i18n.t('All done. You can look at the screen now.'));
    finish();
  }, [phase]);

  // Not before the camera is live: on Android, asking for its permission sends the app to the background.
  useEffect(() => {
    if (!live) return;
    const watching = AppState.addEventListener('change', (state) => {
      if (state === 'background') dispatch({ type: 'pause' });
    });
    return () => watching.remove();
  }, [live]);

  return { sequence, dispatch, problem };
}
