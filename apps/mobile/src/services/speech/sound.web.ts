import { SAMPLE_RATE, samplesOf, TONES, type Tone } from './tones';

const { audioSession } = navigator as Navigator & { audioSession?: { type: string } };

let context: AudioContext | undefined;

/** Browsers allow sound and speech only once a press has started them, so call this from one. */
export function openSound(): void {
  // Without this, the ringer switch of an iPhone mutes the tones.
  if (audioSession) audioSession.type = 'playback';
  context ??= new AudioContext();
  void context.resume();
  speechSynthesis.speak(new SpeechSynthesisUtterance(''));
}

export function closeSound(): void {
  if (audioSession) audioSession.type = 'auto';
  void context?.suspend();
}

export function signal(tone: Tone): void {
  // Safari has no vibration.
  navigator.vibrate?.(TONES[tone].seconds * 400);
  if (!context) return;
  // Safari leaves it interrupted after a call.
  void context.resume();
  const samples = samplesOf(tone);
  const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE);
  buffer.copyToChannel(samples, 0);
  const source = new AudioBufferSourceNode(context, { buffer });
  source.connect(context.destination);
  source.start();
}
