import { i18n } from '@dermomap/core';
import * as Speech from 'expo-speech';
import { closeSound, openSound } from './sound';

export { signal } from './sound';

/** Settles when what was last said has ended. */
let speaking: Promise<unknown> = Promise.resolve();
let wanted = false;

/** Speaks in place of whatever was being spoken. A browser's voice may be a remote service: say no patient data. */
export function say(text: string): void {
  // The tag of the voice, which each language's catalogue gives.
  const language = i18n.t('en-US');
  speaking = Speech.stop().then(
    () =>
      new Promise<void>((ended) =>
        Speech.speak(text, { language, onDone: ended, onStopped: ended, onError: () => ended() }),
      ),
  );
  // Speech makes iOS's session active again.
  if (!wanted) releaseSound();
}

export function hush(): void {
  speaking = Speech.stop();
}

/** A browser allows sound only once a press has started it, so call this from one first. */
export function prepareSound(): void {
  wanted = true;
  openSound();
}

/** Gives other apps their volume back, once the last words have been said. */
export function releaseSound(): void {
  wanted = false;
  // After the caller's own last words, which may follow this call.
  setTimeout(() => {
    const last = speaking;
    void last.then(() => !wanted && last === speaking && closeSound());
  });
}
