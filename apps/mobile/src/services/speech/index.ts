import * as Speech from 'expo-speech';

export { prepareSound, signal } from './sound';

/** Speaks in place of whatever was being spoken. A browser's voice may be a remote service: say no patient data. */
export function say(text: string): void {
  void Speech.stop().then(() => Speech.speak(text, { language: 'en' }));
}

export function hush(): void {
  void Speech.stop();
}
