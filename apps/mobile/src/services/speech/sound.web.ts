import { SAMPLE_RATE, samplesOf, TONES, type Tone } from './tones';

let context: AudioContext | undefined;

/** Browsers allow sound and speech only once a press has started them, so call this from one. */
export function prepareSound(): void {
  context ??= new AudioContext();
  void context.resume();
  speechSynthesis.speak(new SpeechSynthesisUtterance(''));
}

export function signal(tone: Tone): void {
  // Safari has no vibration.
  navigator.vibrate?.(TONES[tone].seconds * 400);
  if (!context) return;
  const samples = samplesOf(tone);
  const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE);
  buffer.copyToChannel(samples, 0);
  const source = new AudioBufferSourceNode(context, { buffer });
  source.connect(context.destination);
  source.start();
}
