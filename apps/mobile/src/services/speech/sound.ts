import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync, type AudioPlayer } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import { reportCrash } from '../crash-reports';
import { TONES, wavOf, type Tone } from './tones';

const players = new Map<Tone, AudioPlayer>();

/** Loads the tones. They sound even with the ringer off, since the screen is out of sight. */
export function openSound(): void {
  // Android plays nothing after `closeSound` until it is made active again.
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' })
    .then(() => setIsAudioActiveAsync(true))
    .catch(reportCrash);
  if (players.size > 0) return;
  for (const tone of Object.keys(TONES) as Tone[]) {
    const file = new File(Paths.document, `${tone}.wav`);
    file.write(wavOf(tone));
    players.set(tone, createAudioPlayer(file.uri, { keepAudioSessionActive: true }));
  }
}

/** The players keep iOS's session active between tones, and other apps stay quiet until it ends. */
export function closeSound(): void {
  setIsAudioActiveAsync(false).catch(reportCrash);
}

/** Sounds a tone, with a tap that can be felt. */
export function signal(tone: Tone): void {
  const player = players.get(tone);
  void player?.seekTo(0).then(() => player.play());
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle[tone === 'tick' ? 'Medium' : 'Heavy']);
}
